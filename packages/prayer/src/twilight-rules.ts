import { countDaysBetween } from './calendar-date';
import { applyDiyanetRule } from './diyanet-rule';
import { findBoundaryDay } from './summer-search';
import {
  computeNightMs,
  computeSeasonalTwilightMs,
  computeSunEvents,
  computeTwilightMs,
  computeTwilightTimestamp,
  limitTwilight,
  type SolarDay,
  type SunEvents,
  type Twilight,
} from './sun-events';

/** The rules for short summer nights that a user can choose. */
export const SELECTABLE_TWILIGHT_RULES = [
  'gradual',
  'nearestDay',
  'twilightAngle',
  'seventhOfNight',
  'middleOfNight',
] as const;
export type TwilightRule = (typeof SELECTABLE_TWILIGHT_RULES)[number] | 'moonsighting' | 'diyanet';

/** About five minutes a day. */
const GRADUAL_DAILY_STEP = 0.01;

/** The conventional share of the night for a twilight: a sixtieth for each degree of its angle. */
function computeAngleShare(day: SolarDay, twilight: Twilight): number {
  return day.angles[twilight] / 60;
}

function limitToShare(events: SunEvents, twilight: Twilight, share: number): number {
  return limitTwilight(
    events,
    twilight,
    computeTwilightTimestamp(events, twilight, share * computeNightMs(events)),
  );
}

/**
 * Estimates only when the angle is not reached. The twilight continues from its share of the night
 * on the nearest days that reach it, and that share falls by `dailyStep` down to the angle's share.
 */
function continueFromBoundaryDays(
  day: SolarDay,
  events: SunEvents,
  twilight: Twilight,
  dailyStep: number,
): number {
  if (Number.isFinite(events[twilight])) return events[twilight];

  const shares = (['spring', 'autumn'] as const).map((season) => {
    const boundaryDay = findBoundaryDay(day, season, twilight);
    const boundaryEvents = computeSunEvents(boundaryDay);
    const share = computeTwilightMs(boundaryEvents, twilight) / computeNightMs(boundaryEvents);
    return share - dailyStep * Math.abs(countDaysBetween(boundaryDay.date, day.date));
  });
  return limitToShare(events, twilight, Math.max(computeAngleShare(day, twilight), ...shares));
}

/** Returns the timestamp of the dawn or dusk under `rule`. `events` are those of `day`. */
export function applyTwilightRule(
  rule: TwilightRule,
  day: SolarDay,
  events: SunEvents,
  twilight: Twilight,
): number {
  switch (rule) {
    case 'gradual':
      return continueFromBoundaryDays(day, events, twilight, GRADUAL_DAILY_STEP);
    case 'nearestDay':
      return continueFromBoundaryDays(day, events, twilight, 0);
    case 'twilightAngle':
      return limitToShare(events, twilight, computeAngleShare(day, twilight));
    case 'seventhOfNight':
      return limitToShare(events, twilight, 1 / 7);
    case 'middleOfNight':
      return limitToShare(events, twilight, 1 / 2);
    case 'moonsighting':
      return computeTwilightTimestamp(events, twilight, computeSeasonalTwilightMs(day, twilight));
    case 'diyanet':
      return applyDiyanetRule(day, events, twilight);
  }
}
