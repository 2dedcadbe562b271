import type { IngredientAssessment } from '@companion/halal/ingredient-assessment';
import { getSeverity } from '@companion/halal/rule-schema';

/** Ingredients that share one reason. */
export interface Finding extends Pick<IngredientAssessment, 'status' | 'ruleId' | 'modelReason'> {
  key: string;
  ingredients: IngredientAssessment[];
}

function compareFindings(left: Finding, right: Finding): number {
  return (
    getSeverity(right.status) - getSeverity(left.status) ||
    Number(left.ruleId === 'unrecognized') - Number(right.ruleId === 'unrecognized')
  );
}

/** Groups the ingredients that need a remark, strictest first, with unrecognized ones after known doubts. */
export function groupFindings(ingredients: IngredientAssessment[]): Finding[] {
  const findings = new Map<string, Finding>();
  for (const ingredient of ingredients) {
    const { status, ruleId, modelReason } = ingredient;
    // A harmless additive that is printed as a number still needs its name.
    const isCode = ingredient.additive !== undefined && /\d{3}/.test(ingredient.name);
    if (ruleId === 'permitted' && !isCode) continue;
    const key = JSON.stringify([status, ruleId, modelReason]);
    const finding = findings.get(key) ?? { key, status, ruleId, modelReason, ingredients: [] };
    finding.ingredients.push(ingredient);
    findings.set(key, finding);
  }
  return [...findings.values()].sort(compareFindings);
}
