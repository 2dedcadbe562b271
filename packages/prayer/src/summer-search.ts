import { addDays, type CalendarDate } from './calendar-date';
import { computeSunEvents, type SolarDay, type Twilight } from './sun-events';

export type Season = 'spring' | 'autumn';

const HALF_YEAR_DAYS = 182;

/** The nearest summer solstice of the day's hemisphere, to within a day. */
export function getSummerSolstice({ coordinates, date }: SolarDay): CalendarDate {
  if (coordinates.latitude >= 0) return { year: date.year, month: 6, day: 21 };
  return { year: date.month > 6 ? date.year : date.year - 1, month: 12, day: 21 };
}

/**
 * Bisects the half-year before or after the summer solstice for the day nearest to it that
 * satisfies `predicate`. The predicate must hold on every day beyond that one.
 */
export function findDayNearestSolstice(
  day: SolarDay,
  season: Season,
  predicate: (candidate: SolarDay) => boolean,
): SolarDay {
  const solstice = getSummerSolstice(day);
  const getCandidate = (distance: number): SolarDay => ({
    ...day,
    date: addDays(solstice, season === 'spring' ? -distance : distance),
  });

  let minDistance = 0;
  let maxDistance = HALF_YEAR_DAYS;
  while (minDistance < maxDistance) {
    const distance = Math.floor((minDistance + maxDistance) / 2);
    if (predicate(getCandidate(distance))) maxDistance = distance;
    else minDistance = distance + 1;
  }
  return getCandidate(minDistance);
}

/** The last day of spring, or the first of autumn, on which the sun reaches the twilight's angle. */
export function findBoundaryDay(day: SolarDay, season: Season, twilight: Twilight): SolarDay {
  return findDayNearestSolstice(day, season, (candidate) =>
    Number.isFinite(computeSunEvents(candidate)[twilight]),
  );
}
