import type { Answer } from '@companion/contracts/chat';
import { languageSchema } from '@companion/contracts/language';
import { schoolSchema } from '@companion/contracts/school';
import { z } from 'zod';
import {
  storedHadithEvidenceSchema,
  storedQuranEvidenceSchema,
} from '../../../services/sources/stored-evidence';

const storedSchoolSourceSchema = z.object({
  work: z.string(),
  volume: z.int(),
  page: z.int(),
  endPage: z.int().optional(),
  basis: z.enum(['stated', 'inferred']),
  englishText: z.string(),
});

const storedSourcesSchema = z.object({
  quran: z.array(storedQuranEvidenceSchema),
  hadith: z.array(storedHadithEvidenceSchema),
});

const storedPositionsSchema = z.object({
  schools: z.record(schoolSchema, z.string()),
  schoolSources: z.record(schoolSchema, storedSchoolSourceSchema.nullable()),
});

const storedTopicLinkSchema = z.object({ id: z.string(), title: z.string() });

const storedTopicSchema = storedTopicLinkSchema.extend({
  ...storedPositionsSchema.shape,
  isAgreed: z.boolean(),
});

const storedBlockSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('paragraph'), text: z.string() }),
  z.object({ type: z.literal('step'), number: z.int(), text: z.string() }),
  z.object({
    type: z.literal('recitation'),
    id: z.string(),
    arabicText: z.string(),
    transliteration: z.string(),
    translation: z.string(),
    ref: z.string(),
  }),
]);

/** Versioned with the `messages` collection: a new field is optional, or needs a migration there. */
export const storedAnswerSchema = z.object({
  language: languageSchema,
  summary: z.string(),
  ...storedSourcesSchema.shape,
  ...storedPositionsSchema.shape,
  topicTitle: z.string().nullable(),
  isOutsideFiqh: z.boolean(),
  needsReferral: z.boolean(),
  blocks: z.array(storedBlockSchema).optional(),
  topics: z.array(storedTopicSchema).optional(),
  isFromLibrary: z.boolean().optional(),
  isPlainReply: z.boolean().optional(),
  needsSupport: z.boolean().optional(),
  isIncomplete: z.boolean().optional(),
  searchResults: storedSourcesSchema.extend({ topics: z.array(storedTopicLinkSchema) }).optional(),
});
type StoredAnswer = z.infer<typeof storedAnswerSchema>;

/** Drops the fields that `storedAnswerSchema` lacks. */
export function mapToStoredAnswer(answer: Answer): StoredAnswer {
  return storedAnswerSchema.parse(answer satisfies StoredAnswer);
}

/** A field that `Answer` requires and older stored answers lack gets its default here. */
export function mapFromStoredAnswer(storedAnswer: StoredAnswer): Answer {
  return storedAnswer;
}
