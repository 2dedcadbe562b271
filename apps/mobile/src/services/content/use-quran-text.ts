import type { QuranEvidence } from '@companion/contracts/evidence';
import type { Language } from '@companion/contracts/language';
import { createQuranEvidence } from '@companion/scripture/quran-editions';
import { formatQuranRef, type VerseRange } from '@companion/scripture/source-ref';
import { mapContent, useContent, useContents, type ContentState } from './use-content';

/** The file holds a string for each verse, which is empty where a translation is unavailable. */
export function getVersesPath(edition: Language | 'uthmani', surahNumber: number): string {
  return `quran/${edition}/${surahNumber}`;
}

export function useArabicVerses(surahNumber: number): ContentState<string[]> {
  return useContent(getVersesPath('uthmani', surahNumber));
}

export function useQuranEvidence(
  range: VerseRange,
  language: Language,
): ContentState<QuranEvidence> {
  const { surahNumber, firstVerse, lastVerse } = range;
  const state = useContents<[string[], string[]]>([
    getVersesPath('uthmani', surahNumber),
    getVersesPath(language, surahNumber),
  ]);
  return mapContent(state, ([arabicVerses, translatedVerses]) => {
    const verseTexts = {
      ref: formatQuranRef(range),
      arabicVerses: arabicVerses.slice(firstVerse - 1, lastVerse),
      translatedVerses: translatedVerses.slice(firstVerse - 1, lastVerse),
    };
    return createQuranEvidence(verseTexts, language);
  });
}
