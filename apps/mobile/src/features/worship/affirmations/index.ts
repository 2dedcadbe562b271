export { DailyAffirmationCard } from './daily-affirmation-card';
