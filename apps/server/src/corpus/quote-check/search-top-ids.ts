import type { Database } from '../../database/database';
import { searchIndexes, type IndexName } from '../postings';

/** Returns at most `limit` document IDs, best first, even when more documents tie. */
export async function searchTopIds(
  database: Database,
  indexName: IndexName,
  terms: string[],
  limit: number,
): Promise<number[]> {
  const termWeights = new Map(terms.map((term) => [term, 1]));
  const scoresById = await searchIndexes(database, [{ indexName, termWeights, weight: 1 }], limit);
  return [...scoresById]
    .sort(([, firstScore], [, secondScore]) => secondScore - firstScore)
    .slice(0, limit)
    .map(([id]) => id);
}
