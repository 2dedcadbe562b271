import type { Language } from '@companion/contracts/language';
import type { School } from '@companion/contracts/school';
import type { IngredientAssessment } from '@companion/halal/ingredient-assessment';
import { getRule } from '@companion/halal/rules';

export function listSchoolTopicIds(ingredients: IngredientAssessment[]): string[] {
  return [...new Set(ingredients.flatMap(({ ruleId }) => getRule(ruleId).schoolTopicId ?? []))];
}

export function selectTopicIngredients(
  ingredients: IngredientAssessment[],
  topicId: string,
): IngredientAssessment[] {
  return ingredients.filter(({ ruleId }) => getRule(ruleId).schoolTopicId === topicId);
}

export function findSchoolRemark(
  ingredients: IngredientAssessment[],
  school: School,
  language: Language,
): string | undefined {
  return ingredients
    .map(({ ruleId }) => getRule(ruleId).schoolRemarks?.[school]?.[language])
    .find(Boolean);
}
