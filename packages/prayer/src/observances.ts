import { WEEKDAYS } from './calendar-date';
import { RAMADAN, type HijriDate, type HijriMonth } from './hijri-date';

/** `fasting` is about voluntary fasts. */
export const OCCASIONS = [
  { id: 'newYear', month: 1, firstDay: 1, lastDay: 1, fasting: 'usual' },
  { id: 'tasua', month: 1, firstDay: 9, lastDay: 9, fasting: 'recommended' },
  { id: 'ashura', month: 1, firstDay: 10, lastDay: 10, fasting: 'recommended' },
  { id: 'mawlid', month: 3, firstDay: 12, lastDay: 12, fasting: 'usual' },
  { id: 'isra', month: 7, firstDay: 27, lastDay: 27, fasting: 'usual' },
  { id: 'midShaban', month: 8, firstDay: 15, lastDay: 15, fasting: 'usual' },
  { id: 'ramadan', month: 9, firstDay: 1, lastDay: 1, fasting: 'usual' },
  { id: 'lastTenNights', month: 9, firstDay: 21, lastDay: 30, fasting: 'usual' },
  { id: 'eidAlFitr', month: 10, firstDay: 1, lastDay: 1, fasting: 'forbidden' },
  { id: 'dhulHijja', month: 12, firstDay: 1, lastDay: 8, fasting: 'recommended' },
  { id: 'arafah', month: 12, firstDay: 9, lastDay: 9, fasting: 'recommended' },
  { id: 'eidAlAdha', month: 12, firstDay: 10, lastDay: 10, fasting: 'forbidden' },
  { id: 'tashriq', month: 12, firstDay: 11, lastDay: 13, fasting: 'forbidden' },
] as const;
export type Occasion = (typeof OCCASIONS)[number];

export type RecurringFast = 'sixOfShawwal' | 'whiteDays' | 'mondayAndThursday';

const SHABAN = 8;
const SHAWWAL = 10;
const WHITE_DAYS = [13, 14, 15];
/** Ramadan is not to be anticipated by fasting a day or two before it. */
const FIRST_ANTICIPATING_DAY = 28;

export function findOccasion({ month, day }: HijriDate): Occasion | undefined {
  return OCCASIONS.find(
    (occasion) => occasion.month === month && day >= occasion.firstDay && day <= occasion.lastDay,
  );
}

/** `weekday` is from 0 for Sunday. The six days of Shawwal have no fixed dates, so they are not included. */
export function isFastRecommended(date: HijriDate, weekday: number): boolean {
  const fasting = findOccasion(date)?.fasting ?? 'usual';
  if (fasting !== 'usual') return fasting === 'recommended';
  if (date.month === RAMADAN || (date.month === SHABAN && date.day >= FIRST_ANTICIPATING_DAY))
    return false;
  return (
    WHITE_DAYS.includes(date.day) || weekday === WEEKDAYS.monday || weekday === WEEKDAYS.thursday
  );
}

export function listRecurringFasts(month: HijriMonth): RecurringFast[] {
  if (month === RAMADAN) return [];
  const monthlyFasts: RecurringFast[] = ['whiteDays', 'mondayAndThursday'];
  return month === SHAWWAL ? ['sixOfShawwal', ...monthlyFasts] : monthlyFasts;
}
