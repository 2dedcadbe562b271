import { isNumber } from '@companion/text/split-words';
import SearchableMap from 'minisearch/SearchableMap';
import type { IndexedTerm } from './topic-index';

/** Returns the indexed terms that `term` may stand for, the highest scoring first. */
export type TermLookup = (term: string, isPrefix: boolean) => IndexedTerm[];

const MIN_FUZZY_TERM_LENGTH = 5;
const MAX_EDIT_DISTANCE = 1;

export function createTermLookup(indexedTerms: IndexedTerm[]): TermLookup {
  const vocabulary = new SearchableMap<IndexedTerm>();
  for (const indexedTerm of indexedTerms) vocabulary.set(indexedTerm.term, indexedTerm);

  /** A typo rarely changes the first letter, whereas another word often differs only there. */
  function findCorrections(term: string): IndexedTerm[] {
    if (term.length < MIN_FUZZY_TERM_LENGTH) return [];
    return [...vocabulary.fuzzyGet(term, MAX_EDIT_DISTANCE).values()]
      .map(([correction]) => correction)
      .filter((correction) => correction.term[0] === term[0]);
  }

  return (term, isPrefix) => {
    const exactMatch = vocabulary.get(term);
    if (exactMatch) return [exactMatch];
    if (isNumber(term)) return [];
    const completions = isPrefix ? [...vocabulary.atPrefix(term).values()] : [];
    return [...new Set([...completions, ...findCorrections(term)])].sort(
      (left, right) => Math.max(...right.scores) - Math.max(...left.scores),
    );
  };
}
