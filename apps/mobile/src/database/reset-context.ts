import { createContext, use } from 'react';
import type { RxDatabase } from 'rxdb/plugins/core';

export type DatabaseSeeder = (database: RxDatabase) => Promise<void>;

/**
 * Unmounts the app, which aborts its requests, erases every collection, file and the install ID,
 * and starts again. `seedDatabase` runs on the empty database before anything else reads it.
 */
export type ResetApp = (seedDatabase?: DatabaseSeeder) => void;

export const ResetContext = createContext<ResetApp | undefined>(undefined);

export function useResetApp(): ResetApp {
  const resetApp = use(ResetContext);
  if (!resetApp) throw new Error('useResetApp requires a ResetContext provider');
  return resetApp;
}
