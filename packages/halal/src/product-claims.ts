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

function isDenial(term: TermDefinition | undefined): boolean {
  return term?.role === 'denial' || term?.role === 'negation-prefix';
}

/** The denial can lie in a neighbouring item: "Not⏎suitable for vegans", "Vegan - no". */
function isDenied(items: ParsedIngredient[], index: number): boolean {
  const nextTerms = items[index + 1]?.terms ?? [];
  return [
    items[index - 1]?.terms.at(-1),
    ...(items[index]?.terms ?? []),
    nextTerms.length === 1 ? nextTerms[0] : undefined,
  ].some(isDenial);
}

/** In "chicken, halal, gelatin" the word describes its neighbour. */
function isInsideList(items: ParsedIngredient[], item: ParsedIngredient): boolean {
  const sentence = items.filter(({ sentenceIndex }) => sentenceIndex === item.sentenceIndex);
  const index = sentence.indexOf(item);
  return (
    sentence.slice(0, index).some(isKnownIngredient) &&
    sentence.slice(index).some(isKnownIngredient)
  );
}

/** Finds the claims that stand by themselves: "Vegan", "Halal certified by JAKIM". */
export function findProductClaims(items: ParsedIngredient[]): Claim[] {
  return items.flatMap((item, index) => {
    const { terms, parent, children, isFootnote } = item;
    // Any words may follow "certified by" or "suitable for vegans".
    const markerIndex = terms.findIndex(({ role }) => role === 'statement-marker');
    const hasMarker = markerIndex >= 0;
    const leadingTerms = hasMarker ? terms.slice(0, markerIndex) : terms;
    const claims = terms.slice(0, leadingTerms.length + 1).flatMap(({ claim }) => claim ?? []);
    if (claims.length === 0 || parent || isFootnote) return [];
    if (isDenied(items, index)) return [];
    if (!hasMarker && isInsideList(items, item)) return [];
    const wording = [...leadingTerms, ...children.flatMap((child) => child.terms)];
    return wording.every(isClaimWording) ? claims : [];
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
