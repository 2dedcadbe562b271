import { labelReadingSchema } from '@companion/contracts/vision';
import { selectRemainingIngredients } from '@companion/halal/apply-model-reading';
import { assessLabel } from '@companion/halal/assess-label';
import { ingredientAssessmentSchema } from '@companion/halal/ingredient-assessment';
import { statusSchema } from '@companion/halal/rule-schema';
import { z } from 'zod';
import type { Scan } from '../history';

const labelSchema = z.object({
  source: z.enum(['photo', 'typed', 'online']),
  text: z.string(),
  isCorrected: z.boolean().optional(),
  modelReading: labelReadingSchema.omit({ transcription: true, productName: true }).optional(),
  alcoholicCategory: z.string().optional(),
});
type SourcedLabel = z.infer<typeof labelSchema>;

/** Stored as the `details` of its scan. Reasons, evidence and school notes follow from each rule ID. */
export const halalResultSchema = z.object({
  label: labelSchema,
  verdict: statusSchema,
  isIncomplete: z.boolean(),
  ingredients: z.array(ingredientAssessmentSchema),
});
export type HalalResult = z.infer<typeof halalResultSchema>;

/** Returns undefined when `label` is too incomplete for a verdict. */
export function createHalalResult(label: SourcedLabel): HalalResult | undefined {
  const { verdict, ...findings } = assessLabel(label);
  return verdict && { label, verdict, ...findings };
}

export function createScanContent(
  result: HalalResult,
): Pick<Scan, 'sourceText' | 'resultText' | 'verdict' | 'details'> {
  const { label, verdict } = result;
  return { sourceText: label.text, resultText: verdict, verdict, details: result };
}

export function isPartialReading({ modelReading }: SourcedLabel): boolean {
  return modelReading !== undefined && !(modelReading.isComplete && modelReading.isLegible);
}

/** A partial reading stays partial unless the user confirms that `text` is the whole list. */
export function correctLabel(
  label: SourcedLabel,
  text: string,
  isWholeList: boolean,
): SourcedLabel {
  const correctedLabel = { ...label, text, isCorrected: label.isCorrected || text !== label.text };
  if (!label.modelReading) return correctedLabel;

  const { ingredients, englishTranslation } = label.modelReading;
  const remainingIngredients =
    text === label.text ? ingredients : selectRemainingIngredients(ingredients, text);
  const isComplete = isWholeList || !isPartialReading(label);
  return {
    ...correctedLabel,
    modelReading: {
      ingredients: remainingIngredients,
      // The translation would still name an ingredient that the correction removed.
      englishTranslation:
        remainingIngredients.length < ingredients.length ? '' : englishTranslation,
      isComplete,
      isLegible: isComplete,
    },
  };
}
