export { ContinueReadingCard } from './continue-reading-card';
export { formatProgress } from './format-progress';
export { ReaderScreen } from './reader-screen';
export { SurahListScreen } from './surah-list-screen';
export { getSurahName } from './surah-names';
export { useSurahProgress } from './use-surah-progress';
