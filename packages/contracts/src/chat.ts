import { z } from 'zod';
import { errorBodySchema } from './errors';
import { hadithEvidenceSchema, quranEvidenceSchema } from './evidence';
import { languageSchema } from './language';
import { schoolPreferenceSchema, schoolSchema } from './school';

export const MAX_QUESTION_LENGTH = 2000;
export const MAX_HISTORY_MESSAGE_COUNT = 12;
export const MAX_HISTORY_TEXT_LENGTH = 4000;
export const MAX_PHOTO_CONTEXT_LENGTH = 6000;

export const historySchema = z
  .array(
    z.object({
      role: z.enum(['user', 'assistant']),
      text: z.string().max(MAX_HISTORY_TEXT_LENGTH),
    }),
  )
  .max(MAX_HISTORY_MESSAGE_COUNT);
export type HistoryMessage = z.infer<typeof historySchema>[number];

export const chatRequestSchema = z.object({
  question: z.string().trim().min(1).max(MAX_QUESTION_LENGTH),
  history: historySchema,
  language: languageSchema,
  school: schoolPreferenceSchema,
  /** What the vision model read and saw in a photo that is attached to the question. */
  photoContext: z.string().max(MAX_PHOTO_CONTEXT_LENGTH).optional(),
});
export type ChatRequest = z.infer<typeof chatRequestSchema>;

const sourcesSchema = z.object({
  quran: z.array(quranEvidenceSchema),
  hadith: z.array(hadithEvidenceSchema),
});
export type Sources = z.infer<typeof sourcesSchema>;

const schoolSourceSchema = z.object({
  /** Display title of the manual, such as "Mukhtasar al-Quduri". */
  work: z.string(),
  volume: z.number().int(),
  page: z.number().int(),
  endPage: z.number().int().optional(),
  basis: z.enum(['stated', 'inferred']),
  /** The topic's own text. When `schools[school]` differs from it, that is a model translation. */
  englishText: z.string(),
});
export type SchoolSource = z.infer<typeof schoolSourceSchema>;

export const answerSchema = sourcesSchema.extend({
  language: languageSchema,
  summary: z.string(),
  schools: z.record(schoolSchema, z.string()),
  /** Null marks a position that was not checked against a manual. */
  schoolSources: z.record(schoolSchema, schoolSourceSchema.nullable()),
  /** English title of the fiqh topic that the sourced positions answer. */
  topicTitle: z.string().nullable(),
  /** True for belief and history. The app states once that the schools' law does not apply. */
  isOutsideFiqh: z.boolean(),
  /** True for a personal divorce, inheritance or medical case. The app shows the referral. */
  needsReferral: z.boolean(),
});
export type Answer = z.infer<typeof answerSchema>;

const textSchema = z.object({ text: z.string() });

export const chatEventSchema = z.discriminatedUnion('event', [
  z.object({ event: z.literal('sources'), data: sourcesSchema }),
  z.object({ event: z.literal('summary_delta'), data: textSchema }),
  z.object({ event: z.literal('answer'), data: answerSchema }),
  z.object({ event: z.literal('refusal'), data: textSchema }),
  z.object({ event: z.literal('error'), data: errorBodySchema }),
]);
export type ChatEvent = z.infer<typeof chatEventSchema>;
