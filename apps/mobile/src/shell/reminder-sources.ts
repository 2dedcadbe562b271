import { readingPlanReminderSource } from '../features/worship/quran';
import { prayerReminderSource } from '../features/worship/reminders';
import { zakatReminderSource } from '../features/worship/zakat';
import type { ReminderSource } from '../services/reminders';

export const REMINDER_SOURCES: ReminderSource[] = [
  prayerReminderSource,
  readingPlanReminderSource,
  zakatReminderSource,
];
