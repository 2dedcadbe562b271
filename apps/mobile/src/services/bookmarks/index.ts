export { MAX_BOOKMARK_NOTE_LENGTH, type Bookmark, type BookmarkType } from './record-kinds';
export { useBookmark, useBookmarks } from './use-bookmarks';
