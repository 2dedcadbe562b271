import type { ParsedIngredient } from './assign-clauses';
import type { LabelItem } from './split-ingredients';
import type { TermDefinition, Qualifier } from './vocabulary-schema';

function isSubstance({ role }: TermDefinition): boolean {
  return role === 'substance';
}

export function hasQualifier({ terms }: LabelItem, qualifier: Qualifier): boolean {
  return terms.some((term) => term.qualifier === qualifier);
}

function listQualifiers(terms: TermDefinition[]): Qualifier[] {
  return terms.flatMap(({ qualifier }) => qualifier ?? []);
}

/**
 * "Vegetable glycerin", "gélatine de poisson". If the phrase names another substance, as
 * "vegetable oil gelatin" does after a lost comma, the qualifier may belong to that one instead.
 */
function findPhraseQualifiers(otherTerms: TermDefinition[]): Qualifier[] {
  const otherSubstances = otherTerms.filter(isSubstance);
  const competitors = otherSubstances.filter(
    ({ qualifier }) => !qualifier || qualifier === 'dairy',
  );
  const qualifiers = listQualifiers(otherTerms);
  if (competitors.some(({ ruleId }) => ruleId === 'permitted')) return ['named'];
  // In "viande de bœuf halal" the declaration covers both terms, but a source covers only one.
  if (competitors.length > 0) return qualifiers.includes('halal') ? ['halal', 'named'] : ['named'];
  return otherSubstances.length > 0 ? [...qualifiers, 'named'] : qualifiers;
}

/** "Goat milk chocolate", "lait de vache et de chèvre", but not "butter goat curry". */
function isNextToDairy(termsBefore: TermDefinition[], termsAfter: TermDefinition[]): boolean {
  const isFood = (term: TermDefinition): boolean =>
    isSubstance(term) && term.qualifier !== 'lawful-species';
  const nearestFood = termsAfter.find(isFood) ?? termsBefore.filter(isFood).at(-1);
  return nearestFood?.qualifier === 'dairy';
}

/** These hold whatever else the phrase names: "bacon flavour crisps". */
function findAdjacentQualifiers(
  termsBefore: TermDefinition[],
  termsAfter: TermDefinition[],
): Qualifier[] {
  if (termsAfter[0]?.qualifier === 'flavour') return ['flavour'];
  return isNextToDairy(termsBefore, termsAfter) ? ['dairy'] : [];
}

/** False for "halal or kosher", where one alternative lacks `qualifier`. */
function qualifiesAllAlternatives({ terms }: LabelItem, qualifier: Qualifier): boolean {
  const alternatives: TermDefinition[][] = [[]];
  for (const term of terms) {
    if (term.role !== 'conjunction') alternatives.at(-1)?.push(term);
    else if (alternatives.at(-1)?.length) alternatives.push([]);
  }
  return alternatives.every((alternative) => listQualifiers(alternative).includes(qualifier));
}

/** "E471 (origine végétale)". "(contains soy)" is an allergen warning and states no source. */
function findChildQualifiers({ children }: LabelItem): Qualifier[] {
  const childTerms = children.flatMap(({ terms }) => terms);
  if (childTerms[0]?.role === 'inclusion') return [];
  const qualifiers = [...new Set(listQualifiers(childTerms))].filter(
    (qualifier) =>
      qualifier === 'vegetarian-rennet' ||
      children.every((child) => qualifiesAllAlternatives(child, qualifier)),
  );
  return childTerms.some(isSubstance) ? [...qualifiers, 'itemized', 'named'] : qualifiers;
}

/** "Vegetable emulsifiers (471)", or a last bracket that only states the source of the others. */
function statesPlantSource(additiveClass: LabelItem): boolean {
  if (hasQualifier(additiveClass, 'plant')) return true;
  const lastTerms = additiveClass.children.at(-1)?.terms ?? [];
  const qualifiers = listQualifiers(lastTerms);
  return (
    lastTerms.every(({ role }) => role === 'descriptor' || role === 'connector') &&
    qualifiers.length > 0 &&
    qualifiers.every((qualifier) => qualifier === 'plant')
  );
}

/** "Vanilla extract (water, alcohol)", "milk (cow, goat)", "lecithin (emulsifier)". */
function findParentQualifiers({ parent }: LabelItem): Qualifier[] {
  if (!parent) return [];
  const qualifiers: Qualifier[] = [];
  if (hasQualifier(parent, 'additive-class') && statesPlantSource(parent)) {
    qualifiers.push('crop');
  }
  if (hasQualifier(parent, 'flavour') || hasQualifier(parent, 'extract')) {
    qualifiers.push('in-flavouring');
  }
  if (hasQualifier(parent, 'vinegar')) qualifiers.push('vinegar');
  if (hasQualifier(parent, 'dairy')) qualifiers.push('dairy');
  if (parent.children.length === 1 && parent.terms.some(isSubstance)) qualifiers.push('named');
  return qualifiers;
}

/** How many terms on each side can qualify a term. The bound keeps unpunctuated text linear. */
const MAX_QUALIFIER_DISTANCE = 8;

/** Returns what qualifies `phraseTerms[termIndex]`. Nothing crosses a comma or a conjunction. */
export function findQualifiers(
  item: ParsedIngredient,
  phraseTerms: TermDefinition[],
  termIndex: number,
): Qualifier[] {
  const termsBefore = phraseTerms.slice(Math.max(0, termIndex - MAX_QUALIFIER_DISTANCE), termIndex);
  const termsAfter = phraseTerms.slice(termIndex + 1, termIndex + 1 + MAX_QUALIFIER_DISTANCE);
  // In "gelatin and E471 (vegetable)" the bracket describes only the last phrase.
  const precedesBracket = phraseTerms === item.phrases.at(-1)?.terms;
  return [
    ...findPhraseQualifiers([...termsBefore, ...termsAfter]),
    ...findAdjacentQualifiers(termsBefore, termsAfter),
    ...(precedesBracket ? findChildQualifiers(item) : []),
    ...findParentQualifiers(item),
  ];
}
