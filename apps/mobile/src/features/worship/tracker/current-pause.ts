import type { RxDatabase } from 'rxdb';
import { createRecordStore } from '../../../database/records';
import { trackerPauseKind } from './record-kinds';

interface PauseRecord {
  ref: string;
  value: { lastDate: string | null };
}

/**
 * `pauses` is oldest first. Only the last can be current: an earlier one without `lastDate` was
 * restored from a backup that was made while it lasted.
 */
export function findCurrentPause(pauses: PauseRecord[]): PauseRecord | undefined {
  const lastPause = pauses.at(-1);
  return lastPause?.value.lastDate === null ? lastPause : undefined;
}

export async function readIsPaused(database: RxDatabase): Promise<boolean> {
  const pauses = await createRecordStore(database, trackerPauseKind).listRecords();
  return findCurrentPause(pauses) !== undefined;
}
