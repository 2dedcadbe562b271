import { z } from 'zod';
import { defineSetting } from '../preferences';
import { METHODS } from './calculation-methods';
import { MAX_HIJRI_ADJUSTMENT_DAYS } from './hijri-date';

/** Null selects the usual method of the location's country. */
export const methodSetting = defineSetting('prayerMethod', z.enum(METHODS).nullable(), null);

export const hijriAdjustmentSetting = defineSetting(
  'hijriAdjustmentDays',
  z.int().min(-MAX_HIJRI_ADJUSTMENT_DAYS).max(MAX_HIJRI_ADJUSTMENT_DAYS),
  0,
);
