export { SurahListScreen as default } from '../../../features/worship/quran/surah-list-screen';
