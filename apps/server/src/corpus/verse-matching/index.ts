import { normalizeArabic } from '@companion/text/arabic-normalization';
import { getImlaiVerses } from '@companion/scripture/quran-imlai-text';
import { getArabicVerses } from '@companion/scripture/quran-text';
import { SURAHS } from '@companion/scripture/surahs';
import { splitArabicWords } from '@companion/text/arabic-words';
import { findVerseMatches } from './find-verse-matches';
import { findWordingOccurrences } from './occurrences';
import { createQuranIndex, formatOccurrenceRef, type Verse } from './quran-index';
import type { VerseMatch } from './verse-match';

export interface VerseMatcher {
  /** Finds every Qur'an passage in `text`, in reading order. Tolerates OCR errors. */
  findVerseMatches: (text: string) => Promise<VerseMatch[]>;
  /** Returns the ref of each passage that has exactly the Arabic words of `text`. */
  findExactRefs: (text: string) => string[];
}

export function createVerseMatcher(): VerseMatcher {
  const index = createQuranIndex(SURAHS.flatMap(({ number }) => listVerses(number)));
  return {
    findVerseMatches: (text) => findVerseMatches(index, text),
    findExactRefs: (text) =>
      findWordingOccurrences(index, splitArabicWords(text)).map(formatOccurrenceRef),
  };
}

function listVerses(surahNumber: number): Verse[] {
  const uthmaniVerses = getArabicVerses(surahNumber);
  return getImlaiVerses(surahNumber).map((imlaiText, index) => ({
    surahNumber,
    verseNumber: index + 1,
    uthmaniText: uthmaniVerses[index] ?? imlaiText,
    imlaiText,
    typedText: normalizeArabic(imlaiText),
  }));
}
