import { getRule } from './rules';
import type { Meaning } from './vocabulary-schema';

function isFlagged(term: Meaning | undefined): boolean {
  if (!term || term.ruleId === 'unrecognized') return false;
  return getRule(term.ruleId).status !== 'halal';
}

/**
 * Removes what an item says is absent. A prefix covers the flagged terms directly after it
 * ("sans gélatine de porc", "no pork or alcohol") and a suffix the one directly before it. Any
 * other word ends the negation, so "no nitrite bacon" and "gluten-free pork" keep their pork.
 */
export function removeNegatedTerms(terms: Meaning[]): Meaning[] {
  const remainingTerms: Meaning[] = [];
  let isNegating = false;
  terms.forEach((term, index) => {
    const hasSuffix = terms[index + 1]?.role === 'negation-suffix';
    if ((isNegating || hasSuffix) && isFlagged(term)) return;
    remainingTerms.push(term);
    if (term.role !== 'connector' && term.qualifier !== 'disjunction') {
      isNegating = term.role === 'negation-prefix' || term.role === 'free-from-marker';
    }
  });
  return remainingTerms;
}
