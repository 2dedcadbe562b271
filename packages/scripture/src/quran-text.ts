import type { QuranEvidence } from '@companion/contracts/evidence';
import type { Language } from '@companion/contracts/language';
import tables from '../generated/quran/text.cjs';
import { createQuranEvidence } from './quran-editions';
import { parseQuranRef } from './source-ref';
import { loadSurah } from './surah-table';
import { hasBasmalaHeading } from './surahs';

// For Node only. The app reads the same text from assets, which keeps it out of the bytecode.

/** Uthmani script. Index 0 is verse 1, which carries no prefixed basmala. */
export function getArabicVerses(surahNumber: number): readonly string[] {
  return loadSurah(tables.uthmani, surahNumber);
}

/** Index 0 is verse 1. A verse for which the edition has no sound text is an empty string. */
export function getTranslatedVerses(surahNumber: number, language: Language): readonly string[] {
  return loadSurah(tables[language], surahNumber);
}

export function getBasmala(surahNumber: number): string | undefined {
  return hasBasmalaHeading(surahNumber) ? getArabicVerses(1)[0] : undefined;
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
