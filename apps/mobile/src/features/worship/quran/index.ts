export { ContinueReadingCard } from './continue-reading-card';
export { readingPlanReminderSource } from './plan/reminder-source';
export { TodayPagesCard } from './plan/today-pages-card';
export { QuranProgressRow } from './quran-progress-row';
export { RecitationBar } from './recitation-bar';
export { VerseBookmarksRow } from './verse-bookmarks-row';
