export { FavouritesScreen as default } from '../../../features/worship/adhkar/favourites-screen';
