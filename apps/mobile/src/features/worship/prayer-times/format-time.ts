import type { Language } from '@companion/contracts/language';
import { toUtcMidnight, type CalendarDate } from '@companion/prayer/calendar-date';

/** An undefined `timeZone` selects the device's. */
export function formatTime(time: Date, language: Language, timeZone: string | undefined): string {
  return time.toLocaleTimeString(language, { hour: 'numeric', minute: '2-digit', timeZone });
}

/** Omits "AM" and "PM", for places where the prayer's name implies them. */
export function formatShortTime(
  time: Date,
  language: Language,
  timeZone: string | undefined,
): string {
  return formatTime(time, language, timeZone).replace(/^\P{Nd}+|\P{Nd}+$/gu, '');
}

export function formatCalendarDate(date: CalendarDate, language: Language): string {
  return toUtcMidnight(date).toLocaleDateString(language, {
    weekday: 'long',
    day: 'numeric',
    month: 'long',
    timeZone: 'UTC',
  });
}
