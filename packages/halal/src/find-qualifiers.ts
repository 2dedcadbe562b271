import type { ParsedIngredient } from './assign-clauses';
import type { LabelItem } from './split-ingredients';
import type { Meaning, Qualifier } from './vocabulary-schema';

function isSubstance({ role }: Meaning): boolean {
  return role === 'substance';
}

function hasQualifier({ terms }: LabelItem, qualifier: Qualifier): boolean {
  return terms.some((term) => term.qualifier === qualifier);
}

function listQualifiers(terms: Meaning[]): Qualifier[] {
  return terms.flatMap(({ qualifier }) => qualifier ?? []);
}

/**
 * "Vegetable glycerin", "gélatine de poisson". If the phrase names another substance, as
 * "vegetable oil gelatin" does after a lost comma, the qualifier may belong to that one instead.
 */
function findPhraseQualifiers(otherTerms: Meaning[]): Qualifier[] {
  const otherSubstances = otherTerms.filter(isSubstance);
  const qualifiers = listQualifiers(otherTerms);
  if (otherSubstances.some(({ qualifier, ruleId }) => !qualifier && ruleId === 'permitted')) {
    return ['named'];
  }
  // In "viande de bœuf halal" the declaration covers both terms, but a source covers only one.
  if (otherSubstances.some(({ qualifier }) => !qualifier)) {
    return qualifiers.includes('halal') ? ['halal', 'named'] : ['named'];
  }
  return otherSubstances.length > 0 ? [...qualifiers, 'named'] : qualifiers;
}

/** "E471 (origine végétale)". "(contains soy)" is an allergen warning and states no source. */
function findChildQualifiers({ children }: LabelItem): Qualifier[] {
  const childTerms = children.flatMap(({ terms }) => terms);
  if (childTerms[0]?.role === 'inclusion') return [];
  const qualifiers = [...new Set(listQualifiers(childTerms))].filter(
    (qualifier) =>
      qualifier === 'vegetarian-rennet' ||
      children.every((child) => hasQualifier(child, qualifier)),
  );
  return childTerms.some(isSubstance) ? [...qualifiers, 'itemized', 'named'] : qualifiers;
}

/** "Vegetable emulsifiers (471)", "vanilla extract (water, alcohol)", "lecithin (emulsifier)". */
function findParentQualifiers({ parent }: LabelItem): Qualifier[] {
  if (!parent) return [];
  const qualifiers: Qualifier[] = [];
  if (hasQualifier(parent, 'additive-class') && hasQualifier(parent, 'plant')) {
    qualifiers.push('crop');
  }
  if (hasQualifier(parent, 'flavour') || hasQualifier(parent, 'extract')) {
    qualifiers.push('in-flavouring');
  }
  if (hasQualifier(parent, 'vinegar')) qualifiers.push('vinegar');
  if (parent.children.length === 1 && parent.terms.some(isSubstance)) qualifiers.push('named');
  return qualifiers;
}

/** How many terms on each side can qualify a term. The bound keeps unpunctuated text linear. */
const MAX_QUALIFIER_DISTANCE = 8;

/** Returns what qualifies `phraseTerms[termIndex]`. Nothing crosses a comma or a conjunction. */
export function findQualifiers(
  item: ParsedIngredient,
  phraseTerms: Meaning[],
  termIndex: number,
): Qualifier[] {
  const termsBefore = phraseTerms.slice(Math.max(0, termIndex - MAX_QUALIFIER_DISTANCE), termIndex);
  const termsAfter = phraseTerms.slice(termIndex + 1, termIndex + 1 + MAX_QUALIFIER_DISTANCE);
  // In "gelatin and E471 (vegetable)" the bracket describes only the last phrase.
  const precedesBracket = phraseTerms === item.phrases.at(-1)?.terms;
  return [
    ...findPhraseQualifiers([...termsBefore, ...termsAfter]),
    ...(precedesBracket ? findChildQualifiers(item) : []),
    ...findParentQualifiers(item),
  ];
}
