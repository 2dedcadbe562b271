import { distance } from 'fastest-levenshtein';

// The numeric constants are heuristics with no recorded derivation. To measure a change, run
// `npm run evaluate -- halal`.

/** Words grouped by length and first two letters, and by length and last two letters. */
export type SpellingIndex = Map<string, string[]>;

const MIN_LENGTH_FOR_ONE_EDIT = 6;
const MIN_LENGTH_FOR_TWO_EDITS = 10;

function getBucketKeys(word: string, length: number): string[] {
  return [`${word.slice(0, 2)}<${length}`, `${length}>${word.slice(-2)}`];
}

export function createSpellingIndex(words: Iterable<string>): SpellingIndex {
  const index: SpellingIndex = new Map();
  for (const word of words) {
    for (const key of getBucketKeys(word, word.length)) {
      const bucket = index.get(key);
      if (bucket) bucket.push(word);
      else index.set(key, [word]);
    }
  }
  return index;
}

/** Returns the indexed words nearest to `word`. Short words are too ambiguous to correct. */
export function findNearestWords(index: SpellingIndex, word: string): string[] {
  if (word.length < MIN_LENGTH_FOR_ONE_EDIT) return [];
  const maxDistance = word.length < MIN_LENGTH_FOR_TWO_EDITS ? 1 : 2;
  let nearestDistance = maxDistance;
  let nearestWords: string[] = [];
  for (let length = word.length - maxDistance; length <= word.length + maxDistance; length++) {
    for (const key of getBucketKeys(word, length)) {
      for (const candidate of index.get(key) ?? []) {
        const editDistance = distance(word, candidate);
        if (editDistance < nearestDistance) {
          nearestDistance = editDistance;
          nearestWords = [];
        }
        if (editDistance === nearestDistance) nearestWords.push(candidate);
      }
    }
  }
  return nearestWords;
}
