import { gregorianToHijri } from '@tabby_ai/hijri-converter';
import { addDays, listDates, type CalendarDate } from './calendar-date';

export const RAMADAN = 9;
export const MAX_HIJRI_ADJUSTMENT_DAYS = 2;

export type HijriMonth = 1 | 2 | 3 | 4 | 5 | 6 | 7 | 8 | 9 | 10 | 11 | 12;

export interface HijriDate extends CalendarDate {
  month: HijriMonth;
}

/** The whole Gregorian years that the library's Umm al-Qura table covers. */
const SUPPORTED_YEARS = { first: 1925, last: 2076 };

/** The Umm al-Qura date of the daytime of `date`, or undefined outside the supported years. */
export function computeHijriDate(
  date: CalendarDate,
  adjustmentDays: number,
): HijriDate | undefined {
  const adjustedDate = addDays(date, adjustmentDays);
  if (adjustedDate.year < SUPPORTED_YEARS.first || adjustedDate.year > SUPPORTED_YEARS.last)
    return undefined;
  return gregorianToHijri(adjustedDate) as HijriDate;
}

export function isRamadan(date: CalendarDate, adjustmentDays: number): boolean {
  return computeHijriDate(date, adjustmentDays)?.month === RAMADAN;
}

/** The Gregorian dates of the Hijri month that includes `date`. Empty outside the supported years. */
export function listHijriMonthDates(date: CalendarDate, adjustmentDays: number): CalendarDate[] {
  const hijriDate = computeHijriDate(date, adjustmentDays);
  if (!hijriDate) return [];
  return listDates(addDays(date, 1 - hijriDate.day), 30).filter(
    (monthDate) => computeHijriDate(monthDate, adjustmentDays)?.month === hijriDate.month,
  );
}

const LUNAR_YEAR_DAYS = 354;
const MIDDLE_OF_MONTH = 15;

/** The same Hijri day and month one year after `date`. The 30th of a shorter month is its 29th. */
export function addHijriYear(date: CalendarDate): CalendarDate {
  const day = computeHijriDate(date, 0)?.day ?? MIDDLE_OF_MONTH;
  const monthDates = listHijriMonthDates(addDays(date, LUNAR_YEAR_DAYS + MIDDLE_OF_MONTH - day), 0);
  return monthDates.slice(0, day).at(-1) ?? addDays(date, LUNAR_YEAR_DAYS);
}
