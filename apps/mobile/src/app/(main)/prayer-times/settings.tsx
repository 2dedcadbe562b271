export { PrayerSettingsScreen as default } from '../../../features/prayer-times';
