import { CALCULATION_METHODS } from '@companion/prayer/calculation-methods';
import { MAX_HIJRI_ADJUSTMENT_DAYS } from '@companion/prayer/hijri-date';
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
