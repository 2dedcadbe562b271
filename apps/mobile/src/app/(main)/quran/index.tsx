export { QuranScreen as default } from '../../../features/worship/quran/browse/quran-screen';
