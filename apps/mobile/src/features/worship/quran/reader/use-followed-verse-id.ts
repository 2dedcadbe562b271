import { getPageNumber } from '@companion/scripture/quran-structure';
import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { usePagination } from '../use-editions';

/**
 * The reading position. It follows `recitedVerseId` while it is on the page being recited, so
 * recitation does not move a user who is reading elsewhere.
 */
export function useFollowedVerseId(
  initialVerseId: number,
  recitedVerseId: number | undefined,
): [number, (verseId: number) => void] {
  const pagination = usePagination();
  const isFocused = useIsFocused();
  const [verseId, setVerseId] = useState(initialVerseId);
  const [previousRecitedVerseId, setPreviousRecitedVerseId] = useState(recitedVerseId);

  if (recitedVerseId !== previousRecitedVerseId) {
    setPreviousRecitedVerseId(recitedVerseId);
    const wasOnRecitedPage =
      previousRecitedVerseId !== undefined &&
      getPageNumber(pagination, previousRecitedVerseId) === getPageNumber(pagination, verseId);
    if (isFocused && wasOnRecitedPage && recitedVerseId !== undefined) setVerseId(recitedVerseId);
  }
  return [verseId, setVerseId];
}
