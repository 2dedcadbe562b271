import { useCallback, useEffect, useState } from 'react';
import type { RxDatabase } from 'rxdb/plugins/core';
import type { DatabaseSeeder, ResetApp } from '../database/reset-context';
import type { Dependencies } from '../ports/dependencies';
import { openDatabase } from './open-database';

interface ResetRequest {
  openDatabase: RxDatabase;
  seedDatabase?: DatabaseSeeder;
}

type SessionState =
  | { status: 'opening' | 'failed'; resetRequest?: ResetRequest }
  | { status: 'open'; database: RxDatabase };

interface DatabaseSession {
  state: SessionState;
  retry: () => void;
  resetApp: ResetApp;
}

async function startSession(
  dependencies: Dependencies,
  resetRequest: ResetRequest | undefined,
): Promise<RxDatabase> {
  if (resetRequest) {
    await resetRequest.openDatabase.close();
    await dependencies.notifications.cancelAll();
    await dependencies.fileStore.deleteAll();
    await dependencies.photos.deleteTemporaryFiles();
    await dependencies.databaseStorage.eraseAll();
  }
  const database = await openDatabase(dependencies);
  if (resetRequest) {
    // The seed can hold a purchase that only the old install ID may redeem, so it is saved first.
    await resetRequest.seedDatabase?.(database);
    dependencies.installIdentity.resetInstallId();
  }
  return database;
}

/** Opens the database. A failure to open erases nothing; only `resetApp` does. */
export function useDatabaseSession(dependencies: Dependencies): DatabaseSession {
  const [state, setState] = useState<SessionState>({ status: 'opening' });

  useEffect(() => {
    if (state.status !== 'opening') return;
    startSession(dependencies, state.resetRequest).then(
      (database) => setState({ status: 'open', database }),
      (error: unknown) => {
        console.warn(error);
        setState({ ...state, status: 'failed' });
      },
    );
  }, [dependencies, state]);

  const retry = useCallback(() => {
    setState((current) =>
      current.status === 'failed' ? { ...current, status: 'opening' } : current,
    );
  }, []);

  const resetApp = useCallback<ResetApp>((seedDatabase) => {
    setState((current) =>
      current.status === 'open'
        ? { status: 'opening', resetRequest: { openDatabase: current.database, seedDatabase } }
        : current,
    );
  }, []);

  return { state, retry, resetApp };
}
