export { MAX_BOOKMARK_NOTE_LENGTH, type Bookmark } from './record-kinds';
export { useBookmark, useBookmarks } from './use-bookmarks';
