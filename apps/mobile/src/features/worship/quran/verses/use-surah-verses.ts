import type { Language } from '@companion/contracts/language';
import type { FootnotesByVerseNumber, VerseFootnotes } from '@companion/scripture/quran-commentary';
import type { VerseRange } from '@companion/scripture/source-ref';
import { getVerseId } from '@companion/scripture/verse-ids';
import { useMemo } from 'react';
import { useDependencies } from '../../../../ports/dependencies';
import {
  getVersesPath,
  mapContent,
  useContents,
  type ContentState,
} from '../../../../services/content';

export interface VerseTranslation {
  language: Language;
  /** Empty when the edition has no sound text for this verse. */
  text: string;
  notes: VerseFootnotes | undefined;
}

export interface Verse {
  id: number;
  range: VerseRange;
  arabicText: string;
  translations: VerseTranslation[];
}

/** Index 0 is verse 1. `languages` must keep its identity between renders. */
export function useSurahVerses(surahNumber: number, languages: Language[]): ContentState<Verse[]> {
  const { bundledContent } = useDependencies();
  const annotatedLanguages = useMemo(
    () =>
      languages.filter((language) =>
        bundledContent.hasFile(getFootnotesPath(language, surahNumber)),
      ),
    [bundledContent, languages, surahNumber],
  );
  const texts = useContents<[string[], ...string[][]]>(
    (['uthmani', ...languages] as const).map((edition) => getVersesPath(edition, surahNumber)),
  );
  const footnotes = useContents<FootnotesByVerseNumber[]>(
    annotatedLanguages.map((language) => getFootnotesPath(language, surahNumber)),
  );

  return useMemo(() => {
    if (footnotes.status !== 'ready') return footnotes;
    const firstVerseId = getVerseId({ surahNumber, verseNumber: 1 });
    return mapContent(texts, ([arabicVerses, ...translations]) =>
      arabicVerses.map((arabicText, index) => ({
        id: firstVerseId + index,
        range: { surahNumber, firstVerse: index + 1, lastVerse: index + 1 },
        arabicText,
        translations: languages.map((language, languageIndex) => ({
          language,
          text: translations[languageIndex]?.[index] ?? '',
          notes: footnotes.value[annotatedLanguages.indexOf(language)]?.[index + 1],
        })),
      })),
    );
  }, [surahNumber, languages, annotatedLanguages, texts, footnotes]);
}

function getFootnotesPath(language: Language, surahNumber: number): string {
  return `commentary/footnotes/${language}/${surahNumber}`;
}
