import { gregorianToHijri } from '@tabby_ai/hijri-converter';
import { addDays, type CalendarDate } from './calendar-date';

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
