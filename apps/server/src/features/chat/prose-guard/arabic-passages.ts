import { containsUrduLetter, usesUrduKeyboard } from '@companion/text/urdu-letters';
import markers from './content/arabic-markers.json';
import { foldWithOffsets, type FoldedText } from '@companion/text/fold-with-offsets';
import { maskFormulas } from './formulas';
import { findSpans, maskSpans, type Span } from '@companion/text/spans';

const WORD_PATTERN = /[\u0621-\u06d3]+/g;
const RUN_PATTERN = /[\u0621-\u06d3]+(?:\s+[\u0621-\u06d3]+)+/g;
/** An article or a plural pronoun suffix. The name of Allah is as common in Urdu as in Arabic. */
const ARABIC_AFFIX_PATTERN = /^(?!الله$)[وفب]?ال...|...(?:كم|هم|وا)$/;
/** Two vowel signs, or a letter that Urdu keyboards lack. */
const ARABIC_SPELLING_PATTERN = /[\u064b-\u0652].*[\u064b-\u0652]|[ةأإٱىيك]/;

const foldWords = (words: string[]): Set<string> =>
  new Set(words.map((word) => foldWithOffsets(word).text));
const URDU_WORDS = foldWords(markers.urduWords);
const ARABIC_WORDS = foldWords(markers.arabicWords);

/** Urdu borrows single Arabic words, names and titles, so one marked word proves nothing. */
const MIN_MARKED_WORD_COUNT = 2;

/** Finds runs of Arabic, as opposed to Urdu, that consist of more than everyday formulas. */
export function findArabicPassages({ text, getOriginalText }: FoldedText): Span[] {
  const getWord = ({ start, end }: Span): string => text.slice(start, end);
  const hasArabicSpelling = (word: Span): boolean =>
    ARABIC_SPELLING_PATTERN.test(getOriginalText(word));
  const isUrdu = (word: Span): boolean =>
    containsUrduLetter(getOriginalText(word)) ||
    (URDU_WORDS.has(getWord(word)) && !hasArabicSpelling(word));
  const isMarkedArabic = (word: Span): boolean =>
    hasArabicSpelling(word) ||
    ARABIC_WORDS.has(getWord(word)) ||
    ARABIC_AFFIX_PATTERN.test(getWord(word));

  const words = findSpans(text, WORD_PATTERN);
  const hasUrdu = usesUrduKeyboard(getOriginalText({ start: 0, end: text.length }));
  const markedWords = findSpans(maskFormulas(text), WORD_PATTERN).filter(
    (word) => !hasUrdu || isMarkedArabic(word),
  );
  return findSpans(maskSpans(text, hasUrdu ? words.filter(isUrdu) : [], '_'), RUN_PATTERN).filter(
    (run) =>
      markedWords.filter(({ start, end }) => start >= run.start && end <= run.end).length >=
      MIN_MARKED_WORD_COUNT,
  );
}
