import { classifyIngredients } from './classify-ingredients';
import type { IngredientAssessment } from './ingredient-assessment';
import { normalizeWord } from './normalize-text';
import { parseIngredients } from './parse-ingredients';
import { UNSPECIFIC_RULE_IDS } from './rules';
import { getVocabulary } from './vocabulary';

/**
 * Assesses `text` when it is exactly one additive code or one name in the vocabulary. Unlike a
 * label, it may not be about food, so "donating blood" and corrected spellings give undefined.
 */
export function findNamedIngredient(text: string): IngredientAssessment | undefined {
  const { ingredients } = parseIngredients(text);
  if (ingredients.flatMap(({ terms }) => terms).length !== 1) return undefined;
  const [assessment] = classifyIngredients(ingredients);
  if (!assessment || UNSPECIFIC_RULE_IDS.includes(assessment.ruleId)) return undefined;
  const isExact = text
    .split(/[\s-]+/)
    .every((word) => getVocabulary().words.has(normalizeWord(word)));
  return isExact || assessment.additive ? assessment : undefined;
}
