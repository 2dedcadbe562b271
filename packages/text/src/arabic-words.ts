import { getConsonantSkeleton, getLettersWithoutHamza } from './arabic-normalization';
import type { Span } from './spans';

/** The span is in characters of the text that holds the word. */
export interface ArabicWord extends Span {
  letters: string;
  skeleton: string;
}

const ARABIC_WORD_PATTERN = /(?:(?=\p{L})\p{scx=Arabic}|\p{M}|\p{Cf})+/gu;

export function splitArabicWords(text: string): ArabicWord[] {
  return [...text.matchAll(ARABIC_WORD_PATTERN)]
    .map(({ 0: word, index }) => ({
      start: index,
      end: index + word.length,
      letters: getLettersWithoutHamza(word),
      skeleton: getConsonantSkeleton(word),
    }))
    .filter(({ letters }) => letters !== '');
}

export function joinSkeletons(words: ArabicWord[]): string {
  return words.map(({ skeleton }) => skeleton).join('');
}
