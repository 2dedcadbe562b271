import type { Clause, ParsedIngredient } from './assign-clauses';
import { countStopSeparatedItems, findProseItems } from './find-prose-items';
import { findQualifiers, hasQualifier } from './find-qualifiers';
import type { IngredientAssessment } from './ingredient-assessment';
import { getSeverity } from './rule-schema';
import { getRule, UNSPECIFIC_RULE_IDS } from './rules';
import type { TermDefinition } from './vocabulary-schema';

const NAMELESS_ROLES = new Set(['descriptor', 'connector']);

function selectRuleId(
  ingredient: ParsedIngredient,
  terms: TermDefinition[],
  termIndex: number,
): string {
  const { ruleId = 'unrecognized', overrides } = terms[termIndex] ?? {};
  if (!overrides) return ruleId;
  const qualifiers: string[] = findQualifiers(ingredient, terms, termIndex);
  const override = Object.entries(overrides).find(([qualifier]) => qualifiers.includes(qualifier));
  return override?.[1] ?? ruleId;
}

/** Outside the list proper a haram term is doubtful. Returns undefined for a term to ignore. */
function applyClause(ruleId: string, clause: Clause): string | undefined {
  if (clause === 'ingredient') return ruleId;
  const { status } = getRule(ruleId);
  if (clause === 'free-from' || status === 'halal') return undefined;
  // Nutrition and storage text is full of unknown words and of "fat".
  if (UNSPECIFIC_RULE_IDS.includes(ruleId) || (clause === 'trace' && ruleId === 'seafood'))
    return undefined;
  if (status === 'doubtful') return ruleId;
  return clause === 'trace' && ruleId === 'pig' ? 'pork-traces' : 'mentioned';
}

/** Orders by status; within a status a specific rule outranks the catch-all one. */
function getPriority({ status, ruleId }: IngredientAssessment): number {
  const isSpecific = ruleId !== 'permitted' && ruleId !== 'unrecognized';
  return getSeverity(status) * 2 + (isSpecific ? 1 : 0);
}

/** Keeps the strictest findings, one a rule: "pork gelatin" is reported as pork alone. */
function selectStrictestAssessments(assessments: IngredientAssessment[]): IngredientAssessment[] {
  const topPriority = assessments.reduce((top, next) => Math.max(top, getPriority(next)), 0);
  const byRuleId = new Map<string, IngredientAssessment>();
  for (const assessment of assessments) {
    if (getPriority(assessment) < topPriority) continue;
    if (!byRuleId.get(assessment.ruleId)?.additive) byRuleId.set(assessment.ruleId, assessment);
  }
  return [...byRuleId.values()];
}

function assessTerms(ingredient: ParsedIngredient): IngredientAssessment[] {
  const assessments: IngredientAssessment[] = [];
  for (const { clause, terms } of ingredient.phrases) {
    terms.forEach(({ role, additive }, termIndex) => {
      if (role !== 'substance') return;
      const ruleId = applyClause(selectRuleId(ingredient, terms, termIndex), clause);
      if (!ruleId) return;
      const assessment = { name: ingredient.name, status: getRule(ruleId).status, ruleId };
      assessments.push(additive ? { ...assessment, additive } : assessment);
    });
  }
  return assessments;
}

/**
 * True for an item that stands between two ingredients but names no substance: a misprint such as
 * "por", or a drink named by an adjective, such as "brut". The "D" of "vitamins A, D, E" is neither.
 */
function isUnnamedIngredient(
  ingredients: ParsedIngredient[],
  index: number,
  stopSeparatedCount: number,
): boolean {
  const [previous, item, next] = [
    ingredients[index - 1],
    ingredients[index],
    ingredients[index + 1],
  ];
  if (!previous || !item || item.parent || item.children.length > 0) return false;
  return (
    (previous.sentenceIndex === next?.sentenceIndex || index < stopSeparatedCount) &&
    /\p{L}{2}/u.test(item.name) &&
    item.phrases.every(({ clause }) => clause === 'ingredient') &&
    item.terms.every(({ role, qualifier }) => NAMELESS_ROLES.has(role) && !qualifier)
  );
}

/** True for a number in the position of an additive code that matches no additive: "colour 199". */
function hasUnknownCode(item: ParsedIngredient): boolean {
  const pattern = hasQualifier(item, 'additive-class')
    ? /\b\d{3,4}[a-z]?$/i
    : /^[a-z]?\d{2,3}[\dl][a-z]?$/i;
  return (
    pattern.test(item.name) &&
    item.phrases.every(({ clause }) => clause === 'ingredient') &&
    item.terms.at(-1)?.role !== 'substance' &&
    !item.terms.at(-2)?.additive
  );
}

/**
 * Applies the rules. A remark that names no substance, such as "(organic)", gets no assessment. Nor
 * does the text around the list, such as a recipe tip, unless a rule matches it.
 */
export function classifyIngredients(ingredients: ParsedIngredient[]): IngredientAssessment[] {
  const proseItems = findProseItems(ingredients);
  const stopSeparatedCount = countStopSeparatedItems(ingredients);
  return ingredients.flatMap((ingredient, index) => {
    const assessments = assessTerms(ingredient);
    if (hasUnknownCode(ingredient) || isUnnamedIngredient(ingredients, index, stopSeparatedCount)) {
      assessments.push({ name: ingredient.name, status: 'doubtful', ruleId: 'unrecognized' });
    }
    return selectStrictestAssessments(assessments).filter(
      ({ ruleId }) => ruleId !== 'unrecognized' || !proseItems.has(ingredient),
    );
  });
}
