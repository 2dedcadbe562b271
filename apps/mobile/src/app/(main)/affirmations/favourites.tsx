export { FavouritesScreen as default } from '../../../features/affirmations';
