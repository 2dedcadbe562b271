export { ReaderScreen as default } from '../../../features/worship/quran/reader-screen';
