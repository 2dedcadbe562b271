import type { ReminderSource } from '../services/reminders';

export const REMINDER_SOURCES: ReminderSource[] = [];
