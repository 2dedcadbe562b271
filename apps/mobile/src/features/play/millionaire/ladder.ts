const LEVEL_POINTS = [
  500, 1_000, 2_000, 5_000, 10_000, 20_000, 50_000, 75_000, 150_000, 250_000, 500_000, 1_000_000,
];
const SAFE_LEVELS = [3, 6, 9];

export const LEVEL_COUNT = LEVEL_POINTS.length;
export const LEVELS = LEVEL_POINTS.map((_, index) => index + 1);

/** The points for passing `level`, which counts from 1. Level 0 has no points. */
export function getLevelPoints(level: number): number {
  return LEVEL_POINTS[level - 1] ?? 0;
}

export function isSafeLevel(level: number): boolean {
  return SAFE_LEVELS.includes(level);
}

export function listPassedSafeLevels(correctCount: number): number[] {
  return SAFE_LEVELS.filter((level) => level <= correctCount);
}

/** The points that remain when a wrong answer follows `correctCount` correct ones. */
export function getSafePoints(correctCount: number): number {
  return getLevelPoints(Math.max(0, ...listPassedSafeLevels(correctCount)));
}
