import { getBasmala } from '@companion/scripture/quran-text';

const BASMALA_WORD_COUNT = 4;

/** Pause, section and prostration signs and the tatweel, which this Tanzil edition mostly omits. */
const TYPOGRAPHIC_SIGN_PATTERN = /[\u06d6-\u06dc]|[\u0640\u06de\u06e9]/g;

function listWords(text: string): string[] {
  return text.replace(TYPOGRAPHIC_SIGN_PATTERN, '').normalize('NFC').trim().split(/\s+/);
}

/** Tanzil prefixes the basmala to verse 1. */
export function removeBasmalaPrefix(text: string, surahNumber: number, verseIndex: number): string {
  const prefixWordCount = verseIndex === 0 && getBasmala(surahNumber) ? BASMALA_WORD_COUNT : 0;
  return text.split(' ').slice(prefixWordCount).join(' ');
}

/** Compares every letter and vowel of a surah with Tanzil. */
export function verifyArabicText(
  surahNumber: number,
  verses: readonly string[],
  tanzilVerses: string[],
): string[] {
  if (verses.length !== tanzilVerses.length) {
    return [
      `surah ${surahNumber} must have ${tanzilVerses.length} verses, received ${verses.length}`,
    ];
  }
  return verses.flatMap((text, verseIndex) => {
    const tanzilWords = listWords(
      removeBasmalaPrefix(tanzilVerses[verseIndex] ?? '', surahNumber, verseIndex),
    );
    const isEqual = listWords(text).join(' ') === tanzilWords.join(' ');
    return isEqual ? [] : `quran:${surahNumber}:${verseIndex + 1} differs from Tanzil`;
  });
}
