import { countDaysBetween, toUtcMidnight } from './calendar-date';
import { MINUTE_MS } from './durations';
import { findBoundaryDay, findDayNearestSolstice, getSummerSolstice } from './summer-search';
import {
  computeNightMs,
  computeSunEvents,
  computeTwilightMs,
  computeTwilightTimestamp,
  limitTwilight,
  type SolarDay,
  type SunEvents,
  type Twilight,
} from './sun-events';

/** Diyanet's night starts this long after sunset and ends this long before sunrise. */
const SAFETY_MARGIN_MS = 7 * MINUTE_MS;
const TRANSITION_MS = 20 * MINUTE_MS;

function computeReducedNightMs(events: SunEvents): number {
  return computeNightMs(events) - 2 * SAFETY_MARGIN_MS;
}

/** A third of the time from Maghrib to dawn, as a share of the night. */
function computeIshaShare(events: SunEvents): number {
  const maghribToDawnMs =
    computeNightMs(events) - SAFETY_MARGIN_MS - computeTwilightMs(events, 'dawn');
  return maghribToDawnMs / 3 / computeReducedNightMs(events);
}

function estimateByShare(day: SolarDay, twilight: Twilight, ishaShare: number): number {
  const events = computeSunEvents(day);
  const share = (ishaShare * day.angles[twilight]) / day.angles.dusk;
  return computeTwilightTimestamp(
    events,
    twilight,
    SAFETY_MARGIN_MS + share * computeReducedNightMs(events),
  );
}

/** Subtracting this from timestamps makes those of different days comparable. */
function getDayStart({ date }: SolarDay): number {
  return toUtcMidnight(date).getTime();
}

/**
 * Diyanet's rule for Europe, reconstructed from its timetable. On nights with no true dawn, Isha
 * and Fajr keep the share of the night that `computeIshaShare` gives for the last night with one.
 * Before and after those nights, the clock time moves linearly through TRANSITION_MS.
 */
export function applyDiyanetRule(day: SolarDay, events: SunEvents, twilight: Twilight): number {
  const solstice = getSummerSolstice(day);
  const getDistance = ({ date }: SolarDay): number => Math.abs(countDaysBetween(solstice, date));

  const lastDawnDay = findBoundaryDay(day, 'spring', 'dawn');
  const hasDawnAllYear = getDistance(lastDawnDay) === 0;
  if (twilight === 'dawn' && hasDawnAllYear) return events.dawn;

  const ishaShare = computeIshaShare(computeSunEvents(lastDawnDay));
  const season = countDaysBetween(solstice, day.date) < 0 ? 'spring' : 'autumn';
  const innerDay = findBoundaryDay(day, season, 'dawn');
  if (getDistance(day) <= getDistance(innerDay)) {
    return limitTwilight(events, twilight, estimateByShare(day, twilight, ishaShare));
  }

  const innerTimeOfDay = estimateByShare(innerDay, twilight, ishaShare) - getDayStart(innerDay);
  const direction = twilight === 'dawn' ? 1 : -1;
  const outerDay = findDayNearestSolstice(day, season, `${twilight}Transition`, (candidate) => {
    const timeOfDay = computeSunEvents(candidate)[twilight] - getDayStart(candidate);
    return direction * (timeOfDay - innerTimeOfDay) >= TRANSITION_MS;
  });
  if (getDistance(day) >= getDistance(outerDay)) return events[twilight];

  const progress =
    countDaysBetween(innerDay.date, day.date) / countDaysBetween(innerDay.date, outerDay.date);
  return limitTwilight(
    events,
    twilight,
    getDayStart(day) + innerTimeOfDay + direction * progress * TRANSITION_MS,
  );
}
