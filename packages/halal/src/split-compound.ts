import type { Vocabulary } from './vocabulary';

/** A longer run of letters is not analysed, because splitting it takes quadratic time. */
export const MAX_WORD_LENGTH = 48;
const MIN_PART_LENGTH = 4;
const MAX_PART_COUNT = 4;
/** German, Dutch and chemical parts that are exempt from MIN_PART_LENGTH. */
const SHORT_PARTS = new Set([
  'ol',
  'ei',
  'rot',
  'roh',
  'bio',
  'jod',
  'tee',
  'sap',
  'di',
  'tri',
  'vet',
]);
/** What may follow a part: "Schwein-e-fleisch", "Säuerung-s-mittel". */
const LINKING_LETTERS = ['', 's', 'n', 'e', 'en', 'er'];
/** Shorter flagged words occur inside harmless ones: "graham", "collard". */
const MIN_FLAGGED_PART_LENGTH = 6;
const MAX_UNSPACED_TERM_LENGTH = 12;

/** Splits "Rotweinessig" into known words, longest first. Returns undefined if any part is unknown. */
export function splitCompound(
  word: string,
  vocabulary: Vocabulary,
  maxPartCount = MAX_PART_COUNT,
): string[] | undefined {
  if (word === '') return [];
  if (maxPartCount === 0 || word.length > MAX_WORD_LENGTH) return undefined;
  // A word is not a compound of itself.
  const maxLength = maxPartCount === MAX_PART_COUNT ? word.length - 1 : word.length;
  for (let length = maxLength; length >= 2; length--) {
    const part = word.slice(0, length);
    if (length < MIN_PART_LENGTH && !SHORT_PARTS.has(part)) continue;
    if (!vocabulary.words.has(part)) continue;
    for (const link of LINKING_LETTERS) {
      if (!word.startsWith(link, length)) continue;
      const rest = splitCompound(word.slice(length + link.length), vocabulary, maxPartCount - 1);
      if (rest) return [part, ...rest];
    }
  }
  return undefined;
}

/** Finds the longest flagged word inside `word`, such as "schinken" in an unknown compound. */
export function findFlaggedPart(word: string, { flaggedWords }: Vocabulary): string | undefined {
  for (let length = word.length - 1; length >= MIN_FLAGGED_PART_LENGTH; length--) {
    for (let start = 0; start + length <= word.length; start++) {
      const part = word.slice(start, start + length);
      if (flaggedWords.has(part)) return part;
    }
  }
  return undefined;
}

/** Splits text without spaces into its longest known words and single unknown characters. */
export function splitUnspacedText(text: string, { words }: Vocabulary): string[] {
  const parts: string[] = [];
  for (let start = 0; start < text.length;) {
    let length = Math.min(MAX_UNSPACED_TERM_LENGTH, text.length - start);
    while (length > 1 && !words.has(text.slice(start, start + length))) length--;
    parts.push(text.slice(start, start + length));
    start += length;
  }
  return parts;
}
