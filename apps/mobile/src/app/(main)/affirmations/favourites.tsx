export { FavouritesScreen as default } from '../../../features/worship/affirmations/favourites-screen';
