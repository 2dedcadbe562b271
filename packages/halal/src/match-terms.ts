import { joinBrokenWords } from './join-broken-words';
import { decomposeWord, resolveWord } from './resolve-word';
import { getVocabulary, type Vocabulary } from './vocabulary';
import type { TermDefinition } from './vocabulary-schema';

const UNRECOGNIZED: TermDefinition = { role: 'substance', ruleId: 'unrecognized' };
const FRAGMENT: TermDefinition = { role: 'descriptor', ruleId: 'permitted' };
/** Numbers, initials and two-letter Latin abbreviations name no substance. */
const FRAGMENT_PATTERN = /^(?:\d+[a-f]?|[a-z]{1,2})$/;

interface PhraseMatch {
  definition: TermDefinition;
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
      if (child.definition) match = { definition: child.definition, endIndex: index + 1 };
    } else if (index === startIndex || !connectors.has(word)) {
      break;
    }
  }
  return match;
}

/** A word that the vocabulary holds only inside a phrase may still consist of known words. */
function matchLeftoverWord(word: string, vocabulary: Vocabulary): TermDefinition[] {
  if (FRAGMENT_PATTERN.test(word)) return [FRAGMENT];
  const parts = decomposeWord(word, vocabulary) ?? [word];
  return parts.map((part) => vocabulary.phrases.children?.get(part)?.definition ?? UNRECOGNIZED);
}

/** Reads normalized words from left to right, taking the longest known phrase at each position. */
export function matchTerms(labelWords: string[]): TermDefinition[] {
  const vocabulary = getVocabulary();
  const words = joinBrokenWords(labelWords, vocabulary).flatMap((word) =>
    resolveWord(word, vocabulary),
  );
  const terms: TermDefinition[] = [];
  for (let index = 0; index < words.length;) {
    const match = matchLongestPhrase(words, index, vocabulary);
    if (match) terms.push(match.definition);
    else terms.push(...matchLeftoverWord(words[index] ?? '', vocabulary));
    index = match?.endIndex ?? index + 1;
  }
  return terms;
}
