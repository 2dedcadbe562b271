export { PrayedButton } from './prayed-button';
export { savePrayerMark, usePrayerMarks } from './prayer-marks';
export { TrackerSummaryCard } from './tracker-summary-card';
