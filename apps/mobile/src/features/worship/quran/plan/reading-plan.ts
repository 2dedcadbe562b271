import {
  addDays,
  countDaysBetween,
  formatIsoDate,
  listDates,
  parseIsoDate,
  type CalendarDate,
} from '@companion/prayer/calendar-date';
import { computeHijriDate } from '@companion/prayer/hijri-date';
import { getPageNumber, type Pagination } from '@companion/scripture/quran-structure';
import { SURAHS } from '@companion/scripture/surahs';
import { getVerseId, VERSE_COUNT } from '@companion/scripture/verse-ids';
import { z } from 'zod';

const SHAWWAL = 10;
const MAX_HIJRI_YEAR_DAYS = 356;

/** VERSE_COUNT + 1 is the position after the last verse. */
const positionSchema = z
  .int()
  .min(1)
  .max(VERSE_COUNT + 1);

export const readingPlanSchema = z.object({
  endDate: z.iso.date(),
  /** The first unread verse. */
  verseId: positionSchema,
  /** The position before the reading of `date`, which keeps that day's pages the same all day. */
  dayStart: z.object({ date: z.iso.date(), verseId: positionSchema }).optional(),
  /** In local time. Absent when the reminder is off. */
  reminderHour: z.int().min(0).max(23).optional(),
});
export type ReadingPlan = z.infer<typeof readingPlanSchema>;

export interface DailyPortion {
  firstPage: number;
  lastPage: number;
  pageCount: number;
  readPageCount: number;
  isRead: boolean;
  /** True after the plan's end date. */
  isOverdue: boolean;
}

/** After the end date a plan goes on at one juz a day. */
const OVERDUE_PAGE_COUNT = 20;

export function isPlanFinished({ verseId }: ReadingPlan): boolean {
  return verseId > VERSE_COUNT;
}

export function countPagesBefore(pagination: Pagination, verseId: number): number {
  return verseId > VERSE_COUNT
    ? pagination.pageStarts.length
    : getPageNumber(pagination, verseId) - 1;
}

function getDayStartVerseId({ dayStart, verseId }: ReadingPlan, date: CalendarDate): number {
  return dayStart?.date === formatIsoDate(date) ? dayStart.verseId : verseId;
}

/** Spreads the unread pages over the remaining days, so a missed day lengthens all that follow. */
export function computeDailyPortion(
  plan: ReadingPlan,
  pagination: Pagination,
  date: CalendarDate,
): DailyPortion {
  const earlierPageCount = countPagesBefore(pagination, getDayStartVerseId(plan, date));
  const unreadPageCount = pagination.pageStarts.length - earlierPageCount;
  const dayCount = countDaysBetween(date, parseIsoDate(plan.endDate)) + 1;
  const isOverdue = dayCount < 1;
  const pageCount = isOverdue
    ? Math.min(unreadPageCount, OVERDUE_PAGE_COUNT)
    : Math.ceil(unreadPageCount / dayCount);
  const advancedPageCount = countPagesBefore(pagination, plan.verseId) - earlierPageCount;
  return {
    firstPage: earlierPageCount + 1,
    lastPage: earlierPageCount + pageCount,
    pageCount,
    readPageCount: Math.min(pageCount, Math.max(0, advancedPageCount)),
    isRead: advancedPageCount >= pageCount,
    isOverdue,
  };
}

export function movePlan(plan: ReadingPlan, verseId: number, date: CalendarDate): ReadingPlan {
  return {
    ...plan,
    verseId,
    dayStart: { date: formatIsoDate(date), verseId: getDayStartVerseId(plan, date) },
  };
}

/** The numbers of the surahs whose last verse is in [`fromVerseId`, `toVerseId`). */
export function listFinishedSurahs(fromVerseId: number, toVerseId: number): number[] {
  return SURAHS.flatMap(({ number, verseCount }) => {
    const lastVerseId = getVerseId({ surahNumber: number, verseNumber: verseCount });
    return lastVerseId >= fromVerseId && lastVerseId < toVerseId ? number : [];
  });
}

/** The last day of the current or next Ramadan; undefined outside the Hijri calendar's years. */
export function findRamadanEnd(
  today: CalendarDate,
  hijriAdjustmentDays: number,
): CalendarDate | undefined {
  return listDates(today, MAX_HIJRI_YEAR_DAYS).find((date) => {
    const nextDay = computeHijriDate(addDays(date, 1), hijriAdjustmentDays);
    return nextDay?.month === SHAWWAL && nextDay.day === 1;
  });
}
