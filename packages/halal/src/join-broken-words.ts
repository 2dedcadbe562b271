import { splitCompound } from './split-compound';
import type { Vocabulary } from './vocabulary';

const MAX_FRAGMENT_LENGTH = 3;
const MAX_FRAGMENT_COUNT = 12;
/** Two fragments form a shorter word by chance: "a le", "g in". */
const MIN_PAIR_LENGTH = 4;

/** Returns how many fragments from `startIndex` spell a flagged word, as "P O R K" does, or 0. */
function countFlaggedFragments(
  labelWords: string[],
  startIndex: number,
  { flaggedWords }: Vocabulary,
): number {
  let text = '';
  let fragmentCount = 0;
  for (let count = 1; count <= MAX_FRAGMENT_COUNT; count++) {
    const fragment = labelWords[startIndex + count - 1];
    if (fragment === undefined || fragment.length > MAX_FRAGMENT_LENGTH) break;
    text += fragment;
    if (flaggedWords.has(text) && (count > 2 || text.length >= MIN_PAIR_LENGTH))
      fragmentCount = count;
  }
  return fragmentCount;
}

/** "emulgen- te", "Gers tenmalz". Two known words stay apart. */
function isBrokenWord(first: string, second: string, vocabulary: Vocabulary): boolean {
  const { words, flaggedWords } = vocabulary;
  if (words.has(first) && words.has(second)) return false;
  if (words.has(first + second)) return true;
  if (flaggedWords.has(first) || flaggedWords.has(second)) return false;
  const isReadable = (word: string): boolean =>
    words.has(word) || splitCompound(word, vocabulary) !== undefined;
  return !(isReadable(first) && isReadable(second)) && isReadable(first + second);
}

/** Rejoins the words that a line break, letter spacing or a misreading split. */
export function joinBrokenWords(labelWords: string[], vocabulary: Vocabulary): string[] {
  const joinedWords: string[] = [];
  for (let index = 0; index < labelWords.length;) {
    const nextWord = labelWords[index + 1];
    const isPair =
      nextWord !== undefined && isBrokenWord(labelWords[index] ?? '', nextWord, vocabulary);
    const wordCount = countFlaggedFragments(labelWords, index, vocabulary) || (isPair ? 2 : 1);
    joinedWords.push(labelWords.slice(index, index + wordCount).join(''));
    index += wordCount;
  }
  return joinedWords;
}
