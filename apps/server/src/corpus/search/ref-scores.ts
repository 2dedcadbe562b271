// The numeric constants are heuristics with no recorded derivation. To measure a change, run
// `npm run evaluate -- retrieval`.

/** Relevance by source ref. The best result of a text search scores 1. */
export type RefScores = Map<string, number>;

/** Each ref of a curated list scores this share of the one before it. */
const LIST_DECAY = 0.88;

export function scoreRefList(refs: string[], firstScore: number): RefScores {
  return new Map([...new Set(refs)].map((ref, index) => [ref, firstScore * LIST_DECAY ** index]));
}

/** Scales BM25 scores so that the best one is 1. */
export function normalizeScores(rows: { ref: string; score: number }[]): RefScores {
  const bestScore = Math.max(...rows.map(({ score }) => score));
  return new Map(rows.map(({ ref, score }) => [ref, score / bestScore]));
}

/** Sums the scores of each ref, and returns the entries with the best first. */
export function sumScores(scoreMaps: RefScores[]): [ref: string, score: number][] {
  const sums: RefScores = new Map();
  for (const [ref, score] of scoreMaps.flatMap((scores) => [...scores])) {
    sums.set(ref, (sums.get(ref) ?? 0) + score);
  }
  return [...sums].sort(([, leftScore], [, rightScore]) => rightScore - leftScore);
}
