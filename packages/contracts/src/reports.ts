import { z } from 'zod';
import { languageSchema } from './language';
import { schoolSchema } from './school';

export const REPORT_REASONS = [
  'incorrect',
  'wrong_source',
  'offensive',
  'unsafe',
  'other',
] as const;
export const MAX_REPORT_REF_COUNT = 20;

/** The pattern admits source refs only, so that a report cannot carry free text. */
const reportedRefSchema = z
  .string()
  .regex(
    /^(quran:\d{1,3}:\d{1,3}(-\d{1,3})?|(bukhari|muslim|abudawud|tirmidhi|nasai|ibnmajah|malik):\d{1,4}[a-z]{0,2})$/,
  );

export const reportRequestSchema = z.strictObject({
  reason: z.enum(REPORT_REASONS),
  feature: z.enum(['chat', 'call', 'translate', 'halal', 'image']),
  language: languageSchema,
  refs: z.array(reportedRefSchema).max(MAX_REPORT_REF_COUNT),
  /** The library topic that the answer showed. */
  topicId: z.string().max(100).optional(),
  /** The school whose position is reported, which need not be the user's own. */
  school: schoolSchema.optional(),
});
export type ReportRequest = z.infer<typeof reportRequestSchema>;
