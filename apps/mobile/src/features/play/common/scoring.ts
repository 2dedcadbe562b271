const MAX_SCORE = 1000;
/** Finishing a round always earns points and the first star. */
const MIN_SCORE = 100;
const STAR_THRESHOLDS = [MIN_SCORE, 550, 800];

export const MAX_STAR_COUNT = STAR_THRESHOLDS.length;

/** The score of a game that starts at `MAX_SCORE` and deducts points for mistakes and time. */
export function deductPenalty(penalty: number): number {
  return Math.max(MIN_SCORE, MAX_SCORE - penalty);
}

/** `score` is a result of `deductPenalty`. */
export function computeStarCount(score: number): number {
  return STAR_THRESHOLDS.filter((threshold) => score >= threshold).length;
}
