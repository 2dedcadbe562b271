import { parseReminderId } from '@companion/prayer/prayer-reminders';
import type { RxDatabase } from 'rxdb/plugins/core';
import { savePrayerMark } from '../features/worship/tracker';
import type { Dependencies } from '../ports/dependencies';
import type { NotificationTask } from '../ports/notifications';
import { createReminderScheduler, type ReminderScheduler } from '../services/reminders';
import { openDatabase } from './open-database';
import { REMINDER_SOURCES } from './reminder-sources';

export interface ReminderSession {
  database: RxDatabase;
  scheduler: ReminderScheduler;
}

export function createReminderSession(
  database: RxDatabase,
  dependencies: Dependencies,
): ReminderSession {
  return { database, scheduler: createReminderScheduler(database, dependencies, REMINDER_SOURCES) };
}

export async function runNotificationTask(
  task: NotificationTask,
  { database, scheduler }: ReminderSession,
): Promise<void> {
  const prayer = task.type === 'prayed' && parseReminderId(task.notificationId);
  if (prayer) await savePrayerMark(database, prayer, true);
  await scheduler.recreateSchedule();
}

/** Runs tasks while no `App` is mounted. A mounted `App` adds its own handler, which replaces this one. */
export function handleTasksInBackground(dependencies: Dependencies): void {
  let sessionPromise: Promise<ReminderSession> | undefined;

  async function openSession(): Promise<ReminderSession> {
    const database = await openDatabase(dependencies);
    // An `App` that starts later closes this database when it opens its own.
    database.onClose.push(() => {
      sessionPromise = undefined;
    });
    return createReminderSession(database, dependencies);
  }

  dependencies.notifications.addTaskHandler(async (task) => {
    sessionPromise ??= openSession().catch((error: unknown) => {
      sessionPromise = undefined;
      throw error;
    });
    await runNotificationTask(task, await sessionPromise);
  });
}
