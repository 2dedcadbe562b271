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

/** Versioned with the `messages` collection: a new field is optional, or needs a migration there. */
export const storedAnswerSchema = z.object({
  language: languageSchema,
  summary: z.string(),
  quran: z.array(storedQuranEvidenceSchema),
  hadith: z.array(storedHadithEvidenceSchema),
  schools: z.record(schoolSchema, z.string()),
  schoolSources: z.record(schoolSchema, storedSchoolSourceSchema.nullable()),
  topicTitle: z.string().nullable(),
  isOutsideFiqh: z.boolean(),
  needsReferral: z.boolean(),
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
