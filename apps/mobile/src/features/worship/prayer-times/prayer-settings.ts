import { ASR_RULES } from '@companion/prayer/asr-rule';
import { CALCULATION_METHODS } from '@companion/prayer/calculation-methods';
import { MAX_HIJRI_ADJUSTMENT_DAYS } from '@companion/prayer/hijri-date';
import { TIME_NAMES } from '@companion/prayer/prayer-names';
import type { ScheduleOptions } from '@companion/prayer/prayer-schedule';
import { SELECTABLE_TWILIGHT_RULES } from '@companion/prayer/twilight-rules';
import { z } from 'zod';
import { defineSetting } from '../../../services/preferences';

/** Null selects the usual method of the location's country. */
export const methodSetting = defineSetting(
  'prayerMethod',
  z.enum(CALCULATION_METHODS).nullable(),
  null,
);

export const hijriAdjustmentSetting = defineSetting(
  'hijriAdjustmentDays',
  z.int().min(-MAX_HIJRI_ADJUSTMENT_DAYS).max(MAX_HIJRI_ADJUSTMENT_DAYS),
  0,
);

export const MAX_OFFSET_MINUTES = 30;
export const ANGLE_RANGE = { min: 10, max: 21, step: 0.5 };

const adjustmentsSchema = z.object({
  asrRule: z.enum(ASR_RULES).optional(),
  twilightRule: z.enum(SELECTABLE_TWILIGHT_RULES).optional(),
  customAngles: z.partialRecord(
    z.enum(['dawn', 'dusk']),
    z.number().min(ANGLE_RANGE.min).max(ANGLE_RANGE.max),
  ),
  offsetMinutes: z.partialRecord(
    z.enum(TIME_NAMES),
    z.int().min(-MAX_OFFSET_MINUTES).max(MAX_OFFSET_MINUTES),
  ),
});
export type PrayerAdjustments = z.infer<typeof adjustmentsSchema>;

/** What is absent follows the method, the school and the country. */
export const adjustmentsSetting = defineSetting('prayerAdjustments', adjustmentsSchema, {
  customAngles: {},
  offsetMinutes: {},
});

export function hasMosqueAdjustments({
  customAngles,
  offsetMinutes,
}: Pick<ScheduleOptions, 'customAngles' | 'offsetMinutes'>): boolean {
  return Object.values({ ...customAngles, ...offsetMinutes }).some(Boolean);
}
