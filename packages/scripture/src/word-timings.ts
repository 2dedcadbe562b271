export const RECITER_IDS = ['alafasy', 'husary'] as const;
export type ReciterId = (typeof RECITER_IDS)[number];

/** Ordered by time. `wordIndex` counts `splitVerseWords`. Empty for a verse without usable timings. */
export type VerseTimings = [wordIndex: number, startMs: number][];

/** Returns undefined before the first word. */
export function findRecitedWordIndex(
  timings: VerseTimings,
  positionMs: number,
): number | undefined {
  return timings.filter(([, startMs]) => startMs <= positionMs).at(-1)?.[0];
}
