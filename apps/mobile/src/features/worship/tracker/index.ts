export { readIsPaused } from './current-pause';
export { PauseSwitch } from './pause-switch';
export { PrayedButton } from './prayed-button';
export { savePrayerMark, usePrayerMarks } from './prayer-marks';
export { trackerPauseKind } from './record-kinds';
export { TrackerSummaryCard } from './tracker-summary-card';
export { useTrackerPause } from './use-tracker-pause';
