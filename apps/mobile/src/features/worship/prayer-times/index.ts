export { PrayerSummaryCard } from './prayer-summary-card';
