import { addDays, parseIsoDate } from '@companion/prayer/calendar-date';
import { getPageStart, getPagination } from '@companion/scripture/quran-structure';
import {
  computeDailyPortion,
  findRamadanEnd,
  isPlanFinished,
  listFinishedSurahs,
  movePlan,
} from './reading-plan';

const PAGINATION = getPagination('madani');
const FIRST_DAY = parseIsoDate('2027-02-01');
const PLAN = { verseId: 1, endDate: '2027-03-02' };

const getPortion = (plan, dayIndex) =>
  computeDailyPortion(plan, PAGINATION, addDays(FIRST_DAY, dayIndex));
const turnToPage = (plan, pageNumber, dayIndex) =>
  movePlan(plan, getPageStart(PAGINATION, pageNumber), addDays(FIRST_DAY, dayIndex));

describe('computeDailyPortion', () => {
  it('divides 604 pages among 30 days', () => {
    expect(getPortion(PLAN, 0)).toMatchObject({ firstPage: 1, lastPage: 21 });
  });

  it('keeps the day’s pages while they are read', () => {
    const plan = turnToPage(turnToPage(PLAN, 5, 0), 11, 0);

    expect(getPortion(plan, 0)).toMatchObject({ firstPage: 1, lastPage: 21, readPageCount: 10 });
  });

  it('starts the next day where the reading stopped', () => {
    expect(getPortion(turnToPage(PLAN, 11, 0), 1)).toMatchObject({
      firstPage: 11,
      readPageCount: 0,
    });
  });

  it('spreads missed days over the remaining ones', () => {
    expect(getPortion(PLAN, 10).pageCount).toBe(31);
  });

  it('asks for one juz a day after the end date', () => {
    expect(getPortion(PLAN, 30)).toMatchObject({ pageCount: 20, isOverdue: true });
  });

  it('finishes on the end date when every portion is read', () => {
    let plan = PLAN;
    let dayCount = 0;

    for (; !isPlanFinished(plan); dayCount++)
      plan = turnToPage(plan, getPortion(plan, dayCount).lastPage + 1, dayCount);

    expect(dayCount).toBe(30);
  });
});

it.each([
  [1, 7, []],
  [1, 8, [1]],
  [8, 1, []],
  [6222, 6237, [112, 113, 114]],
])('lists the surahs finished from verse ID %i to %i', (fromVerseId, toVerseId, expected) => {
  expect(listFinishedSurahs(fromVerseId, toVerseId)).toEqual(expected);
});

it.each([
  ['2027-01-08', 0, '2027-03-08'],
  ['2027-03-08', 0, '2027-03-08'],
  ['2027-03-09', 0, '2028-02-25'],
  ['2027-01-08', -1, '2027-03-09'],
])(
  'on %s with an adjustment of %i finds the end of Ramadan on %s',
  (today, adjustmentDays, expected) => {
    expect(findRamadanEnd(parseIsoDate(today), adjustmentDays)).toEqual(parseIsoDate(expected));
  },
);
