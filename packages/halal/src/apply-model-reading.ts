import type {
  IngredientCategory,
  LabelReading,
  ModelIngredient,
} from '@companion/contracts/vision';
import { classifyText } from './classify-text';
import type { IngredientAssessment } from './ingredient-assessment';
import { cleanLabelText } from './normalize-text';
import { getSeverity } from './rule-schema';
import { extractWords } from './tokenize-label';

export interface ModelReading extends Omit<LabelReading, 'transcription' | 'productName'> {
  /** The rules whose findings the user's corrections removed, but `englishTranslation` still has. */
  correctedRuleIds?: string[];
}

const RULE_ID_BY_CATEGORY: Record<IngredientCategory, string> = {
  // A flagged ingredient in this category contradicts itself, so it gets the evidence on doubt.
  permitted: 'unstated-source',
  pig: 'pig',
  blood: 'blood',
  unknown_slaughter: 'meat',
  intoxicant: 'alcoholic-drink',
  doubtful_origin: 'mixed-origin',
  seafood: 'seafood',
  insect: 'insect',
  vinegar: 'wine-vinegar',
  cheese: 'cheese',
  horse: 'horse',
};

/** The normalized words of `text`, with a space on each side so that `includes` matches words. */
export function createNameKey(text: string): string {
  return ` ${extractWords(cleanLabelText(text)).join(' ')} `;
}

function findFlaggedAssessments(text: string): IngredientAssessment[] {
  return classifyText(text).filter(
    ({ status, ruleId }) => status !== 'halal' && ruleId !== 'unrecognized',
  );
}

function getMaxSeverity(assessments: IngredientAssessment[]): number {
  return Math.max(-1, ...assessments.map(({ status }) => getSeverity(status)));
}

/**
 * `printed` are the rules' findings for this name within the label. They take precedence over findings for the
 * bare name, which has lost its context: the model may list "E471 (from soy)" as "E471".
 */
function assessNameByRules(
  { name, englishName }: ModelIngredient,
  printed: IngredientAssessment[],
): IngredientAssessment[] {
  const recognized = printed.filter(({ ruleId }) => ruleId !== 'unrecognized');
  const byName = recognized.length > 0 ? recognized : findFlaggedAssessments(name);
  if (byName.some(({ status }) => status !== 'halal')) return byName;

  const byEnglishName = findFlaggedAssessments(englishName)
    .filter(({ status }) => byName.length === 0 || status === 'haram')
    .map((assessment) => ({ ...assessment, name }));
  return byEnglishName.length > 0 ? byEnglishName : byName;
}

function assessModelIngredient(
  ingredient: ModelIngredient,
  printed: IngredientAssessment[],
): IngredientAssessment[] {
  const { name, status, reason, category } = ingredient;
  const byRules = assessNameByRules(ingredient, printed);
  if (getMaxSeverity(byRules) >= getSeverity(status)) return byRules;
  if (status === 'halal') return [{ name, status, ruleId: 'permitted' }];
  return [{ name, status, ruleId: RULE_ID_BY_CATEGORY[category], modelReason: reason.trim() }];
}

/** Gives each ingredient the stricter of the model's status and the rules' status. */
export function applyModelIngredients(
  printed: IngredientAssessment[],
  modelIngredients: ModelIngredient[],
): IngredientAssessment[] {
  const printedKeys = printed.map(({ name }) => createNameKey(name));
  const modelKeys = modelIngredients.map(({ name }) => createNameKey(name));
  const listedByModel = modelIngredients.flatMap((ingredient, modelIndex) =>
    assessModelIngredient(
      ingredient,
      printed.filter((_, index) => printedKeys[index] === modelKeys[modelIndex]),
    ),
  );
  const omittedByModel = printed.filter(({ ruleId }, index) => {
    const key = printedKeys[index] ?? '';
    if (modelKeys.includes(key)) return false;
    return ruleId !== 'unrecognized' || !modelKeys.some((modelKey) => modelKey.includes(key));
  });
  return [...listedByModel, ...omittedByModel];
}

/** Adds what the rules flag only in the English translation of the label. */
export function applyTranslation(
  assessments: IngredientAssessment[],
  { englishTranslation, correctedRuleIds = [] }: ModelReading,
): IngredientAssessment[] {
  const additions = findFlaggedAssessments(englishTranslation).filter(
    (finding) =>
      !correctedRuleIds.includes(finding.ruleId) &&
      !assessments.some(
        ({ ruleId, status }) => ruleId === finding.ruleId && status === finding.status,
      ),
  );
  return [...assessments, ...additions];
}
