import type { Language } from '@companion/contracts/language';
import { toUtcMidnight, type CalendarDate } from '@companion/prayer/calendar-date';
import { getDateTimeFormat } from '@companion/prayer/date-time-format';
import type { ScheduleEntry } from '@companion/prayer/prayer-schedule';

const LEFT_TO_RIGHT_ISOLATE = '\u2066';
const POP_DIRECTIONAL_ISOLATE = '\u2069';

/** An undefined `timeZone` selects the device's. */
export function formatTime(time: Date, language: string, timeZone: string | undefined): string {
  const text = getDateTimeFormat(language, { hour: 'numeric', minute: '2-digit', timeZone }).format(
    time,
  );
  // Without the isolate, a right-to-left paragraph displays "6:24 AM" as "AM 6:24".
  return language === 'ur' ? `${LEFT_TO_RIGHT_ISOLATE}${text}${POP_DIRECTIONAL_ISOLATE}` : text;
}

/** Omits "AM" and "PM", which the prayer's name implies, and marks an estimate with an asterisk. */
export function formatTableTime(
  { time, estimationRule }: ScheduleEntry,
  language: Language,
  timeZone: string | undefined,
): string {
  if (!time) return '–';
  const digits = formatTime(time, language, timeZone).replace(/^\P{Nd}+|\P{Nd}+$/gu, '');
  return estimationRule ? `${digits}*` : digits;
}

const DATE_STYLES = {
  full: { weekday: 'long', day: 'numeric', month: 'long' },
  dayAndMonth: { day: 'numeric', month: 'short' },
  monthAndYear: { month: 'long', year: 'numeric' },
  weekday: { weekday: 'short' },
} as const;

export function formatCalendarDate(
  date: CalendarDate,
  language: Language,
  style: keyof typeof DATE_STYLES,
): string {
  return getDateTimeFormat(language, { ...DATE_STYLES[style], timeZone: 'UTC' }).format(
    toUtcMidnight(date),
  );
}

/** Joins the labels of the first and last date, as in "Rajab – Sha’ban", or gives one when they agree. */
export function formatDateRange(
  dates: CalendarDate[],
  formatDate: (date: CalendarDate) => string,
): string {
  const boundaryDates = [...dates.slice(0, 1), ...dates.slice(-1)];
  return [...new Set(boundaryDates.map(formatDate))].join(' – ');
}
