import type { ModelIngredient } from '@companion/contracts/vision';
import { applyModelIngredients, createNameKey, type ModelReading } from './apply-model-reading';
import { classifyText } from './classify-text';
import type { IngredientAssessment } from './ingredient-assessment';

interface ClassifiedText {
  textKey: string;
  assessments: IngredientAssessment[];
  /** The name key of each of `assessments`. */
  nameKeys: string[];
}

function createClassifiedText(text: string): ClassifiedText {
  const assessments = classifyText(text);
  const nameKeys = assessments.map(({ name }) => createNameKey(name));
  return { textKey: createNameKey(text), assessments, nameKeys };
}

function listRuleIdsOfName({ assessments, nameKeys }: ClassifiedText, nameKey: string): string[] {
  const overlaps = nameKeys.map((key) => key.includes(nameKey) || nameKey.includes(key));
  return assessments.filter((_, index) => overlaps[index]).map(({ ruleId }) => ruleId);
}

/** True when the correction removed `name`, or made it another known ingredient: "fish gelatin". */
function isCorrected(name: string, original: ClassifiedText, corrected: ClassifiedText): boolean {
  const nameKey = createNameKey(name);
  if (!corrected.textKey.includes(nameKey) && original.textKey.includes(nameKey)) return true;
  const ruleIds = listRuleIdsOfName(corrected, nameKey);
  if (ruleIds.includes('unrecognized')) return false;
  return listRuleIdsOfName(original, nameKey).some((ruleId) => !ruleIds.includes(ruleId));
}

function listRuleIds({ assessments }: ClassifiedText, ingredients: ModelIngredient[]): string[] {
  return applyModelIngredients(assessments, ingredients).map(({ ruleId }) => ruleId);
}

/**
 * Withdraws what the model said about the corrected ingredients and keeps the rest, such as a
 * warning that only its translation reveals. Nothing is kept when every word was replaced.
 */
export function correctModelReading(
  reading: ModelReading,
  originalText: string,
  correctedText: string,
): ModelReading {
  const original = createClassifiedText(originalText);
  const corrected = createClassifiedText(correctedText);
  const isReplaced =
    original.nameKeys.length > 0 &&
    !original.textKey.split(' ').some((word) => corrected.textKey.includes(` ${word} `));
  if (isReplaced) return { ...reading, ingredients: [], englishTranslation: '' };

  const ingredients = reading.ingredients.filter(
    ({ name }) => !isCorrected(name, original, corrected),
  );
  const remainingRuleIds = listRuleIds(corrected, ingredients);
  const removedRuleIds = listRuleIds(original, reading.ingredients).filter(
    (ruleId) => !remainingRuleIds.includes(ruleId),
  );
  const correctedRuleIds = [...new Set([...(reading.correctedRuleIds ?? []), ...removedRuleIds])];
  return { ...reading, ingredients, correctedRuleIds };
}
