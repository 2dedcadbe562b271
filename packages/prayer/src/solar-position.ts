import { computeTurnAngle } from './angles';
import { toUtcMidnight, type CalendarDate } from './calendar-date';
import { DAY_MS } from './durations';
import { toDegrees, toRadians } from './geodesy';

const J2000_TIMESTAMP = Date.UTC(2000, 0, 1, 12);

const sin = (degrees: number): number => Math.sin(toRadians(degrees));
const cos = (degrees: number): number => Math.cos(toRadians(degrees));

/** In degrees. */
interface EclipticPosition {
  meanLongitude: number;
  longitude: number;
  obliquity: number;
}

/** The Astronomical Almanac's low-precision formulas for the sun, which are good to 0.01°. */
function computeEclipticPosition(timestamp: number): EclipticPosition {
  const days = (timestamp - J2000_TIMESTAMP) / DAY_MS;
  const meanAnomaly = 357.528 + 0.9856003 * days;
  const meanLongitude = 280.46 + 0.9856474 * days;
  return {
    meanLongitude,
    longitude: meanLongitude + 1.915 * sin(meanAnomaly) + 0.02 * sin(2 * meanAnomaly),
    obliquity: 23.439 - 0.0000004 * days,
  };
}

/** In degrees. */
export function computeDeclination(timestamp: number): number {
  const { longitude, obliquity } = computeEclipticPosition(timestamp);
  return toDegrees(Math.asin(sin(obliquity) * sin(longitude)));
}

/** The timestamp at which the sun crosses the meridian at `meridianLongitude` on the solar `date`. */
export function computeNoon(date: CalendarDate, meridianLongitude: number): number {
  const meanNoon = toUtcMidnight(date).getTime() + (0.5 - meridianLongitude / 360) * DAY_MS;
  const { meanLongitude, longitude, obliquity } = computeEclipticPosition(meanNoon);
  const rightAscension = toDegrees(Math.atan2(cos(obliquity) * sin(longitude), cos(longitude)));
  return meanNoon + (computeTurnAngle(meanLongitude, rightAscension) / 360) * DAY_MS;
}

/** Outside [-1, 1] when the sun does not pass through `altitude`. */
function computeHourAngleCosine(latitude: number, altitude: number, timestamp: number): number {
  const declination = computeDeclination(timestamp);
  return (sin(altitude) - sin(latitude) * sin(declination)) / (cos(latitude) * cos(declination));
}

/**
 * The timestamp at which the sun passes `altitude` degrees before or after `noon`, or NaN when it
 * does not. adhan's own correction diverges by hours on days when the sun barely reaches an altitude.
 */
export function findAltitudeCrossing(
  noon: number,
  latitude: number,
  altitude: number,
  motion: 'rising' | 'setting',
): number {
  const midnightOffsetMs = motion === 'rising' ? -DAY_MS / 2 : DAY_MS / 2;
  const toTimestamp = (cosine: number): number =>
    noon + (Math.acos(cosine) / Math.PI) * midnightOffsetMs;

  const isReached =
    computeHourAngleCosine(latitude, altitude, noon) <= 1 &&
    computeHourAngleCosine(latitude, altitude, noon + midnightOffsetMs) >= -1;
  if (!isReached) return NaN;

  // The declination changes during the day, so each pass uses the time that the previous one found.
  let timestamp = noon + midnightOffsetMs / 2;
  for (let passIndex = 0; passIndex < 2; passIndex++) {
    const cosine = computeHourAngleCosine(latitude, altitude, timestamp);
    timestamp = toTimestamp(Math.min(Math.max(cosine, -1), 1));
  }
  return timestamp;
}

/** In degrees, with the azimuth clockwise from north. `noon` must be within a day of `timestamp`. */
export function computeSunPosition(
  noon: number,
  latitude: number,
  timestamp: number,
): { altitude: number; azimuth: number } {
  const declination = computeDeclination(timestamp);
  const hourAngle = ((timestamp - noon) / DAY_MS) * 360;
  const up = sin(latitude) * sin(declination) + cos(latitude) * cos(declination) * cos(hourAngle);
  const north =
    cos(latitude) * sin(declination) - sin(latitude) * cos(declination) * cos(hourAngle);
  const east = -cos(declination) * sin(hourAngle);
  return { altitude: toDegrees(Math.asin(up)), azimuth: toDegrees(Math.atan2(east, north)) };
}
