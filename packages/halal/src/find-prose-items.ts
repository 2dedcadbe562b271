import type { ParsedIngredient } from './assign-clauses';

// The numeric constants are heuristics with no recorded derivation. To measure a change, run
// `npm run evaluate -- halal`.

const MAX_TITLE_ITEM_COUNT = 3;
const MIN_PROSE_WORD_COUNT = 5;

function isListHeader({ terms, children }: ParsedIngredient): boolean {
  return terms.at(-1)?.role === 'header' && children.length > 0;
}

/** The product's name, up to and including "Ingredients:". */
function findTitleItems(items: ParsedIngredient[]): ParsedIngredient[] {
  return items.slice(0, items.slice(0, MAX_TITLE_ITEM_COUNT).findIndex(isListHeader) + 1);
}

/** "Filling: …", "Topped with …". */
function isRecipeContinuation({ parent, terms }: ParsedIngredient): boolean {
  const isComponent = parent?.terms.every(
    ({ role, ruleId }) => role !== 'statement-marker' && ruleId !== 'unrecognized',
  );
  return isComponent === true || terms.slice(0, 2).some(({ role }) => role === 'inclusion');
}

/** True for an item of the list proper in which every word is known and one names a substance. */
export function isKnownIngredient({ phrases, terms }: ParsedIngredient): boolean {
  return (
    phrases.every(({ clause }) => clause === 'ingredient') &&
    terms.some(({ role }) => role === 'substance') &&
    terms.every(({ ruleId }) => ruleId !== 'unrecognized')
  );
}

/** Returns how many items belong to a list such as "Sugar. Cocoa. Salt.", or 0 for any other list. */
export function countStopSeparatedItems(items: ParsedIngredient[]): number {
  const hasOtherSeparator = items.some(
    ({ parent, phrases, sentenceIndex }, index) =>
      !parent &&
      phrases[0]?.clause === 'ingredient' &&
      sentenceIndex === items[index - 1]?.sentenceIndex,
  );
  return hasOtherSeparator ? 0 : items.map(isKnownIngredient).lastIndexOf(true) + 1;
}

/**
 * After the sentence that holds the list: a long run of words, or anything that follows a trace
 * warning or storage advice, until the recipe continues.
 */
function findTrailingItems(items: ParsedIngredient[]): ParsedIngredient[] {
  const firstListItem = items.find(
    ({ sentenceIndex, phrases }, index) =>
      sentenceIndex === items[index + 1]?.sentenceIndex && phrases.at(-1)?.clause === 'ingredient',
  );
  const listSentenceIndex = firstListItem?.sentenceIndex ?? Infinity;
  const trailingItems: ParsedIngredient[] = [];
  let hasListEnded = false;
  for (const item of items.slice(countStopSeparatedItems(items))) {
    if (item.sentenceIndex <= listSentenceIndex) continue;
    if (item.phrases.at(-1)?.clause !== 'ingredient') hasListEnded = true;
    else if (isRecipeContinuation(item)) hasListEnded = false;
    const isLong = item.name.split(' ').length >= MIN_PROSE_WORD_COUNT;
    if (hasListEnded || (isLong && !isRecipeContinuation(item))) trailingItems.push(item);
  }
  return trailingItems;
}

/** Returns the items around the list, whose unknown words are not unknown ingredients. */
export function findProseItems(items: ParsedIngredient[]): Set<ParsedIngredient> {
  return new Set([...findTitleItems(items), ...findTrailingItems(items)]);
}
