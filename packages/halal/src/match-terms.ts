import { joinBrokenWords } from './join-broken-words';
import { decomposeWord, resolveWord } from './resolve-word';
import { findDefinition, getVocabulary, type Vocabulary } from './vocabulary';
import type { TermDefinition } from './vocabulary-schema';

const UNRECOGNIZED: TermDefinition = { role: 'substance', ruleId: 'unrecognized' };
const FRAGMENT: TermDefinition = { role: 'descriptor', ruleId: 'permitted' };
/** Numbers, initials and two-letter Latin abbreviations name no substance. */
const FRAGMENT_PATTERN = /^(?:\d+[a-f]?|[a-z]{1,2})$/;
/** The bound keeps a long run of connectors linear. */
const MAX_PHRASE_WORD_COUNT = 24;

interface PhraseMatch {
  definition: TermDefinition;
  endIndex: number;
}

function matchLongestPhrase(
  words: string[],
  startIndex: number,
  vocabulary: Vocabulary,
): PhraseMatch | undefined {
  let prefix = '';
  let match: PhraseMatch | undefined;
  const endIndex = Math.min(words.length, startIndex + MAX_PHRASE_WORD_COUNT);
  for (let index = startIndex; index < endIndex; index++) {
    const word = words[index] ?? '';
    const phrase = prefix + word;
    if (vocabulary.phrases.has(phrase)) {
      prefix = `${phrase} `;
      const definition = findDefinition(phrase, vocabulary);
      if (definition) match = { definition, endIndex: index + 1 };
    } else if (index === startIndex || !vocabulary.connectors.has(word)) {
      break;
    }
  }
  return match;
}

/** A word that the vocabulary holds only inside a phrase may still consist of known words. */
function matchLeftoverWord(word: string, vocabulary: Vocabulary): TermDefinition[] {
  if (FRAGMENT_PATTERN.test(word)) return [FRAGMENT];
  const parts = decomposeWord(word, vocabulary) ?? [word];
  return parts.map((part) => findDefinition(part, vocabulary) ?? UNRECOGNIZED);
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
