import { z } from 'zod';
import { statusSchema } from './rule-schema';
import { additiveSchema } from './vocabulary-schema';

export const ingredientAssessmentSchema = z.object({
  /** As printed. */
  name: z.string(),
  status: statusSchema,
  /**
   * The rule that supplies the evidence, and the reason unless `modelReason` is set. Saved results
   * hold this ID, so a rule is never renamed or removed.
   */
  ruleId: z.string(),
  additive: additiveSchema.optional(),
  /** Set when only the model flagged the ingredient. */
  modelReason: z.string().optional(),
});
export type IngredientAssessment = z.infer<typeof ingredientAssessmentSchema>;
