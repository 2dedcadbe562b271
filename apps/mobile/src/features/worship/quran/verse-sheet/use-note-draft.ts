import { formatVerseRef } from '@companion/scripture/verse-ids';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_BOOKMARK_NOTE_LENGTH, useBookmark } from '../../../../services/bookmarks';

export interface NoteDraft {
  /** Undefined while the note is not being edited. */
  text: string | undefined;
  errorMessage: string | undefined;
  startEditing: () => void;
  setText: (text: string | undefined) => void;
  /** A failure keeps the draft and does not call `onSaved`. */
  saveDraft: (onSaved?: () => void) => void;
}

export function useNoteDraft(verseId: number): NoteDraft {
  const { t } = useTranslation(['worship/quran', 'common']);
  const { bookmark, saveNote } = useBookmark('verse', formatVerseRef(verseId));
  const [{ text, hasFailed }, setDraft] = useState<{ text?: string; hasFailed?: boolean }>({});
  const isTooLong = text !== undefined && text.length > MAX_BOOKMARK_NOTE_LENGTH;
  const failureMessage = hasFailed ? t('common:actionFailed') : undefined;

  function saveDraft(onSaved?: () => void): void {
    function finishEditing(): void {
      setDraft({});
      onSaved?.();
    }
    if (text === undefined || text === (bookmark?.note ?? '')) finishEditing();
    else if (!isTooLong)
      saveNote(text).then(finishEditing, () => setDraft({ text, hasFailed: true }));
  }

  return {
    text,
    errorMessage: isTooLong
      ? t('verse.noteTooLong', { max: MAX_BOOKMARK_NOTE_LENGTH })
      : failureMessage,
    startEditing: () => setDraft({ text: bookmark?.note ?? '' }),
    setText: (nextText) => setDraft({ text: nextText }),
    saveDraft,
  };
}
