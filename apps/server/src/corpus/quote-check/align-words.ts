import type { Word } from './words';

/** A word of one text with its counterpart in the other, if it has one. */
export interface WordPair {
  quoted?: Word;
  source?: Word;
}

export interface WordAlignment {
  pairs: WordPair[];
  /** 1 minus the cost of the edits as a share of the quotation's weight. */
  similarity: number;
}

// Shares of a word's weight. They are estimates: people who quote from memory drop words and change
// endings far more often than they add words.
const INFLECTION_COST = 0.25;
const OMISSION_COST = 0.25;

function sumWeights(words: Word[]): number {
  return words.reduce((sum, { weight }) => sum + weight, 0);
}

function getPairCost(quoted: Word, source: Word): number {
  if (quoted.key === source.key) return 0;
  // An optional word must not absorb a word of the other text.
  if (quoted.weight === 0 || source.weight === 0) return Infinity;
  return quoted.weight * (quoted.stem === source.stem ? INFLECTION_COST : 1);
}

/** `costs[row][column]` aligns `row` quoted words with source words that end at `column`. */
function computeCosts(quotedWords: Word[], sourceWords: Word[]): Float32Array[] {
  let previousRow = new Float32Array(sourceWords.length + 1);
  const costs = [previousRow];
  for (const quoted of quotedWords) {
    const row = new Float32Array(previousRow.length);
    row[0] = (previousRow[0] ?? 0) + quoted.weight;
    for (let index = 0; index < sourceWords.length; index += 1) {
      const source = sourceWords[index] as Word;
      row[index + 1] = Math.min(
        (previousRow[index] ?? 0) + getPairCost(quoted, source),
        (previousRow[index + 1] ?? 0) + quoted.weight,
        (row[index] ?? 0) + source.weight * OMISSION_COST,
      );
    }
    costs.push(row);
    previousRow = row;
  }
  return costs;
}

/**
 * Aligns the whole quotation with the part of the source that needs the cheapest edits (Sellers'
 * algorithm). Returns undefined below `minSimilarity`.
 */
export function alignWords(
  quotedWords: Word[],
  sourceWords: Word[],
  minSimilarity: number,
): WordAlignment | undefined {
  const totalWeight = sumWeights(quotedWords);
  const sourceStems = new Set(sourceWords.map(({ stem }) => stem));
  const sharedWords = quotedWords.filter(({ stem }) => sourceStems.has(stem));
  if (totalWeight === 0 || sumWeights(sharedWords) / totalWeight < minSimilarity) return undefined;

  const costs = computeCosts(quotedWords, sourceWords);
  const finalCosts = [...(costs.at(-1) ?? [])];
  const minCost = Math.min(...finalCosts);
  const similarity = 1 - minCost / totalWeight;
  if (similarity < minSimilarity) return undefined;

  // Every cost is a multiple of 0.25, so the comparisons are exact.
  const getCost = (row: number, column: number): number => costs[row]?.[column] ?? Infinity;
  const pairs: WordPair[] = [];
  let row = quotedWords.length;
  let column = finalCosts.indexOf(minCost);
  // At equal cost, a changed last word is paired with the source's next word.
  while (minCost > 0 && finalCosts[column + 1] === minCost) column += 1;
  while (row > 0) {
    const quoted = quotedWords[row - 1] as Word;
    const source = sourceWords[column - 1];
    const cost = getCost(row, column);
    if (source && cost === getCost(row - 1, column - 1) + getPairCost(quoted, source)) {
      pairs.push({ quoted, source });
      row -= 1;
      column -= 1;
    } else if (cost === getCost(row - 1, column) + quoted.weight) {
      pairs.push({ quoted });
      row -= 1;
    } else {
      pairs.push({ source });
      column -= 1;
    }
  }
  return { pairs: pairs.reverse(), similarity };
}
