export { ContinueReadingCard } from './continue-reading-card';
export { formatProgress } from './format-progress';
export { useSurahProgress } from './use-surah-progress';
