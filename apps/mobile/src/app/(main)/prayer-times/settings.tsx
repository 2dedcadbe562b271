export { PrayerSettingsScreen as default } from '../../../features/worship/prayer-times/prayer-settings-screen';
