import * as adhan from 'adhan';
import type { CalculationMethod } from './calculation-methods';
import type { CalendarDate } from './calendar-date';
import type { Coordinates } from './geodesy';

export const TIME_NAMES = [
  'fajr',
  'sunrise',
  'dhuhr',
  'asr',
  'asrHanafi',
  'maghrib',
  'isha',
] as const;
export type TimeName = (typeof TIME_NAMES)[number];

export interface SolarDayOptions {
  coordinates: Coordinates;
  date: CalendarDate;
  method: CalculationMethod;
  isRamadanEvening: boolean;
}

/** adhan's results, which near the poles can be invalid dates or out of order. */
export type SolarTimes = Record<TimeName, Date>;

const UMM_AL_QURA_RAMADAN_ISHA_MINUTES = 120;
/** From this latitude the Moonsighting Committee replaces its seasonal rule with a night fraction. */
const MOONSIGHTING_HIGH_LATITUDE = 55;

function createParameters({
  coordinates,
  method,
  isRamadanEvening,
}: SolarDayOptions): adhan.CalculationParameters {
  const parameters = adhan.CalculationMethod[method]();
  // `recommended` considers only northern latitudes.
  const northernCoordinates = new adhan.Coordinates(
    Math.abs(coordinates.latitude),
    coordinates.longitude,
  );
  parameters.highLatitudeRule = adhan.HighLatitudeRule.recommended(northernCoordinates);
  parameters.polarCircleResolution = adhan.PolarCircleResolution.AqrabBalad;
  if (method === 'UmmAlQura' && isRamadanEvening)
    parameters.ishaInterval = UMM_AL_QURA_RAMADAN_ISHA_MINUTES;
  return parameters;
}

export function computeSolarTimes(
  options: SolarDayOptions,
  overrides: Partial<adhan.CalculationParameters> = {},
): SolarTimes {
  const coordinates = new adhan.Coordinates(
    options.coordinates.latitude,
    options.coordinates.longitude,
  );
  // adhan reads the year, month and day of this value in the device's time zone.
  const date = new Date(options.date.year, options.date.month - 1, options.date.day, 12);
  const parameters = Object.assign(createParameters(options), overrides);
  const { fajr, sunrise, dhuhr, asr, maghrib, isha } = new adhan.PrayerTimes(
    coordinates,
    date,
    parameters,
  );

  parameters.madhab = adhan.Madhab.Hanafi;
  const asrHanafi = new adhan.PrayerTimes(coordinates, date, parameters).asr;
  const times = { fajr, sunrise, dhuhr, asr, asrHanafi, maghrib, isha };
  // adhan's rounding to the minute leaves the milliseconds.
  for (const time of Object.values(times)) time.setUTCMilliseconds(0);
  return times;
}

/** A twilight time that stays the same under a larger angle came from the high-latitude rule. */
function listBoundedTwilightNames(options: SolarDayOptions, times: SolarTimes): TimeName[] {
  const { fajrAngle, ishaAngle, ishaInterval } = createParameters(options);
  const twilightNames: TimeName[] = ishaInterval > 0 ? ['fajr'] : ['fajr', 'isha'];
  if (options.method === 'MoonsightingCommittee') {
    return options.coordinates.latitude >= MOONSIGHTING_HIGH_LATITUDE ? twilightNames : [];
  }
  const probeTimes = computeSolarTimes(options, {
    fajrAngle: fajrAngle + 1,
    ishaAngle: ishaAngle + 1,
  });
  return twilightNames.filter((name) => probeTimes[name].getTime() === times[name].getTime());
}

/** Under the midnight sun and in the polar night, adhan uses the times of a lower latitude. */
function listPolarSubstituteNames(options: SolarDayOptions, times: SolarTimes): TimeName[] {
  const localTimes = computeSolarTimes(options, {
    polarCircleResolution: adhan.PolarCircleResolution.Unresolved,
  });
  return TIME_NAMES.filter((name) => localTimes[name].getTime() !== times[name].getTime());
}

/** The times that do not follow from the sun's local position. adhan does not report them. */
export function listEstimatedNames(options: SolarDayOptions, times: SolarTimes): TimeName[] {
  return [...listBoundedTwilightNames(options, times), ...listPolarSubstituteNames(options, times)];
}
