import type { QuranEvidence } from '@companion/contracts/evidence';
import type { Language } from '@companion/contracts/language';
import editions from '../generated/quran/editions.json';
import tables from '../generated/quran/text.cjs';
import { parseQuranRef } from './source-ref';
import { loadSurah } from './surah-table';

const END_OF_VERSE_MARK = '\u06dd';

/** Uthmani script. Index 0 is verse 1, which carries no prefixed basmala. */
export function getArabicVerses(surahNumber: number): readonly string[] {
  return loadSurah(tables.uthmani, surahNumber);
}

/** Index 0 is verse 1. A verse for which the edition has no sound text is an empty string. */
export function getTranslatedVerses(surahNumber: number, language: Language): readonly string[] {
  return loadSurah(tables[language], surahNumber);
}

/** The basmala that heads a surah. Al-Fatiha counts it as verse 1, and At-Tawba has none. */
export function getBasmala(surahNumber: number): string | undefined {
  return surahNumber === 1 || surahNumber === 9 ? undefined : getArabicVerses(1)[0];
}

/** Translator, publisher and version, which the publisher requires beside its text. */
export function getTranslatorCredit(language: Language): string {
  return editions[language].credit;
}

/** False when any translation was generated from a development edition, which must not ship. */
export function hasPublishedTranslations(): boolean {
  return Object.values(editions).every(({ isPublished }) => isPublished);
}

interface VerseTexts {
  ref: string;
  arabicVerses: string[];
  translatedVerses: string[];
}

/** `text` is empty when the translation of any verse in `verseTexts` is unavailable. */
export function createQuranEvidence(verseTexts: VerseTexts, language: Language): QuranEvidence {
  const { ref, arabicVerses, translatedVerses } = verseTexts;
  return {
    ref,
    arabicText: arabicVerses.join(` ${END_OF_VERSE_MARK} `),
    text: translatedVerses.includes('') ? '' : translatedVerses.join(' '),
    language,
    translator: getTranslatorCredit(language),
  };
}

export function getQuranEvidence(ref: string, language: Language): QuranEvidence {
  const range = parseQuranRef(ref);
  if (!range) throw new RangeError(`ref must name existing verses, received ${ref}`);

  const { surahNumber, firstVerse, lastVerse } = range;
  const arabicVerses = getArabicVerses(surahNumber).slice(firstVerse - 1, lastVerse);
  const translatedVerses = getTranslatedVerses(surahNumber, language).slice(
    firstVerse - 1,
    lastVerse,
  );
  return createQuranEvidence({ ref, arabicVerses, translatedVerses }, language);
}
