import { GRAM_LENGTH, type QuranIndex } from './quran-index';
import type { Span } from '@companion/text/spans';

// The numeric constants are estimates. They are validated together by `npm run evaluate -- verses`,
// and no search for their best values is recorded.

/** A gram that the query and the Qur'an share, from which an alignment is extended. */
export interface Seed {
  queryOffset: number;
  quranOffset: number;
}

const SEED_COUNT_PER_WINDOW = 5;
const MAX_GRAM_OCCURRENCE_COUNT = 150;
/** Diagonals this close vote together, so that an inserted or lost letter does not split a vote. */
const DIAGONAL_BUCKET_WIDTH = 8;

/** Each gram in `window` votes for where the query lies in the Qur'an; rare grams weigh more. */
export function findSeeds(index: QuranIndex, skeleton: string, window: Span): Seed[] {
  const votesByBucket = new Map<number, Seed & { weight: number }>();
  for (let queryOffset = window.start; queryOffset + GRAM_LENGTH <= window.end; queryOffset += 1) {
    const gram = skeleton.slice(queryOffset, queryOffset + GRAM_LENGTH);
    const quranOffsets = index.offsetsByGram.get(gram) ?? [];
    if (quranOffsets.length > MAX_GRAM_OCCURRENCE_COUNT) continue;
    const weight = Math.log(index.imlai.text.length / quranOffsets.length);
    for (const quranOffset of quranOffsets) {
      const bucket = Math.floor((quranOffset - queryOffset) / DIAGONAL_BUCKET_WIDTH);
      const vote = votesByBucket.get(bucket);
      if (vote) vote.weight += weight;
      else votesByBucket.set(bucket, { queryOffset, quranOffset, weight });
    }
  }
  const votes = [...votesByBucket.values()];
  const maxWeight = votes.reduce((maximum, { weight }) => Math.max(maximum, weight), 0);
  return votes
    .filter(({ weight }) => weight >= maxWeight / 2)
    .sort((first, second) => second.weight - first.weight)
    .slice(0, SEED_COUNT_PER_WINDOW);
}
