import { resolveWord } from './resolve-word';
import { getVocabulary, type Vocabulary } from './vocabulary';
import type { Meaning } from './vocabulary-schema';

const UNRECOGNIZED: Meaning = { role: 'substance', ruleId: 'unrecognized' };
const FRAGMENT: Meaning = { role: 'descriptor', ruleId: 'permitted' };
/** Numbers, initials and two-letter Latin abbreviations name no substance. */
const FRAGMENT_PATTERN = /^(?:\d+[a-f]?|[a-z]{1,2})$/;

interface PhraseMatch {
  meaning: Meaning;
  endIndex: number;
}

function matchLongestPhrase(
  words: string[],
  startIndex: number,
  { phrases, connectors }: Vocabulary,
): PhraseMatch | undefined {
  let node = phrases;
  let match: PhraseMatch | undefined;
  for (let index = startIndex; index < words.length && node.children; index++) {
    const word = words[index] ?? '';
    const child = node.children.get(word);
    if (child) {
      node = child;
      if (child.meaning) match = { meaning: child.meaning, endIndex: index + 1 };
    } else if (index === startIndex || !connectors.has(word)) {
      break;
    }
  }
  return match;
}

/** Rejoins a word that a line break split: "emulgen- te". Two known words stay apart. */
function joinBrokenWords(labelWords: string[], { words }: Vocabulary): string[] {
  const joinedWords: string[] = [];
  for (const word of labelWords) {
    const previousWord = joinedWords.at(-1);
    const isBroken =
      previousWord !== undefined &&
      !(words.has(previousWord) && words.has(word)) &&
      words.has(previousWord + word);
    joinedWords.push(isBroken ? `${joinedWords.pop()}${word}` : word);
  }
  return joinedWords;
}

/** Reads normalized words from left to right, taking the longest known phrase at each position. */
export function matchTerms(labelWords: string[]): Meaning[] {
  const vocabulary = getVocabulary();
  const words = joinBrokenWords(labelWords, vocabulary).flatMap((word) =>
    resolveWord(word, vocabulary),
  );
  const terms: Meaning[] = [];
  for (let index = 0; index < words.length;) {
    const match = matchLongestPhrase(words, index, vocabulary);
    if (match) terms.push(match.meaning);
    else terms.push(FRAGMENT_PATTERN.test(words[index] ?? '') ? FRAGMENT : UNRECOGNIZED);
    index = match?.endIndex ?? index + 1;
  }
  return terms;
}
