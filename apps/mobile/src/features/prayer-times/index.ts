export { PrayerSettingsScreen } from './prayer-settings-screen';
export { PrayerSummaryCard } from './prayer-summary-card';
export { PrayerTimesScreen } from './prayer-times-screen';
