import { LANGUAGES } from '@companion/contracts/language';
import { getImlaiVerses } from '@companion/scripture/quran-imlai-text';
import { SURAHS } from '@companion/scripture/surahs';
import { formatVerseKey } from '@companion/scripture/verse-ids';
import editions from '../../generate/quran/editions.json';
import { readDevelopmentTranslation, readTranslation } from '../../generate/quran/translations';
import type { ContentCheck } from '../content-check';
import { findSuspectVerses } from '../find-suspect-verses';

export const verifyContent: ContentCheck = ({ corpusDirectory }) => {
  const arabicVerses = SURAHS.flatMap(({ number }) => getImlaiVerses(number));
  const translations = LANGUAGES.flatMap((language) => [
    {
      name: `${language}.published`,
      verses: readTranslation(language, corpusDirectory).verses.flat(),
      confirmedVerses: editions[language].published.confirmedVerses as string[],
    },
    {
      name: `${language}.development`,
      verses: readDevelopmentTranslation(language).verses.flat(),
      confirmedVerses: editions[language].development.confirmedVerses as string[],
    },
  ]);
  const failures = translations.flatMap(({ name, verses, confirmedVerses }) => {
    const otherTranslations = translations
      .filter((other) => other.name !== name)
      .map((other) => other.verses);
    return findSuspectVerses(verses, arabicVerses, otherTranslations)
      .filter(({ verseId }) => !confirmedVerses.includes(formatVerseKey(verseId)))
      .map(
        ({ verseId, reason }) =>
          `${name} ${formatVerseKey(verseId)} is suspect (${reason}): read it, then list it in editions.json`,
      );
  });
  return { counts: { editions: translations.length, verses: arabicVerses.length }, failures };
};
