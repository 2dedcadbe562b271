import type { Language } from '@companion/contracts/language';
import { getTranslatorCredit } from '@companion/scripture/quran-editions';
import { getArabicVerses, getTranslatedVerses } from '@companion/scripture/quran-text';
import { searchSurahs } from '@companion/scripture/search-surahs';
import type { Surah } from '@companion/scripture/surahs';
import { foldText } from '@companion/text/fold-text';

export interface Verse {
  surah: Surah;
  number: number;
  arabicText: string;
  /** Empty when the edition has no sound text for this verse. */
  translation: string;
}

export function listVerses(surah: Surah, language: Language): Verse[] {
  const translations = getTranslatedVerses(surah.number, language);
  return getArabicVerses(surah.number).map((arabicText, index) => ({
    surah,
    number: index + 1,
    arabicText,
    translation: translations[index] ?? '',
  }));
}

/** Reads "255" or "2:255". Returns undefined unless that is a verse of `surah`. */
export function parseVerseNumber(text: string, surah: Surah): number | undefined {
  const [, digits] = /^\s*0*(\d+)\.?\s*$/.exec(foldText(text)) ?? [];
  const { surahs, verseNumber } = searchSurahs(digits ? `${surah.number}:${digits}` : text);
  return surahs[0]?.number === surah.number ? verseNumber : undefined;
}

/** The text to copy or share. The publisher requires its credit wherever the translation appears. */
export function formatVerse(
  { surah, number, arabicText, translation }: Verse,
  language: Language,
): string {
  const reference = `${surah.name} ${surah.number}:${number}`;
  if (translation === '') return `${arabicText}\n\n${reference}`;
  return `${arabicText}\n\n${translation}\n\n${reference}\n${getTranslatorCredit(language)}`;
}
