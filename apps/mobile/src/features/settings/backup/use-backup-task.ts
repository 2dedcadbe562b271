import { useRef, useState } from 'react';
import { useDatabase } from '../../../database/database-context';
import { useDependencies } from '../../../ports/dependencies';
import { BackupError, type BackupErrorCode } from './archive/backup-error';
import type { BackupContext } from './backup-context';
import { listRecordKinds } from './list-record-kinds';

/** The smallest change of progress that is rendered. */
const PROGRESS_STEP = 0.02;

type BackupTaskState<Result> =
  | { status: 'idle' }
  | { status: 'running'; fraction: number }
  | { status: 'done'; result: Result }
  | { status: 'failed'; code: BackupErrorCode | 'storage' };

export interface BackupTask<Result> {
  state: BackupTaskState<Result>;
  startTask: () => void;
}

/** Runs one export or import at a time, and keeps the screen on meanwhile. */
export function useBackupTask<Result>(
  task: (context: BackupContext) => Promise<Result>,
): BackupTask<Result> {
  const database = useDatabase();
  const { cryptography, fileStore, keepAwake } = useDependencies();
  const [state, setState] = useState<BackupTaskState<Result>>({ status: 'idle' });
  const isRunningRef = useRef(false);

  async function runTask(): Promise<void> {
    let renderedFraction = 0;

    async function reportProgress(fraction: number): Promise<void> {
      if (fraction - renderedFraction < PROGRESS_STEP) return;
      renderedFraction = fraction;
      setState({ status: 'running', fraction });
      // File access is synchronous, so React renders only when the task yields to the event loop.
      await new Promise((resolve) => setTimeout(resolve));
    }

    isRunningRef.current = true;
    const releaseLock = keepAwake.acquireLock();
    setState({ status: 'running', fraction: 0 });
    try {
      const recordKinds = listRecordKinds();
      const result = await task({ database, cryptography, fileStore, recordKinds, reportProgress });
      setState({ status: 'done', result });
    } catch (error) {
      console.warn(error);
      setState({ status: 'failed', code: error instanceof BackupError ? error.code : 'storage' });
    } finally {
      releaseLock();
      isRunningRef.current = false;
    }
  }

  function startTask(): void {
    if (!isRunningRef.current) void runTask();
  }

  return { state, startTask };
}
