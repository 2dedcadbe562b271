export { hijriAdjustmentSetting } from './prayer-settings';
export { PrayerSummaryCard } from './prayer-summary-card';
