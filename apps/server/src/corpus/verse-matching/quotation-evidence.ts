import { normalizeArabic } from '@companion/text/arabic-normalization';
import { splitArabicWords } from '@companion/text/arabic-words';
import type { VerseMatch } from './verse-match';

/**
 * The word counts from which a match needs no other evidence. The shortest passages on the odd
 * lines of the `verses` evaluation have 4 exact or 6 misread words, and the signs that were
 * mistaken for verses matched 1 to 3.
 */
const MIN_WORD_COUNTS = { wholeLine: 3, exact: 4, different: 5 };
/** Enough characters for a vowelled word and the punctuation around it. */
const CONTEXT_LENGTH = 24;

const VERSE_OPENING_PATTERN = /(?:[﴿﴾{۝]|تعالي\s*:)[^\p{L}\n]*$/u;
const VERSE_CLOSING_PATTERN = /^[^\p{L}\n]*[﴿﴾}۝]/u;
const LINE_START_PATTERN = /(?:^|[\n«“"])\P{L}*$/u;
const LINE_END_PATTERN = /^\P{L}*(?:$|[\n»”"])/u;

/** Scripture is printed with a mark on most letters, and signs with few or none. */
function isVowelled(text: string): boolean {
  return 2 * (text.match(/\p{M}/gu)?.length ?? 0) >= (text.match(/\p{L}/gu)?.length ?? 0);
}

/** False for a few words that everyday Arabic may share with a verse, such as a name on a notice. */
export function hasQuotationEvidence(text: string, match: VerseMatch): boolean {
  const { start, end, isPartial, hasDifferentWording } = match;
  const before = normalizeArabic(text.slice(Math.max(0, start - CONTEXT_LENGTH), start));
  const after = text.slice(end, end + CONTEXT_LENGTH);
  if (VERSE_OPENING_PATTERN.test(before) || VERSE_CLOSING_PATTERN.test(after)) return true;

  const matchedText = text.slice(start, end);
  const wordCount = splitArabicWords(matchedText).length;
  if (wordCount >= MIN_WORD_COUNTS.different) return true;
  if (wordCount >= MIN_WORD_COUNTS.exact) return !hasDifferentWording || isVowelled(matchedText);

  const isWholeLine = LINE_START_PATTERN.test(before) && LINE_END_PATTERN.test(after);
  if (hasDifferentWording || isPartial || !isWholeLine) return false;
  return wordCount >= MIN_WORD_COUNTS.wholeLine || isVowelled(matchedText);
}
