import { useCallback, useEffect, useState } from 'react';
import type { RxDatabase } from 'rxdb/plugins/core';
import { getCollection } from '../database/collection-definition';
import type { ResetApp } from '../database/reset-context';
import { isCorruptionError } from '../database/sqlite-storage';
import type { Dependencies } from '../ports/dependencies';
import { settingCollection } from '../services/preferences/collections';
import { beginDeletion, completeDeletion } from './data-deletion';
import { replaceCorruptDatabase, type RecoveryChoice } from './database-recovery';
import { openDatabase } from './open-database';

interface OpeningState {
  status: 'opening';
  /** The previous session's database, which is closed once its screens have unmounted. */
  database?: RxDatabase;
  recoveryChoice?: RecoveryChoice;
}

type SessionState =
  | OpeningState
  | { status: 'open'; database: RxDatabase }
  | { status: 'failed'; database?: RxDatabase; failure: 'database' | 'reset' | 'corruption' };

interface DatabaseSession {
  state: SessionState;
  /** Without `recoveryChoice` it opens the same database again. */
  reopenDatabase: (recoveryChoice?: RecoveryChoice) => void;
  resetApp: ResetApp;
}

async function startSession(
  dependencies: Dependencies,
  state: OpeningState,
): Promise<SessionState> {
  try {
    await state.database?.close();
    await completeDeletion(dependencies);
  } catch (error) {
    console.warn(error);
    return { status: 'failed', failure: 'reset' };
  }
  try {
    if (state.recoveryChoice) await replaceCorruptDatabase(dependencies, state.recoveryChoice);
    const database = await openDatabase(dependencies);
    // SettingsProvider is above every error boundary, so its query must not be the first to fail.
    await getCollection(database, settingCollection).find().exec();
    return { status: 'open', database };
  } catch (error) {
    console.warn(error);
    return { status: 'failed', failure: isCorruptionError(error) ? 'corruption' : 'database' };
  }
}

/** Opens the database. A failure erases nothing; only `resetApp` does. */
export function useDatabaseSession(dependencies: Dependencies): DatabaseSession {
  const [state, setState] = useState<SessionState>({ status: 'opening' });
  const { database } = state;

  useEffect(() => {
    if (state.status === 'opening') void startSession(dependencies, state).then(setState);
  }, [dependencies, state]);

  useEffect(
    () =>
      dependencies.databaseStorage.subscribeToCorruption(() =>
        setState((current) =>
          current.status === 'open'
            ? { ...current, status: 'failed', failure: 'corruption' }
            : current,
        ),
      ),
    [dependencies],
  );

  const resetApp = useCallback(async () => {
    if (!database) return;
    await beginDeletion(dependencies, database);
    setState({ status: 'opening', database });
  }, [database, dependencies]);

  return {
    state,
    reopenDatabase: (recoveryChoice) => setState({ status: 'opening', database, recoveryChoice }),
    resetApp,
  };
}
