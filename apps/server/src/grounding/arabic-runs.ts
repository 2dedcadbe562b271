import { normalizeArabic } from '@companion/text/arabic-normalization';
import { containsUrduLetter, usesUrduKeyboard } from '@companion/text/urdu-letters';
import formulas from './arabic-formulas.json';

/** Arabic-script words with only whitespace between them. */
const SCRIPT_RUN_PATTERN = /(?:(?=[\p{L}\p{M}])\p{scx=Arabic}|\p{Cf}|\s)+/gu;
const VOWELLED_WORD_PATTERN = /[\u064b-\u0652].*[\u064b-\u0652]/;
const ARABIC_KEYBOARD_PATTERN = /[ةأإٱىيك]/;
/** One word is a term or a name, not a quotation. */
const MIN_RUN_WORD_COUNT = 2;

/** Honorifics and greetings, longest first. */
const FORMULAS = formulas
  .map((formula) => normalizeArabic(formula).split(' '))
  .sort((first, second) => second.length - first.length);

/** Splits `words` at each word for which `isSeparator` is true. */
function splitWordsAt(
  words: string[],
  isSeparator: (word: string, index: number) => boolean,
): string[][] {
  const groups: string[][] = [[]];
  words.forEach((word, index) => {
    if (isSeparator(word, index)) groups.push([]);
    else groups.at(-1)?.push(word);
  });
  return groups;
}

function splitAtFormulas(words: string[]): string[][] {
  const normalizedWords = words.map(normalizeArabic);
  const formulaIndexes = normalizedWords.flatMap((_word, start) => {
    const formula = FORMULAS.find((formulaWords) =>
      formulaWords.every((word, offset) => word === normalizedWords[start + offset]),
    );
    return formula?.map((_formulaWord, offset) => start + offset) ?? [];
  });
  return splitWordsAt(words, (_word, index) => formulaIndexes.includes(index));
}

function isUrduWord(word: string): boolean {
  return containsUrduLetter(word) || (usesUrduKeyboard(word) && !VOWELLED_WORD_PATTERN.test(word));
}

function isArabicWord(word: string): boolean {
  return VOWELLED_WORD_PATTERN.test(word) || ARABIC_KEYBOARD_PATTERN.test(word);
}

/** Only spelling tells the two languages apart, so Arabic typed as Urdu is left to the verifier. */
function selectArabicInUrdu(words: string[]): string[][] {
  return splitWordsAt(words, isUrduWord)
    .filter((group) => group.filter(isArabicWord).length >= MIN_RUN_WORD_COUNT)
    .map((group) =>
      group.slice(group.findIndex(isArabicWord), group.findLastIndex(isArabicWord) + 1),
    );
}

/** Returns each run of Arabic words in `text`, without honorifics, greetings and Urdu. */
export function findArabicRuns(text: string): string[] {
  const hasUrdu = text.split(/\s+/).some(isUrduWord);
  return (text.replace(/[ﷺﷻ]/g, ',').match(SCRIPT_RUN_PATTERN) ?? [])
    .map((run) => run.split(/\s+/).filter((word) => /\p{L}/u.test(word)))
    .flatMap(splitAtFormulas)
    .flatMap((words) => (hasUrdu ? selectArabicInUrdu(words) : [words]))
    .filter((words) => words.length >= MIN_RUN_WORD_COUNT)
    .map((words) => words.join(' '));
}
