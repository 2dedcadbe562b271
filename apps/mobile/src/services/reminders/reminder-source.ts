import type { ReminderTiming } from '@companion/prayer/select-reminders';
import type { Href } from 'expo-router';
import type { i18n } from 'i18next';
import type { RxDatabase } from 'rxdb/plugins/core';
import type { NotificationSound } from '../../ports/notifications';

export interface Reminder extends ReminderTiming {
  /** Unique among all sources and stable between calls, such as `readingPlan.2027-01-08`. */
  id: string;
  title: string;
  body: string;
  sound: NotificationSound;
  /** Opened by a tap on the notification. */
  route: Extract<Href, string>;
  /** Adds the button that marks a prayer as prayed. */
  hasPrayedAction?: boolean;
}

export interface ReminderContext {
  database: RxDatabase;
  /** In the user's language. */
  i18n: i18n;
  now: Date;
  /** For how many days, from today, a source lists its recurring reminders. */
  dayCount: number;
}

/** A feature's reminders. It also runs in the background, with no component mounted. */
export interface ReminderSource {
  /** A change to a record of these kinds reschedules, as does a change to any setting. */
  recordKinds?: { name: string }[];
  /** The result may be in any order and may include past reminders. */
  listReminders(context: ReminderContext): Promise<Reminder[]>;
}
