import { getDateTimeFormat } from './date-time-format';
import { DAY_MS } from './durations';

/** A day without a time zone. `month` is 1-12. */
export interface CalendarDate {
  year: number;
  month: number;
  day: number;
}

/** The date at `instant` in `timeZone`, or in the device's time zone when that is undefined. */
export function getCalendarDate(instant: Date, timeZone?: string): CalendarDate {
  if (!timeZone) {
    return { year: instant.getFullYear(), month: instant.getMonth() + 1, day: instant.getDate() };
  }
  const dateFormat = getDateTimeFormat('en-US', {
    timeZone,
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
  });
  const [month, day, year] = dateFormat.format(instant).split('/');
  return { year: Number(year), month: Number(month), day: Number(day) };
}

export function toUtcMidnight({ year, month, day }: CalendarDate): Date {
  return new Date(Date.UTC(year, month - 1, day));
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  const result = toUtcMidnight({ ...date, day: date.day + dayCount });
  return {
    year: result.getUTCFullYear(),
    month: result.getUTCMonth() + 1,
    day: result.getUTCDate(),
  };
}

export function countDaysBetween(start: CalendarDate, end: CalendarDate): number {
  return (toUtcMidnight(end).getTime() - toUtcMidnight(start).getTime()) / DAY_MS;
}

export function listDates(start: CalendarDate, dayCount: number): CalendarDate[] {
  return Array.from({ length: dayCount }, (_, index) => addDays(start, index));
}

export function isSameDate(left: CalendarDate, right: CalendarDate): boolean {
  return countDaysBetween(left, right) === 0;
}

export const WEEKDAYS = { monday: 1, thursday: 4, friday: 5 } as const;

/** From 0 for Sunday to 6 for Saturday. */
export function getWeekday(date: CalendarDate): number {
  return toUtcMidnight(date).getUTCDay();
}

/** The days of the Gregorian month that is `monthOffset` months after the month of `date`. */
export function listMonthDates(date: CalendarDate, monthOffset: number): CalendarDate[] {
  const start = { year: date.year, month: date.month + monthOffset, day: 1 };
  return listDates(start, countDaysBetween(start, { ...start, month: start.month + 1 }));
}

/** Returns `YYYY-MM-DD`. */
export function formatIsoDate(date: CalendarDate): string {
  return toUtcMidnight(date).toISOString().slice(0, 10);
}

export function parseIsoDate(isoDate: string): CalendarDate {
  const [year, month, day] = isoDate.split('-');
  return { year: Number(year), month: Number(month), day: Number(day) };
}

/** From the Monday on or before `date`. */
export function listWeekDates(date: CalendarDate): CalendarDate[] {
  const daysSinceMonday = (getWeekday(date) + 7 - WEEKDAYS.monday) % 7;
  return listDates(addDays(date, -daysSinceMonday), 7);
}

/** The whole weeks that include the consecutive `dates`. */
export function listWeeks(dates: CalendarDate[]): CalendarDate[][] {
  return dates
    .filter((date, index) => index === 0 || getWeekday(date) === WEEKDAYS.monday)
    .map(listWeekDates);
}
