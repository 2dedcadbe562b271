import { splitArabicWords } from '@companion/text/arabic-words';
import { findSpans, getOverlapLength, type Span } from '@companion/text/spans';
import { foldWords, HONORIFIC_PATTERN, INSERTION_PATTERN } from '../quotations/normalize-wording';

/** The span is in characters of the text that holds the word. */
export interface Word extends Span {
  /** Equal for two spellings of one word. */
  key: string;
  /** Equal for most inflections of one word. */
  stem: string;
  /** The letter count, or 0 for a word whose absence is no difference, such as an honorific. */
  weight: number;
}

const WORD_PATTERN = /(?![ﷺﷻ])[\p{L}\p{N}](?:(?![ﷺﷻ])[\p{L}\p{M}\p{N}\p{Cf}]|['’`](?=\p{L}))*/gu;
const VERSE_NUMBER_PATTERN = /[([﴿﴾]\p{N}{1,3}[)\]﴿﴾]|۝\p{N}+/gu;
/** A detached "and", and the narrator's "he said". */
const OPTIONAL_KEYS = ['و', 'قال'];
const ARABIC_AFFIX_PATTERN = /^[بلك]?ال|^[بل](?=...)|(?<=...)(?:ها|هم|كم|وا|ون|ين|[هاتي])$/g;
/** An estimate: long enough to tell most words apart, and short enough to drop a suffix. */
const STEM_LENGTH = 5;

function foldSpan(text: string, { start, end }: Span): string {
  return foldWords(text.slice(start, end)).replaceAll(' ', '');
}

/** `pattern` is global and matches folded words, each preceded by one space. */
export function findPhraseSpans(text: string, pattern: RegExp): Span[] {
  const wordSpans = findSpans(text, WORD_PATTERN);
  let foldedText = '';
  const wordIndexByOffset = new Map<number, number>();
  for (const [wordIndex, span] of wordSpans.entries()) {
    wordIndexByOffset.set(foldedText.length, wordIndex);
    foldedText += ` ${foldSpan(text, span)}`;
  }
  return findSpans(`${foldedText} `, pattern).map(({ start, end }) =>
    joinSpans(wordSpans.slice(wordIndexByOffset.get(start), wordIndexByOffset.get(end))),
  );
}

/** From the start of the first span to the end of the last. */
export function joinSpans(spans: Span[]): Span {
  return { start: spans[0]?.start ?? 0, end: spans.at(-1)?.end ?? 0 };
}

function splitWeightedWords(text: string, insertionSpans: Span[]): Word[] {
  const optionalSpans = [
    ...insertionSpans,
    ...findSpans(text, VERSE_NUMBER_PATTERN),
    ...findPhraseSpans(text, HONORIFIC_PATTERN),
  ];
  return findSpans(text, WORD_PATTERN).map((span) => {
    const key = foldSpan(text, span).replace(/^[وف]+(?=.)/, '');
    const isOptional =
      OPTIONAL_KEYS.includes(key) ||
      optionalSpans.some((optionalSpan) => getOverlapLength(optionalSpan, span) > 0);
    const stem = key.replace(ARABIC_AFFIX_PATTERN, '').slice(0, STEM_LENGTH);
    return { start: span.start, end: span.end, key, stem, weight: isOptional ? 0 : key.length };
  });
}

export function splitQuotationWords(text: string): Word[] {
  return splitWeightedWords(text, []);
}

/** A quotation may omit the translator's insertions. */
export function splitSourceWords(text: string): Word[] {
  return splitWeightedWords(text, findSpans(text, INSERTION_PATTERN));
}

/** For the Arabic of the Qur'an, in which no word or conjunction is optional. */
export function splitQuranWords(text: string): Word[] {
  return splitArabicWords(text).map(({ start, end, letters, skeleton }) => ({
    start,
    end,
    key: letters,
    stem: skeleton.replace(/^[وف](?=.)/, ''),
    weight: letters.length,
  }));
}

export function listRequiredWords(text: string): Word[] {
  return splitQuotationWords(text).filter(({ weight }) => weight > 0);
}
