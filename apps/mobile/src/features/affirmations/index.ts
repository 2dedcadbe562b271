export { AffirmationsScreen } from './affirmations-screen';
export { DailyAffirmationCard } from './daily-affirmation-card';
export { FavouritesScreen } from './favourites-screen';
