import { classifyIngredients } from './classify-ingredients';
import type { IngredientAssessment } from './ingredient-assessment';
import { parseIngredients } from './parse-ingredients';

/** Applies the ingredient rules alone, without a model's reading or the label's claims. */
export function classifyText(text: string): IngredientAssessment[] {
  return classifyIngredients(parseIngredients(text).ingredients);
}
