export { TodayScreen as default } from '../../../features/worship/quran/plan/today-screen';
