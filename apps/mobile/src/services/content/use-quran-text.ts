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

export function listEvidencePaths({ surahNumber }: VerseRange, language: Language): string[] {
  return [getVersesPath('uthmani', surahNumber), getVersesPath(language, surahNumber)];
}

/** `editions` holds the files that `listEvidencePaths` names. */
export function selectQuranEvidence(
  range: VerseRange,
  language: Language,
  editions: string[][],
): QuranEvidence {
  const [arabicVerses = [], translatedVerses = []] = editions.map((verses) =>
    verses.slice(range.firstVerse - 1, range.lastVerse),
  );
  return createQuranEvidence(
    { ref: formatQuranRef(range), arabicVerses, translatedVerses },
    language,
  );
}

export function useQuranEvidence(
  range: VerseRange,
  language: Language,
): ContentState<QuranEvidence> {
  const state = useContents<string[][]>(listEvidencePaths(range, language));
  return mapContent(state, (editions) => selectQuranEvidence(range, language, editions));
}
