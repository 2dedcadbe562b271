import { isFlagged, removeNegatedTerms } from './remove-negated-terms';
import type { LabelItem } from './split-ingredients';
import type { TermDefinition, Role } from './vocabulary-schema';

/** What the label says about a name: it is in the product, may be in it, is not, or none of these. */
export type Clause = 'ingredient' | 'trace' | 'free-from' | 'statement';

/** A part of an item without a conjunction: "salt and pepper" has two. It bounds a qualifier. */
export interface Phrase {
  clause: Clause;
  terms: TermDefinition[];
}

export interface ParsedIngredient extends LabelItem {
  phrases: Phrase[];
}

const CLAUSE_BY_ROLE: Partial<Record<Role, Clause>> = {
  header: 'ingredient',
  'trace-marker': 'trace',
  'statement-marker': 'statement',
};

function hasRole({ terms }: LabelItem, role: Role): boolean {
  return terms.some((term) => term.role === role);
}

function isSameStatement(item: LabelItem, other: LabelItem | undefined): boolean {
  return item.sentenceIndex === other?.sentenceIndex && item.lineIndex === other.lineIndex;
}

/** "Free from gluten", "This product does not contain pork", "No pork", but not "No added sugar". */
function startsFreeFromList({ terms }: LabelItem): boolean {
  const firstTerm = terms.find(({ role }) => role !== 'descriptor' && role !== 'connector');
  if (firstTerm?.role === 'free-from-marker') return true;
  return terms[0]?.role === 'negation-prefix' && isFlagged(terms[1]);
}

/**
 * Returns how many items a sentence such as "Free from pork, alcohol and gelatin" covers, or 0.
 * Without the closing conjunction nothing shows where the list ends and ingredients resume. After
 * a plain "no" only "or" closes a list: "No beef, only pork and chicken" is not one.
 */
function countFreeFromItems(items: LabelItem[], firstItem: LabelItem, startIndex: number): number {
  for (let index = startIndex; index < items.length; index++) {
    const item = items[index];
    if (!item || !isSameStatement(item, firstItem) || item.bracketDepth > 0) break;
    if (hasRole(item, 'inclusion') || item.terms.some(({ role }) => CLAUSE_BY_ROLE[role])) break;
    const conjunction = item.terms.find(({ role }) => role === 'conjunction');
    if (!conjunction) continue;
    const closesList =
      item === firstItem ||
      conjunction.qualifier === 'disjunction' ||
      hasRole(firstItem, 'free-from-marker');
    return closesList ? index - startIndex + 1 : 0;
  }
  return 0;
}

function splitPhrases(terms: TermDefinition[], initialClause: Clause): Phrase[] {
  let phrase: Phrase = { clause: initialClause, terms: [] };
  const phrases = [phrase];
  for (const term of terms) {
    const clause = CLAUSE_BY_ROLE[term.role];
    if (clause || term.role === 'conjunction' || term.role === 'inclusion') {
      phrase = { clause: clause ?? phrase.clause, terms: [] };
      phrases.push(phrase);
    } else {
      phrase.terms.push(term);
    }
  }
  return phrases;
}

/** A clause runs from its marker to the end of its sentence, line or bracket, or to the next marker. */
export function assignClauses(items: LabelItem[]): ParsedIngredient[] {
  let clause: Clause = 'ingredient';
  let clauseDepth = 0;
  let freeFromEndIndex = 0;

  return items.map((item, index) => {
    const startsStatement = !isSameStatement(item, items[index - 1]);
    if (startsStatement || item.bracketDepth < clauseDepth) clause = 'ingredient';
    if (startsStatement && startsFreeFromList(item)) {
      // A claim that opens the label may run into the ingredients: "Free from gluten, pork and salt".
      freeFromEndIndex = index === 0 ? 0 : index + countFreeFromItems(items, item, index);
      clause = freeFromEndIndex > index ? 'ingredient' : 'statement';
      clauseDepth = item.bracketDepth;
    }
    if (index < freeFromEndIndex) {
      return { ...item, phrases: splitPhrases(item.terms, 'free-from') };
    }

    const phrases = splitPhrases(removeNegatedTerms(item.terms), clause);
    const lastClause = phrases.at(-1)?.clause ?? clause;
    if (lastClause !== clause) clauseDepth = item.bracketDepth;
    clause = lastClause;
    return { ...item, phrases };
  });
}
