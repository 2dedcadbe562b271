import * as adhan from 'adhan';
import type { AsrRule } from './asr-rule';
import type { CalendarDate } from './calendar-date';
import { DAY_MS } from './durations';
import { toDegrees, toRadians, type Coordinates } from './geodesy';
import { computeDeclination, computeNoon, findAltitudeCrossing } from './solar-position';

export type Twilight = 'dawn' | 'dusk';

export interface SolarDay {
  coordinates: Coordinates;
  date: CalendarDate;
  /** Degrees below the horizon. */
  angles: Record<Twilight, number>;
  asrRule: AsrRule;
}

/** Unrounded timestamps. An event that does not occur, such as an angle not reached, is NaN. */
export type SunEvents = Record<Twilight | 'sunrise' | 'noon' | 'asr' | 'sunset', number>;

/** Of the sun's centre at sunrise and sunset, allowing for its radius and refraction. */
export const HORIZON_ALTITUDE = -50 / 60;
/** Keeps the sun's lowest point just below HORIZON_ALTITUDE, and its highest above the horizon. */
const POLAR_MARGIN = 0.9;
const SHADOW_LENGTHS: Record<AsrRule, number> = { standard: 1, hanafi: 2 };

/** The latitude nearest to `latitude` at which the sun both rises and sets on the day of `noon`. */
export function getEffectiveLatitude(latitude: number, noon: number): number {
  const declinations = [noon - DAY_MS / 2, noon + DAY_MS / 2].map(computeDeclination);
  const maxLatitude = 90 - Math.max(...declinations.map(Math.abs)) - POLAR_MARGIN;
  return Math.min(Math.max(latitude, -maxLatitude), maxLatitude);
}

export function computeSunEvents(day: SolarDay): SunEvents {
  const noon = computeNoon(day.date, day.coordinates.longitude);
  const latitude = getEffectiveLatitude(day.coordinates.latitude, noon);
  const noonShadowLength = Math.tan(toRadians(Math.abs(latitude - computeDeclination(noon))));
  const asrAltitude = toDegrees(Math.atan(1 / (noonShadowLength + SHADOW_LENGTHS[day.asrRule])));
  return {
    dawn: findAltitudeCrossing(noon, latitude, -day.angles.dawn, 'rising'),
    sunrise: findAltitudeCrossing(noon, latitude, HORIZON_ALTITUDE, 'rising'),
    noon,
    asr: findAltitudeCrossing(noon, latitude, asrAltitude, 'setting'),
    sunset: findAltitudeCrossing(noon, latitude, HORIZON_ALTITUDE, 'setting'),
    dusk: findAltitudeCrossing(noon, latitude, -day.angles.dusk, 'setting'),
  };
}

/** The twilight's duration by the Moonsighting Committee's function of latitude and season. */
export function computeSeasonalTwilightMs(
  { coordinates, date }: SolarDay,
  twilight: Twilight,
): number {
  const parameters = adhan.CalculationMethod.MoonsightingCommittee();
  parameters.polarCircleResolution = adhan.PolarCircleResolution.AqrabBalad;
  parameters.rounding = adhan.Rounding.None;
  const { fajr, sunrise, sunset, isha } = new adhan.PrayerTimes(
    new adhan.Coordinates(coordinates.latitude, coordinates.longitude),
    // adhan reads the year, month and day of this value in the device's time zone.
    new Date(date.year, date.month - 1, date.day, 12),
    parameters,
  );
  return twilight === 'dawn'
    ? sunrise.getTime() - fajr.getTime()
    : isha.getTime() - sunset.getTime();
}

export function computeNightMs({ sunrise, sunset }: SunEvents): number {
  return DAY_MS - (sunset - sunrise);
}

/** From dawn to sunrise, or from sunset to dusk. */
export function computeTwilightMs(events: SunEvents, twilight: Twilight): number {
  return twilight === 'dawn' ? events.sunrise - events.dawn : events.dusk - events.sunset;
}

/** The timestamp of a dawn or dusk whose twilight lasts `durationMs`. */
export function computeTwilightTimestamp(
  events: SunEvents,
  twilight: Twilight,
  durationMs: number,
): number {
  return twilight === 'dawn' ? events.sunrise - durationMs : events.sunset + durationMs;
}

/** Returns the real dawn or dusk, or `limit` when the real one is deeper in the night or absent. */
export function limitTwilight(events: SunEvents, twilight: Twilight, limit: number): number {
  const isWithinLimit = twilight === 'dawn' ? events.dawn >= limit : events.dusk <= limit;
  return isWithinLimit ? events[twilight] : limit;
}
