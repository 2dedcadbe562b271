export { ReaderScreen as default } from '../../../features/worship/quran/reader/reader-screen';
