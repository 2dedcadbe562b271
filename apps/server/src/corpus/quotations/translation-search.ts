import { LANGUAGES, type Language } from '@companion/contracts/language';
import { getTranslatedVerses } from '@companion/scripture/quran-text';
import { formatQuranRef } from '@companion/scripture/source-ref';
import { SURAHS } from '@companion/scripture/surahs';
import type { VerseKey } from '@companion/scripture/verse-ids';
import { INSERTION_PATTERN } from './normalize-wording';
import { createTextIndex, type TextIndex } from './text-index';

/** The returned function lists the passages whose published translation contains a wording. */
export function createTranslationSearch(): (text: string) => string[] {
  const indexes = LANGUAGES.flatMap((language) => [
    indexTranslation(language, (verse) => verse),
    indexTranslation(language, (verse) => verse.replace(INSERTION_PATTERN, ' ')),
  ]);
  return (text) =>
    indexes
      .flatMap((index) => index.findOccurrences(text))
      .filter(({ first, last }) => first.surahNumber === last.surahNumber)
      .map(({ first, last }) =>
        formatQuranRef({
          surahNumber: first.surahNumber,
          firstVerse: first.verseNumber,
          lastVerse: last.verseNumber,
        }),
      );
}

function indexTranslation(
  language: Language,
  transformVerse: (verse: string) => string,
): TextIndex<VerseKey> {
  return createTextIndex(
    SURAHS.flatMap(({ number: surahNumber }) =>
      getTranslatedVerses(surahNumber, language).map((verse, index): [VerseKey, string] => [
        { surahNumber, verseNumber: index + 1 },
        transformVerse(verse),
      ]),
    ),
  );
}
