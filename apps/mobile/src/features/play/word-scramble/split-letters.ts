import { splitGraphemes } from 'unicode-segmenter/grapheme';

/** A letter is a grapheme cluster, so a Bengali conjunct or an accented letter stays whole. */
export function splitLetters(text: string): string[] {
  return [...splitGraphemes(text)];
}
