import { applyModelIngredients, applyTranslation, type ModelReading } from './apply-model-reading';
import { classifyIngredients } from './classify-ingredients';
import type { IngredientAssessment } from './ingredient-assessment';
import { computeVerdict } from './compute-verdict';
import { findLineBreakDoubts } from './find-line-break-doubts';
import { parseIngredients } from './parse-ingredients';
import { applyProductClaims, findProductClaims } from './product-claims';
import type { HalalStatus } from './rule-schema';

export interface Label {
  /** Typed, looked up, or transcribed from a photo. */
  text: string;
  /** Present when a model read the label. */
  modelReading?: ModelReading;
  /** The name of the product's category, when a product database files it under alcoholic drinks. */
  alcoholicCategory?: string;
}

export interface LabelAssessment {
  /** Undefined when the label must be read again. */
  verdict: HalalStatus | undefined;
  /** True when part of the list is missing, so that the findings may not be all. */
  isIncomplete: boolean;
  ingredients: IngredientAssessment[];
}

function removeDuplicates(assessments: IngredientAssessment[]): IngredientAssessment[] {
  const entries = assessments.map((assessment) => {
    const { name, ruleId, status } = assessment;
    return [`${status} ${ruleId} ${name.toLowerCase()}`, assessment] as const;
  });
  return [...new Map(entries).values()];
}

export function assessLabel({ text, modelReading, alcoholicCategory }: Label): LabelAssessment {
  const { ingredients, isCutOff } = parseIngredients(text);
  let assessments = classifyIngredients(ingredients);
  let isIncomplete = isCutOff;
  if (modelReading) {
    isIncomplete ||= !modelReading.isComplete || !modelReading.isLegible;
    assessments = applyModelIngredients(assessments, modelReading.ingredients);
    assessments = applyTranslation(assessments, modelReading);
  }
  if (alcoholicCategory) {
    assessments.unshift({ name: alcoholicCategory, status: 'haram', ruleId: 'alcoholic-drink' });
  }
  assessments.push(...findLineBreakDoubts(text, assessments));
  assessments = applyProductClaims(assessments, findProductClaims(ingredients));
  return {
    verdict: computeVerdict(assessments, { isIncomplete }),
    isIncomplete,
    ingredients: removeDuplicates(assessments),
  };
}
