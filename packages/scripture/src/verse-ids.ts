import { getSpanAt } from '@companion/text/spans';
import type { VerseRange } from './source-ref';
import { SURAHS } from './surahs';

/** A verse ID counts through the whole Qur'an, from 1 to VERSE_COUNT. */
export const VERSE_COUNT = 6236;

export interface VerseKey {
  surahNumber: number;
  verseNumber: number;
}

function countVersesBefore(surahNumber: number): number {
  return SURAHS.slice(0, surahNumber - 1).reduce((sum, { verseCount }) => sum + verseCount, 0);
}

const SURAH_SPANS = SURAHS.map(({ number, verseCount }) => {
  const start = countVersesBefore(number) + 1;
  return { surahNumber: number, start, end: start + verseCount };
});

export function getVerseId({ surahNumber, verseNumber }: VerseKey): number {
  return countVersesBefore(surahNumber) + verseNumber;
}

export function getVerseKey(verseId: number): VerseKey {
  const { surahNumber, start } = getSpanAt(SURAH_SPANS, verseId);
  return { surahNumber, verseNumber: verseId - start + 1 };
}

/** Returns "2:255". */
export function formatVerseKey(verseId: number): string {
  const { surahNumber, verseNumber } = getVerseKey(verseId);
  return `${surahNumber}:${verseNumber}`;
}

/** Returns "quran:2:255". */
export function formatVerseRef(verseId: number): string {
  return `quran:${formatVerseKey(verseId)}`;
}

/** `endVerseId` is exclusive. */
export function listVerseIds(firstVerseId: number, endVerseId: number): number[] {
  return Array.from({ length: endVerseId - firstVerseId }, (_, index) => firstVerseId + index);
}

export function containsVerse(range: VerseRange, { surahNumber, verseNumber }: VerseKey): boolean {
  return (
    surahNumber === range.surahNumber &&
    verseNumber >= range.firstVerse &&
    verseNumber <= range.lastVerse
  );
}
