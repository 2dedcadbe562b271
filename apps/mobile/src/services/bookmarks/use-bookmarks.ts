import { useMemo } from 'react';
import { useRecord, useRecords, useRecordStore } from '../../database/records';
import { useDependencies } from '../../ports/dependencies';
import { useFailureToast } from '../../ui';
import { bookmarkKind, type Bookmark, type BookmarkType } from './record-kinds';

interface BookmarkController {
  /** Undefined while loading, and null when the target has no bookmark. */
  bookmark: Bookmark | null | undefined;
  /** Removing a bookmark also deletes its note. A failure is shown to the user. */
  toggleBookmark: () => void;
  /** Creates the bookmark if necessary. A blank `note` removes the note and keeps the bookmark. */
  saveNote: (note: string) => Promise<void>;
}

/** Newest first; undefined while loading. */
export function useBookmarks(type?: BookmarkType): Bookmark[] | undefined {
  const records = useRecords(bookmarkKind);
  return useMemo(
    () =>
      records
        ?.map(({ value }) => value)
        .filter((bookmark) => type === undefined || bookmark.type === type)
        .sort((left, right) => Date.parse(right.createdAt) - Date.parse(left.createdAt)),
    [records, type],
  );
}

export function useBookmark(type: BookmarkType, targetId: string): BookmarkController {
  const { haptics } = useDependencies();
  const showFailure = useFailureToast();
  const store = useRecordStore(bookmarkKind);
  const ref = `${type}/${targetId}`;
  const record = useRecord(bookmarkKind, ref);

  function createBookmark(): Bookmark {
    return { type, targetId, createdAt: new Date().toISOString() };
  }

  function toggleBookmark(): void {
    haptics.playEffect('selection');
    const write = record
      ? store.deleteRecord(ref)
      : store.updateRecord(ref, (bookmark) => bookmark ?? createBookmark());
    write.catch(showFailure);
  }

  function saveNote(note: string): Promise<void> {
    return store.updateRecord(ref, (bookmark = createBookmark()) => ({
      ...bookmark,
      note: note.trim() || undefined,
    }));
  }

  return { bookmark: record && record.value, toggleBookmark, saveNote };
}
