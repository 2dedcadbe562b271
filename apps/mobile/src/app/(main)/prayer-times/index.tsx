export { PrayerTimesScreen as default } from '../../../features/worship/prayer-times/prayer-times-screen';
