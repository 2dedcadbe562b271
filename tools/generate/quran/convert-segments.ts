import type { VerseTimings } from '@companion/scripture/word-timings';

type Segment = [firstWordIndex: number, endWordIndex: number, startMs: number, endMs: number];

/**
 * Returns no timings unless `segments` end at `wordCount`: the aligner then split the verse
 * differently, and its indexes would mark wrong words. Words of one segment share its duration.
 */
export function convertSegments(segments: Segment[], wordCount: number): VerseTimings {
  if (Math.max(...segments.map(([, endWordIndex]) => endWordIndex)) !== wordCount) return [];
  return segments
    .filter(([, , startMs, endMs]) => endMs > startMs)
    .flatMap(([firstWordIndex, endWordIndex, startMs, endMs]): VerseTimings => {
      const length = endWordIndex - firstWordIndex;
      return Array.from({ length }, (_, offset) => [
        firstWordIndex + offset,
        Math.round(startMs + (offset * (endMs - startMs)) / length),
      ]);
    })
    .sort(([, firstStartMs], [, secondStartMs]) => firstStartMs - secondStartMs);
}
