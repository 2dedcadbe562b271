import { z } from 'zod';
import { defineRecordKind } from '../../../database/records';
import { readingPlanSchema } from './plan/reading-plan';

/** The ref is the surah's number. */
export const completedSurahKind = defineRecordKind({
  name: 'completedSurah',
  schema: z.object({}),
});

/** A reading position that the user left for another. The ref is its verse ID. */
export const earlierPositionKind = defineRecordKind({
  name: 'earlierPosition',
  schema: z.object({}),
});

export const READING_PLAN_REF = 'current';

export const readingPlanKind = defineRecordKind({ name: 'readingPlan', schema: readingPlanSchema });
