export { ContinueReadingCard } from './continue-reading-card';
export { readingPlanReminderSource } from './plan/reminder-source';
export { TodayPagesCard } from './plan/today-pages-card';
export { QuranProgressRow } from './quran-progress-row';
export { VerseBookmarksRow } from './verse-bookmarks-row';
