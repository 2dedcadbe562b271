import type { DailySetId } from '@companion/knowledge-base/supplications/supplication-schema';
import { HOUR_MS, MINUTE_MS } from '@companion/prayer/durations';
import type { SetProgress } from '../record-kinds';

/** Longer than a set's part of the day, and shorter than the wait for its next one. */
const PROGRESS_LIFETIMES_MS: Record<DailySetId, number> = {
  morning: 12 * HOUR_MS,
  evening: 12 * HOUR_MS,
  sleep: 12 * HOUR_MS,
  'after-prayer': 45 * MINUTE_MS,
};

export function isProgressExpired(setId: DailySetId, updatedAt: string, now: Date): boolean {
  return Math.abs(now.getTime() - Date.parse(updatedAt)) > PROGRESS_LIFETIMES_MS[setId];
}

export function isSetComplete({ entryIndex, entryCount }: SetProgress): boolean {
  return entryIndex >= entryCount;
}

export function moveToEntry(progress: SetProgress, entryIndex: number): SetProgress {
  return { ...progress, entryIndex, repeatCount: 0 };
}

/** Moves to the next entry once the current one has been said `targetCount` times. */
export function countRepeat(progress: SetProgress, targetCount: number): SetProgress {
  const repeatCount = progress.repeatCount + 1;
  if (repeatCount < targetCount) return { ...progress, repeatCount };
  return moveToEntry(progress, progress.entryIndex + 1);
}
