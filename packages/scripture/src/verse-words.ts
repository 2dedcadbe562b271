export const END_OF_VERSE_MARK = '\u06dd';

/** A section sign precedes its word; pause and prostration signs follow theirs. */
const WORD_PATTERN = /(?:\u06de )?\S+(?: [\u06d6-\u06dc]| \u06e9)*/g;

/** Splits Uthmani text into the words that word indexes count. Signs stay with their word. */
export function splitVerseWords(arabicText: string): string[] {
  return arabicText.match(WORD_PATTERN) ?? [];
}
