import { CALCULATION_METHODS, getDefaultMethod } from '@companion/prayer/calculation-methods';
import { parseIsoDate } from '@companion/prayer/calendar-date';
import { MINUTE_MS } from '@companion/prayer/durations';
import { PRAYER_NAMES, type PrayerName } from '@companion/prayer/prayer-names';
import { computeSchedule } from '@companion/prayer/prayer-schedule';
import { z } from 'zod';
import { describePosition } from '../../../apps/mobile/src/services/location/describe-position';
import { computeRate, type EvaluationResult, type EvaluationSuite } from '../evaluation-suite';

/** An early Maghrib shortens the fast, so it has a stricter limit than the tolerance. */
const MAX_EARLY_MAGHRIB_MINUTES = 1;

const recordSchema = z.object({
  authority: z.string().default('unnamed authority'),
  latitude: z.number().min(-90).max(90),
  longitude: z.number().min(-180).max(180),
  date: z.iso.date(),
  method: z.enum(CALCULATION_METHODS).nullish(),
  expectedTimes: z.partialRecord(z.enum(PRAYER_NAMES), z.string()).default({}),
  toleranceMinutes: z
    .object({ fajr: z.number(), isha: z.number(), other: z.number() })
    .default({ fajr: 0, isha: 0, other: 0 }),
});
type DayRecord = z.infer<typeof recordSchema>;

interface Prediction {
  times: Partial<Record<PrayerName, string>>;
}
type Result = EvaluationResult<DayRecord, Prediction>;

function predictTimes(record: DayRecord): Prediction {
  const { countryCode, timeZone } = describePosition(record);
  const schedule = computeSchedule(parseIsoDate(record.date), {
    coordinates: record,
    timeZone,
    method: record.method ?? getDefaultMethod(countryCode),
    asrRule: 'standard',
    hijriAdjustmentDays: 0,
  });
  return {
    times: Object.fromEntries(
      PRAYER_NAMES.map((name) => [name, schedule[name].time?.toISOString()]),
    ),
  };
}

function isDayWithinTolerance({ record, prediction }: Result): boolean {
  return PRAYER_NAMES.every((name) => {
    const expectedTime = record.expectedTimes[name];
    if (!expectedTime) return true;
    const errorMinutes =
      (Date.parse(prediction.times[name] ?? '') - Date.parse(expectedTime)) / MINUTE_MS;
    if (name === 'maghrib' && errorMinutes < -MAX_EARLY_MAGHRIB_MINUTES) return false;
    return (
      Math.abs(errorMinutes) <=
      record.toleranceMinutes[name === 'fajr' || name === 'isha' ? name : 'other']
    );
  });
}

function computeScores(results: Result[]): Record<string, number> {
  const scores: Record<string, number> = {
    'days within tolerance': computeRate(results, isDayWithinTolerance),
  };
  for (const authority of new Set(results.map(({ record }) => record.authority))) {
    scores[authority] = computeRate(
      results.filter(({ record }) => record.authority === authority),
      isDayWithinTolerance,
    );
  }
  return scores;
}

export const suite: EvaluationSuite<DayRecord, Prediction> = {
  recordSchema,
  createPredictor: () => ({ predict: predictTimes }),
  computeScores,
};
