import { getRule } from './rules';
import type { TermDefinition, Qualifier, Role } from './vocabulary-schema';

const CLAIM_QUALIFIERS: (Qualifier | undefined)[] = [
  'halal',
  'plant',
  'microbial',
  'vegetarian-rennet',
];
const CLAIM_ROLES: Role[] = ['negation-suffix', 'free-from-marker'];

export function isFlagged(term: TermDefinition | undefined): boolean {
  if (!term || term.ruleId === 'unrecognized') return false;
  return getRule(term.ruleId).status !== 'halal';
}

function isNegationPrefix(term: TermDefinition | undefined): boolean {
  return term?.role === 'negation-prefix' || term?.role === 'free-from-marker';
}

function isClaim({ role, qualifier }: TermDefinition): boolean {
  return CLAIM_QUALIFIERS.includes(qualifier) || CLAIM_ROLES.includes(role);
}

/** Removes what a question asks about: "is vegetable glycerin halal?" keeps its "vegetable". */
export function removeQuestionedClaims(terms: TermDefinition[]): TermDefinition[] {
  return terms.filter(
    (term, index) => !term.claim && !(index === terms.length - 1 && isClaim(term)),
  );
}

/** Removes the claim from "non-vegetarian", "not certified halal", "no halal" and "not pork free". */
export function removeDeniedClaims(terms: TermDefinition[]): TermDefinition[] {
  // Urdu, Bengali, Somali and Turkish put the denial last.
  if (terms.at(-1)?.role === 'denial') return terms.filter((term) => !isClaim(term));
  return terms.filter((term, index) => {
    if (!isClaim(term)) return true;
    const previousTerms = terms.slice(Math.max(0, index - 2), index);
    const isDenied = previousTerms.some(({ role }) => role === 'denial');
    return !isDenied && !isNegationPrefix(terms[index - 1]);
  });
}

/**
 * A prefix covers the flagged terms directly after it ("sans gélatine de porc"). Any other word
 * ends the negation, so "no nitrite bacon" keeps its bacon. "Or" resumes the negation of an item
 * that starts with one: "no colours or alcohol".
 */
function removeTermsAfterPrefix(terms: TermDefinition[]): TermDefinition[] {
  const remainingTerms: TermDefinition[] = [];
  let isNegating = false;
  for (const term of terms) {
    if (isNegating && isFlagged(term)) continue;
    remainingTerms.push(term);
    if (term.qualifier === 'disjunction') isNegating ||= isNegationPrefix(terms[0]);
    else if (term.role !== 'connector') isNegating = isNegationPrefix(term);
  }
  return remainingTerms;
}

/**
 * A suffix covers the term directly before it, so "gluten-free pork" keeps its pork. It covers a
 * whole item that holds nothing else: "pork and alcohol free".
 */
function removeTermsBeforeSuffix(terms: TermDefinition[]): TermDefinition[] {
  const coversItem =
    terms.at(-1)?.role === 'negation-suffix' &&
    terms.at(-2)?.role !== 'conjunction' &&
    terms.some(isFlagged) &&
    terms
      .slice(0, -1)
      .every((term) => isFlagged(term) || ['connector', 'conjunction'].includes(term.role));
  if (coversItem) return [];
  return terms.filter(
    (term, index) => !(terms[index + 1]?.role === 'negation-suffix' && isFlagged(term)),
  );
}

/** Removes what an item says is absent. */
export function removeNegatedTerms(terms: TermDefinition[]): TermDefinition[] {
  return removeTermsAfterPrefix(removeTermsBeforeSuffix(terms));
}
