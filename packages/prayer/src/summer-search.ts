import { addDays, type CalendarDate } from './calendar-date';
import type { Coordinates } from './geodesy';
import { computeSunEvents, type SolarDay, type Twilight } from './sun-events';

export type Season = 'spring' | 'autumn';

const HALF_YEAR_DAYS = 182;

/** The nearest summer solstice of the day's hemisphere, to within a day. */
export function getSummerSolstice({ coordinates, date }: SolarDay): CalendarDate {
  if (coordinates.latitude >= 0) return { year: date.year, month: 6, day: 21 };
  return { year: date.month > 6 ? date.year : date.year - 1, month: 12, day: 21 };
}

function bisectHalfYear(predicate: (distance: number) => boolean): number {
  let minDistance = 0;
  let maxDistance = HALF_YEAR_DAYS;
  while (minDistance < maxDistance) {
    const distance = Math.floor((minDistance + maxDistance) / 2);
    if (predicate(distance)) maxDistance = distance;
    else minDistance = distance + 1;
  }
  return minDistance;
}

/** Every day of a timetable repeats the same searches. */
const searchResultsByLocation = new WeakMap<Coordinates, Record<string, number>>();

/**
 * Searches the half-year before or after the summer solstice for the day nearest to it that
 * satisfies `predicate`, which must hold on every day beyond that one. `predicateId` is a cache key.
 */
export function findDayNearestSolstice(
  day: SolarDay,
  season: Season,
  predicateId: string,
  predicate: (candidate: SolarDay) => boolean,
): SolarDay {
  const solstice = getSummerSolstice(day);
  const getCandidate = (distance: number): SolarDay => ({
    ...day,
    date: addDays(solstice, season === 'spring' ? -distance : distance),
  });

  const distances = searchResultsByLocation.get(day.coordinates) ?? {};
  searchResultsByLocation.set(day.coordinates, distances);
  const key = [predicateId, season, solstice.year, day.angles.dawn, day.angles.dusk].join();
  distances[key] ??= bisectHalfYear((distance) => predicate(getCandidate(distance)));
  return getCandidate(distances[key]);
}

/** The last day of spring, or the first of autumn, on which the sun reaches the twilight's angle. */
export function findBoundaryDay(day: SolarDay, season: Season, twilight: Twilight): SolarDay {
  return findDayNearestSolstice(day, season, `${twilight}Reached`, (candidate) =>
    Number.isFinite(computeSunEvents(candidate)[twilight]),
  );
}
