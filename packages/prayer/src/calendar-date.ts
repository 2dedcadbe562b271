/** A day without a time zone. `month` is 1-12. */
export interface CalendarDate {
  year: number;
  month: number;
  day: number;
}

const DAY_MS = 86_400_000;

/** The date at `instant` in `timeZone`, or in the device's time zone when that is undefined. */
export function getCalendarDate(instant: Date, timeZone?: string): CalendarDate {
  if (!timeZone) {
    return { year: instant.getFullYear(), month: instant.getMonth() + 1, day: instant.getDate() };
  }
  const [month, day, year] = instant
    .toLocaleDateString('en-US', { timeZone, year: 'numeric', month: 'numeric', day: 'numeric' })
    .split('/');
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
