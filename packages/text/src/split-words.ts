import { foldText } from './fold-text';

/** Longer runs of letters are not words, and would only cost time in the glossary. */
const MAX_WORD_LENGTH = 40;

/** Without its apostrophe, "I'd" would be Eid, "I'll" an illness and "he'll" Hell. */
const ENGLISH_CLITIC_PATTERN = /'s\b|(?<=\b(?:i|you|s?he|we|they))'(?:d|ll|m|re|ve)\b/g;
/** The article or pronoun in "l'eau". "D'ua" is one word. */
const FRENCH_CLITIC_PATTERN = /\b(?:[cdjlmnst]|qu)'(?!ua)(?=[aeiouhy])/g;
/** "2:255" and "2.5" are one word each, so that their parts are not read as counts. */
const WORD_PATTERN = /\p{L}[\p{L}\p{M}]*|\d+(?:[.,:]\d+)*/gu;

export function isNumber(word: string): boolean {
  return /^\d/.test(word);
}

/** Numbers count as words. */
export function splitWords(text: string): string[] {
  const words = foldText(text)
    .replace(ENGLISH_CLITIC_PATTERN, ' ')
    .replace(FRENCH_CLITIC_PATTERN, ' ')
    // Sa'd narrates hundreds of hadith, which a search for "sad" must not find.
    .replaceAll("sa'd", 'saad')
    .replaceAll("'", '')
    .match(WORD_PATTERN);
  return words?.filter((word) => word.length <= MAX_WORD_LENGTH) ?? [];
}

/** Gives the usual romanizations of a word one spelling: "wudoo" and "wudu", "zakaah" and "zaka". */
export function foldRomanization(word: string): string {
  return word
    .replaceAll('ee', 'i')
    .replace(/oo|ou/g, 'u')
    .replace(/(.)\1+/g, '$1')
    .replace(/ah$/, 'a');
}
