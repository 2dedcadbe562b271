import type { Translation } from '@companion/contracts/vision';
import { z } from 'zod';
import {
  storedHadithEvidenceSchema,
  storedQuranEvidenceSchema,
} from '../../../services/sources/stored-evidence';

const storedSegmentSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('quran'),
    sourceText: z.string(),
    evidence: storedQuranEvidenceSchema,
    otherRefs: z.array(z.string()),
    isPartial: z.boolean(),
    hasDifferentWording: z.boolean(),
  }),
  z.object({
    kind: z.literal('hadith'),
    sourceText: z.string(),
    evidence: storedHadithEvidenceSchema,
    machineTranslation: z.string(),
  }),
  z.object({ kind: z.literal('text'), sourceText: z.string(), machineTranslation: z.string() }),
]);

/** Versioned with the `scans` collection: a new field is optional, or needs a migration there. */
export const storedTranslationSchema = z.object({ segments: z.array(storedSegmentSchema).min(1) });
type StoredTranslation = z.infer<typeof storedTranslationSchema>;

/** Drops the fields that `storedTranslationSchema` lacks. */
export function mapToStoredTranslation(translation: Translation): StoredTranslation {
  return storedTranslationSchema.parse(translation satisfies StoredTranslation);
}

/** A field that `Translation` requires and older stored translations lack gets its default here. */
export function mapFromStoredTranslation(storedTranslation: StoredTranslation): Translation {
  return storedTranslation;
}
