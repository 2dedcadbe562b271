import { ingredientCategorySchema } from '@companion/contracts/vision';
import { additiveSchema } from '@companion/halal/vocabulary-schema';
import { z } from 'zod';

export const storedStatusSchema = z.enum(['halal', 'doubtful', 'haram']);

const storedModelReadingSchema = z.object({
  englishTranslation: z.string(),
  isComplete: z.boolean(),
  isLegible: z.boolean(),
  correctedRuleIds: z.array(z.string()).optional(),
  ingredients: z.array(
    z.object({
      name: z.string(),
      englishName: z.string(),
      status: storedStatusSchema,
      reason: z.string(),
      category: ingredientCategorySchema,
    }),
  ),
});

const storedIngredientSchema = z.object({
  name: z.string(),
  status: storedStatusSchema,
  /** Reasons, evidence and school notes follow from this ID. */
  ruleId: z.string(),
  additive: z
    .object({ code: z.string(), name: z.string(), origin: additiveSchema.shape.origin })
    .optional(),
  modelReason: z.string().optional(),
});

/** Versioned with the `scans` collection: a new field is optional, or needs a migration there. */
export const storedHalalResultSchema = z.object({
  label: z.object({
    source: z.enum(['photo', 'typed', 'online']),
    text: z.string(),
    isCorrected: z.boolean().optional(),
    modelReading: storedModelReadingSchema.optional(),
    alcoholicCategory: z.string().optional(),
  }),
  verdict: storedStatusSchema,
  isIncomplete: z.boolean(),
  ingredients: z.array(storedIngredientSchema),
  manufacturerAnswer: z.string().optional(),
});
export type StoredHalalResult = z.infer<typeof storedHalalResultSchema>;
