import type { Language } from '@companion/contracts/language';
import {
  getArabicVerses,
  getTranslatedVerses,
  getTranslatorCredit,
} from '@companion/scripture/quran-text';
import type { Surah } from '@companion/scripture/surahs';
import { toAsciiDigits } from './ascii-digits';

const VERSE_NUMBER_PATTERN = /^\s*(?:(\d+)\s*:\s*)?(\d+)\.?\s*$/;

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
  const [, surahDigits, verseDigits] = VERSE_NUMBER_PATTERN.exec(toAsciiDigits(text)) ?? [];
  if (surahDigits !== undefined && Number(surahDigits) !== surah.number) return undefined;

  const verseNumber = Number(verseDigits);
  return verseNumber >= 1 && verseNumber <= surah.verseCount ? verseNumber : undefined;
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
