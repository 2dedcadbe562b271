import { useEffect, useEffectEvent, useRef } from 'react';

const SAVE_DELAY_MS = 500;

export type SavePosition = (verseId: number, previousVerseId: number) => void;

/**
 * Saves `verseId` when it rests on a new value and when the reader closes. The returned function
 * saves another verse in its place.
 */
export function usePositionSaver(
  verseId: number,
  onSave?: SavePosition,
): (verseId: number) => void {
  const handledVerseId = useRef(verseId);

  function savePosition(savedVerseId: number): void {
    onSave?.(savedVerseId, handledVerseId.current);
    handledVerseId.current = verseId;
  }

  const saveChange = useEffectEvent(() => {
    if (verseId !== handledVerseId.current) savePosition(verseId);
  });

  useEffect(() => {
    const timer = setTimeout(() => saveChange(), SAVE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [verseId]);
  useEffect(() => () => saveChange(), []);

  return savePosition;
}
