import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import type { RxDatabase } from 'rxdb/plugins/core';
import { BehaviorSubject, debounceTime, filter, firstValueFrom, merge, startWith } from 'rxjs';
import { getCollection } from '../database/collection-definition';
import { recordCollection } from '../database/records/collections';
import { remindersEnabledSetting } from '../features/worship/reminders';
import type { Dependencies } from '../ports/dependencies';
import { refreshSavedPosition } from '../services/location';
import { readSetting } from '../services/preferences';
import { settingCollection } from '../services/preferences/collections';
import {
  createReminderSession,
  runNotificationTask,
  type ReminderSession,
} from './notification-tasks';
import { REMINDER_SOURCES } from './reminder-sources';

/** Joins a series of changes, and keeps the first scheduling out of the first render. */
const DEBOUNCE_MS = 400;

function isReminderInput(recordKindName: string): boolean {
  return REMINDER_SOURCES.some(({ recordKinds = [] }) =>
    recordKinds.some(({ name }) => name === recordKindName),
  );
}

/** Returns the function that stops scheduling. */
function startScheduling(
  { database, scheduler }: ReminderSession,
  dependencies: Dependencies,
): () => void {
  /** Saving a new position changes a setting, which reschedules. */
  async function refreshReminderPosition(): Promise<void> {
    if (await readSetting(database, remindersEnabledSetting)) {
      await refreshSavedPosition(database, dependencies.location);
    }
  }

  function refreshReminders(): void {
    Promise.all([scheduler.recreateSchedule(), refreshReminderPosition()]).catch(console.warn);
  }

  const recordChanges = getCollection(database, recordCollection).$.pipe(
    filter(({ documentData }) => isReminderInput(documentData.kind)),
  );
  const changeSubscription = merge(getCollection(database, settingCollection).$, recordChanges)
    .pipe(startWith('launch'), debounceTime(DEBOUNCE_MS))
    .subscribe(() => void scheduler.updateSchedule().catch(console.warn));
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') refreshReminders();
  });
  const unsubscribeFromPermission =
    dependencies.notifications.subscribeToPermissionResults(refreshReminders);
  refreshReminderPosition().catch(console.warn);

  return () => {
    changeSubscription.unsubscribe();
    appStateSubscription.remove();
    unsubscribeFromPermission();
  };
}

/**
 * Keeps the pending notifications current and runs their tasks. A task waits while `database` is
 * undefined, because opening a second database would close the one that the app is opening.
 */
export function useReminderLifecycle(
  dependencies: Dependencies,
  database: RxDatabase | undefined,
): void {
  const [sessions] = useState(() => new BehaviorSubject<ReminderSession | undefined>(undefined));

  useEffect(
    () =>
      dependencies.notifications.addTaskHandler(async (task) =>
        runNotificationTask(task, await firstValueFrom(sessions.pipe(filter(Boolean)))),
      ),
    [dependencies, sessions],
  );

  useEffect(() => {
    if (!database) return;
    const session = createReminderSession(database, dependencies);
    sessions.next(session);
    const stopScheduling = startScheduling(session, dependencies);
    return () => {
      stopScheduling();
      sessions.next(undefined);
    };
  }, [database, dependencies, sessions]);
}
