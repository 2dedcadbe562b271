import { hasBasmalaHeading } from '@companion/scripture/surahs';
import { getVerseKey, VERSE_COUNT } from '@companion/scripture/verse-ids';

/** A count is the total number of plays, and may be Infinity. */
export interface PlaybackRange {
  firstVerseId: number;
  lastVerseId: number;
  versePlayCount: number;
  rangePlayCount: number;
}

/** What is being recited. Play numbers start at 1. */
export interface Cursor {
  verseId: number;
  /** True during the basmala that precedes `verseId`. */
  isBasmala: boolean;
  versePlayNumber: number;
  rangePlayNumber: number;
  /** Without a range, playback runs to the end of the surah. */
  range: PlaybackRange | undefined;
}

export function createCursor(verseId: number, range?: PlaybackRange, rangePlayNumber = 1): Cursor {
  const { surahNumber, verseNumber } = getVerseKey(verseId);
  const isBasmala = verseNumber === 1 && hasBasmalaHeading(surahNumber);
  return { verseId, isBasmala, versePlayNumber: 1, rangePlayNumber, range };
}

/** Returns undefined when the adjacent verse is outside the range or the Qur'an. */
export function moveCursor(
  { verseId, range, rangePlayNumber }: Cursor,
  offset: 1 | -1,
): Cursor | undefined {
  const targetVerseId = verseId + offset;
  const { firstVerseId, lastVerseId } = range ?? { firstVerseId: 1, lastVerseId: VERSE_COUNT };
  if (targetVerseId < firstVerseId || targetVerseId > lastVerseId) return undefined;
  return createCursor(targetVerseId, range, rangePlayNumber);
}

/** What follows when the track at `cursor` ends. `isContinuous` goes on into the next surah. */
export function advanceCursor(cursor: Cursor, isContinuous: boolean): Cursor | undefined {
  const { range, versePlayNumber, rangePlayNumber } = cursor;
  if (cursor.isBasmala) return { ...cursor, isBasmala: false };

  const nextCursor = moveCursor(cursor, 1);
  if (!range) {
    const startsSurah = nextCursor && getVerseKey(nextCursor.verseId).verseNumber === 1;
    return startsSurah && !isContinuous ? undefined : nextCursor;
  }
  if (versePlayNumber < range.versePlayCount)
    return { ...cursor, versePlayNumber: versePlayNumber + 1 };
  if (nextCursor || rangePlayNumber >= range.rangePlayCount) return nextCursor;
  return createCursor(range.firstVerseId, range, rangePlayNumber + 1);
}
