import type { ParsedIngredient } from './assign-clauses';
import { isKnownIngredient } from './find-prose-items';
import type { IngredientAssessment } from './ingredient-assessment';
import type { Claim, TermDefinition } from './vocabulary-schema';

interface ClaimEffect {
  claim: Claim;
  /** Replaces each of `answeredRuleIds`. */
  ruleId: string;
  answeredRuleIds: string[];
  /** A finding under one of these shows that the claim is not about the whole product. */
  conflictingRuleIds: string[];
}

const UNKNOWN_SOURCE_RULE_IDS = ['mixed-origin', 'unstated-source', 'rennet', 'cheese'];
const UNKNOWN_SLAUGHTER_RULE_IDS = ['meat', 'animal-derivative', 'gelatin'];

/** No claim answers a doubt on which schools or certifiers differ, such as carmine or alcohol. */
const CLAIM_EFFECTS: ClaimEffect[] = [
  {
    claim: 'vegetarian',
    ruleId: 'declared-vegetarian',
    answeredRuleIds: UNKNOWN_SOURCE_RULE_IDS,
    conflictingRuleIds: ['pig', 'blood', 'horse', 'seafood', ...UNKNOWN_SLAUGHTER_RULE_IDS],
  },
  {
    claim: 'halal',
    ruleId: 'declared-halal',
    answeredRuleIds: [...UNKNOWN_SOURCE_RULE_IDS, ...UNKNOWN_SLAUGHTER_RULE_IDS],
    conflictingRuleIds: ['pig', 'blood', 'alcohol', 'alcoholic-drink'],
  },
];

function isClaimWording({ claim, qualifier, role }: TermDefinition): boolean {
  if (role === 'conjunction') return qualifier !== 'disjunction';
  return claim !== undefined || qualifier === 'certification';
}

function isDenial({ role }: TermDefinition): boolean {
  return role === 'denial' || role === 'negation-prefix';
}

/** True for an item that may deny or restrict what follows: "Not suitable for coeliacs, vegans". */
function mayRestrictClaim({ terms, isFootnote }: ParsedIngredient): boolean {
  return isFootnote || terms.some((term) => isDenial(term) || term.ruleId === 'unrecognized');
}

/** The claims of an item that says nothing else. Any words may follow "certified by". */
function listStatedClaims({ terms, children }: ParsedIngredient): Claim[] {
  const markerIndex = terms.findIndex(({ role }) => role === 'statement-marker');
  const leadingTerms = markerIndex >= 0 ? terms.slice(0, markerIndex) : terms;
  const wording = [...leadingTerms, ...children.flatMap((child) => child.terms)];
  if (!wording.every(isClaimWording) || terms.some(isDenial)) return [];
  return terms.slice(0, leadingTerms.length + 1).flatMap(({ claim }) => claim ?? []);
}

function describesProduct(item: ParsedIngredient, items: ParsedIngredient[]): boolean {
  if (item.parent || item.isFootnote || item.phrases[0]?.clause !== 'ingredient') return false;
  const sentence = items.filter(({ sentenceIndex }) => sentenceIndex === item.sentenceIndex);
  const itemsBefore = sentence.slice(0, sentence.indexOf(item));
  const itemsAfter = sentence.slice(itemsBefore.length + 1);
  // The second condition finds "Vegan - no".
  if (itemsBefore.some(mayRestrictClaim) || itemsAfter[0]?.terms.every(isDenial)) return false;
  if (item.phrases.at(-1)?.clause === 'statement') return true;
  // In "chicken, halal, gelatin" the word describes its neighbour.
  return !(itemsBefore.some(isKnownIngredient) && itemsAfter.some(isKnownIngredient));
}

/** Finds the claims that stand by themselves: "Vegan", "Halal certified by JAKIM". */
export function findProductClaims(items: ParsedIngredient[]): Claim[] {
  return items.flatMap((item) => {
    const claims = listStatedClaims(item);
    return claims.length > 0 && describesProduct(item, items) ? claims : [];
  });
}

/** Clears the doubts that `claims` answer. A finding that only the model made is kept. */
export function applyProductClaims(
  assessments: IngredientAssessment[],
  claims: Claim[],
): IngredientAssessment[] {
  const effects = CLAIM_EFFECTS.filter(
    ({ claim, conflictingRuleIds }) =>
      claims.includes(claim) &&
      !assessments.some(({ ruleId }) => conflictingRuleIds.includes(ruleId)),
  );
  return assessments.map((assessment) => {
    const effect = effects.find(({ answeredRuleIds }) =>
      answeredRuleIds.includes(assessment.ruleId),
    );
    if (!effect || assessment.modelReason !== undefined) return assessment;
    return { ...assessment, status: 'halal', ruleId: effect.ruleId };
  });
}
