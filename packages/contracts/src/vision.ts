import { z } from 'zod';
import { MAX_PHOTO_CONTEXT_LENGTH } from './chat';
import { errorBodySchema } from './errors';
import { hadithEvidenceSchema, quranEvidenceSchema } from './evidence';
import { languageSchema } from './language';

/** The app scales the longest side of a photo down to this many pixels before uploading it. */
export const MAX_IMAGE_SIDE = 2048;
export const MAX_IMAGE_BYTE_COUNT = 5 * 1024 * 1024;
export const MAX_IMAGE_PIXEL_COUNT = 4096 * 4096;

/** The body of POST /v1/vision. The response is one server-sent event of `visionEventSchema`. */
export const visionRequestSchema = z.object({
  task: z.enum(['translate', 'ingredients', 'describe']),
  /** The language of translations and reasons. A description is always English. */
  language: languageSchema,
  /** A JPEG, PNG or WebP file. */
  imageBase64: z.string().min(1),
});
export type VisionRequest = z.infer<typeof visionRequestSchema>;

/** In every kind, `sourceText` is the model's transcription of that part of the photo. */
export const translatedSegmentSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('quran'),
    sourceText: z.string(),
    evidence: quranEvidenceSchema,
    /** The other occurrences of a repeated passage. */
    otherRefs: z.array(z.string()),
    /** True when the photo holds only part of the first or last verse of `evidence`. */
    isPartial: z.boolean(),
    hasDifferentWording: z.boolean(),
  }),
  z.object({
    kind: z.literal('hadith'),
    sourceText: z.string(),
    evidence: hadithEvidenceSchema,
    machineTranslation: z.string(),
  }),
  z.object({ kind: z.literal('text'), sourceText: z.string(), machineTranslation: z.string() }),
]);
export type TranslatedSegment = z.infer<typeof translatedSegmentSchema>;

export const translationSchema = z.object({ segments: z.array(translatedSegmentSchema).min(1) });
export type Translation = z.infer<typeof translationSchema>;

export const ingredientCategorySchema = z.enum([
  'permitted',
  'pig',
  'blood',
  'unknown_slaughter',
  'intoxicant',
  'doubtful_origin',
  'seafood',
  'insect',
  'vinegar',
  'cheese',
  'horse',
]);
export type IngredientCategory = z.infer<typeof ingredientCategorySchema>;

const modelIngredientSchema = z.object({
  /** As printed on the label. */
  name: z.string(),
  englishName: z.string(),
  status: z.enum(['halal', 'doubtful', 'haram']),
  /** In the request's language; may be empty for a halal ingredient. */
  reason: z.string(),
  category: ingredientCategorySchema,
});
export type ModelIngredient = z.infer<typeof modelIngredientSchema>;

/** The model's unverified reading of a food label. The device computes the verdict. */
export const labelReadingSchema = z.object({
  transcription: z.string(),
  englishTranslation: z.string(),
  productName: z.string().nullable(),
  /** False when the list is cut off. */
  isComplete: z.boolean(),
  /** False when part of the list could not be read. */
  isLegible: z.boolean(),
  ingredients: z.array(modelIngredientSchema),
});
export type LabelReading = z.infer<typeof labelReadingSchema>;

const photoDescriptionSchema = z.object({
  photoContext: z.string().max(MAX_PHOTO_CONTEXT_LENGTH),
});
export type PhotoDescription = z.infer<typeof photoDescriptionSchema>;

/** A successful event is named after its task. */
export const visionEventSchema = z.discriminatedUnion('event', [
  z.object({ event: z.literal('translate'), data: translationSchema }),
  z.object({ event: z.literal('ingredients'), data: labelReadingSchema }),
  z.object({ event: z.literal('describe'), data: photoDescriptionSchema }),
  z.object({ event: z.literal('no_legible_text'), data: z.object({}) }),
  z.object({ event: z.literal('refusal'), data: z.object({ text: z.string() }) }),
  z.object({ event: z.literal('error'), data: errorBodySchema }),
]);
export type VisionEvent = z.infer<typeof visionEventSchema>;
