export { ContinueReadingCard } from './continue-reading-card';
export { formatProgress } from './format-progress';
export { readingPlanReminderSource } from './plan/reminder-source';
export { TodayPagesCard } from './plan/today-pages-card';
export { QuranProgressRow } from './quran-progress-row';
export { useSurahProgress } from './use-surah-progress';
export { VerseBookmarksRow } from './verse-bookmarks-row';
