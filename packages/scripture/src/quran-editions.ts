import type { QuranEvidence } from '@companion/contracts/evidence';
import type { Language } from '@companion/contracts/language';
import editions from '../generated/quran/editions.json';
import type { VerseRange } from './source-ref';
import { containsVerse, type VerseKey } from './verse-ids';
import { END_OF_VERSE_MARK } from './verse-words';

/** Translator, publisher and version, which the publisher requires beside its text. */
export function getTranslatorCredit(language: Language): string {
  return editions[language].credit;
}

/** False when any translation was generated from a development edition, which must not ship. */
export function hasPublishedTranslations(): boolean {
  return Object.values(editions).every(({ isPublished }) => isPublished);
}

/** False when the edition's text of any verse in `range` is wrong or missing. */
export function isTranslationAvailable(range: VerseRange, language: Language): boolean {
  const unavailableVerses: VerseKey[] = editions[language].unavailableVerses;
  return !unavailableVerses.some((verseKey) => containsVerse(range, verseKey));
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
