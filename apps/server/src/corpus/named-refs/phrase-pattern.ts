import { foldText } from '@companion/text/fold-text';
import referenceNames from './reference-names.json';

/** The constants of this directory are regular expression sources, for text after `normalizeRefText`. */
export const LETTER = String.raw`[\p{L}\p{M}]`;
export const SEPARATOR = String.raw`[\s,،.:(\[-]{0,4}`;
export const BENGALI_GENITIVE = '(?:ের|র)';

/** Matches any of `phrases` as whole words, however its words are spaced or hyphenated. */
export function createPhraseSource(phrases: string[]): string {
  const sources = phrases.map((phrase) => foldText(phrase).replace(/[ '.]/g, "[ '.-]{0,2}"));
  return `(?<!${LETTER})(?:${sources.join('|')})${BENGALI_GENITIVE}?(?!${LETTER})`;
}

export const VERSE_WORD = createPhraseSource(referenceNames.verseWords);
export const GENITIVE_WORD = createPhraseSource(referenceNames.genitiveWords);
export const LIST_SEPARATOR = ` ?(?:[,،&]|${createPhraseSource(referenceNames.conjunctions)}) ?`;

/** Such as "hadith no." */
export const NUMBER_WORDS = `(?:${createPhraseSource(referenceNames.numberWords)}${SEPARATOR}){0,3}`;

/** "I became Muslim 3 years ago" and "recite Surah Ikhlas 3 times" name no number of a source. */
export const NOT_A_COUNT = `(?![ -]?${createPhraseSource(referenceNames.countedNouns)})`;
