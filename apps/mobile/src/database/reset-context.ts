import { createContext, use } from 'react';

/**
 * Unmounts the app, which aborts its requests, erases every collection, file and the install ID,
 * and starts again. Once it has resolved, an interrupted deletion resumes at the next launch.
 */
export type ResetApp = () => Promise<void>;

export const ResetContext = createContext<ResetApp | undefined>(undefined);

export function useResetApp(): ResetApp {
  const resetApp = use(ResetContext);
  if (!resetApp) throw new Error('useResetApp requires a ResetContext provider');
  return resetApp;
}
