import { z } from 'zod';
import { errorBodySchema } from './errors';
import { hadithEvidenceSchema, quranEvidenceSchema } from './evidence';
import { languageSchema } from './language';
import { schoolPreferenceSchema, schoolSchema } from './school';

export const MAX_QUESTION_LENGTH = 2000;
export const MAX_HISTORY_MESSAGE_COUNT = 12;
export const MAX_HISTORY_TEXT_LENGTH = 4000;
export const MAX_PHOTO_CONTEXT_LENGTH = 6000;
export const MAX_ANSWER_TOPIC_COUNT = 3;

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
  /** True asks the model even when a library topic matches strongly. */
  skipTopicAnswer: z.boolean().optional(),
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
  /** The position in English. When `schools[school]` differs from it, that is a translation. */
  englishText: z.string(),
});
export type SchoolSource = z.infer<typeof schoolSourceSchema>;

const positionsSchema = z.object({
  /** Empty for a school whose position is not known. */
  schools: z.record(schoolSchema, z.string()),
  /** Null marks a position that was not checked against a manual. */
  schoolSources: z.record(schoolSchema, schoolSourceSchema.nullable()),
});
export type Positions = z.infer<typeof positionsSchema>;

/** A library topic. One on belief or history has empty positions. */
const answerTopicSchema = positionsSchema.extend({
  id: z.string(),
  title: z.string(),
  /** True when the four schools give the same ruling on the topic's main question. */
  isAgreed: z.boolean(),
});
export type AnswerTopic = z.infer<typeof answerTopicSchema>;

const recitationBlockSchema = z.object({
  type: z.literal('recitation'),
  /** The library's ID. The library, never a model, supplies the other fields. */
  id: z.string(),
  arabicText: z.string(),
  transliteration: z.string(),
  translation: z.string(),
  ref: z.string(),
});
export type RecitationBlock = z.infer<typeof recitationBlockSchema>;

const answerBlockSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('paragraph'), text: z.string() }),
  z.object({ type: z.literal('step'), number: z.number().int(), text: z.string() }),
  recitationBlockSchema,
]);
export type AnswerBlock = z.infer<typeof answerBlockSchema>;

/** The first release knows only the required fields, which therefore hold a whole answer. */
export const answerSchema = sourcesSchema.extend({
  ...positionsSchema.shape,
  language: languageSchema,
  summary: z.string(),
  /** Title of the topic that `schools` and `schoolSources` come from. */
  topicTitle: z.string().nullable(),
  /** True for belief and history. The app states once that the schools' law does not apply. */
  isOutsideFiqh: z.boolean(),
  /** True for a personal divorce, inheritance or medical case. The app shows the referral. */
  needsReferral: z.boolean(),
  /** The structure of `summary`. Absent when that is one paragraph. */
  blocks: z.array(answerBlockSchema).optional(),
  /** The topics that answer the question. They include the one that `topicTitle` names. */
  topics: z.array(answerTopicSchema).optional(),
  /** True when no model took part: the summary is that of `topics[0]`. */
  isFromLibrary: z.boolean().optional(),
  /** True for a greeting, thanks or comfort. The app hides every empty section. */
  isPlainReply: z.boolean().optional(),
  /** True when the user may be in crisis. The app shows the support card. */
  needsSupport: z.boolean().optional(),
  /** True when the model's text could not be verified. `summary` ends by saying so. */
  isIncomplete: z.boolean().optional(),
  /** What the search found, when the answer is incomplete or cites nothing. None of it is evidence. */
  searchResults: sourcesSchema
    .extend({ topics: z.array(answerTopicSchema.pick({ id: true, title: true })) })
    .optional(),
});
export type Answer = z.infer<typeof answerSchema>;

const textSchema = z.object({ text: z.string() });

export const refusalSchema = textSchema.extend({ needsSupport: answerSchema.shape.needsSupport });

export const chatEventSchema = z.discriminatedUnion('event', [
  z.object({ event: z.literal('sources'), data: sourcesSchema }),
  z.object({ event: z.literal('summary_delta'), data: textSchema }),
  z.object({ event: z.literal('answer'), data: answerSchema }),
  z.object({ event: z.literal('refusal'), data: refusalSchema }),
  z.object({ event: z.literal('error'), data: errorBodySchema }),
]);
export type ChatEvent = z.infer<typeof chatEventSchema>;
