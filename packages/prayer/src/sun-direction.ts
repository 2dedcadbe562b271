import { computeTurnAngle } from './angles';
import { getCalendarDate } from './calendar-date';
import type { Coordinates } from './geodesy';
import { computeQiblaBearing } from './qibla-bearing';
import { computeNoon, computeSunPosition, findAltitudeCrossing } from './solar-position';
import { HORIZON_ALTITUDE } from './sun-events';

export interface SunDirection {
  /** What the user faces first: the sun itself, or the point at which it sets today. */
  reference: 'sun' | 'sunset';
  /** From `reference` to the Qibla, in degrees. Positive is to the right. */
  turnAngle: number;
}

/** Above this altitude the sun's direction is hard to judge. */
const MAX_SUN_ALTITUDE = 70;

/** Returns undefined in the polar night. */
export function computeQiblaFromSun(coordinates: Coordinates, now: Date): SunDirection | undefined {
  const { latitude, longitude } = coordinates;
  const noon = computeNoon(getCalendarDate(now, 'UTC'), longitude);
  const { altitude } = computeSunPosition(noon, latitude, now.getTime());
  const isSunUsable = altitude > 0 && altitude <= MAX_SUN_ALTITUDE;
  const timestamp = isSunUsable
    ? now.getTime()
    : findAltitudeCrossing(noon, latitude, HORIZON_ALTITUDE, 'setting');
  if (Number.isNaN(timestamp)) return undefined;

  const { azimuth } = computeSunPosition(noon, latitude, timestamp);
  return {
    reference: isSunUsable ? 'sun' : 'sunset',
    turnAngle: computeTurnAngle(azimuth, computeQiblaBearing(coordinates)),
  };
}
