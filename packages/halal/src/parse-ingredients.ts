import { assignClauses, type ParsedIngredient } from './assign-clauses';
import { cleanLabelText } from './normalize-text';
import { splitIngredients } from './split-ingredients';
import { tokenizeLabel, type Token } from './tokenize-label';
import { unwrapLines } from './unwrap-lines';

export interface ParsedLabel {
  /** In printed order; the parts of a compound ingredient follow it. */
  ingredients: ParsedIngredient[];
  /** True when the text itself shows that part of the list is missing. */
  isCutOff: boolean;
}

const UNFINISHED_ENDINGS = ['...', ',', '،', '、', ':', '(', '['];
/** An ellipsis that starts the text, or placeholder marks in the position of an ingredient. */
const GAP_PATTERN = /^\.\.\.|\[\.\.\.\]|\?\?\?|[,،] ?(?:\.\.\.|[#?\ufffd]+) ?[,،]/;

function countTokens(tokens: Token[], kind: Token['kind']): number {
  return tokens.filter((token) => token.kind === kind).length;
}

/** True when the last word is "and", "with", "of" or a fragment, or lies in an unclosed bracket. */
function endsMidItem(tokens: Token[], lastItem: ParsedIngredient): boolean {
  const lastToken = tokens.at(-1);
  if (lastToken?.kind !== 'word') return false;
  const lastRole = lastItem.terms.at(-1)?.role;
  if (lastRole === 'conjunction' || lastRole === 'inclusion') return true;
  if (lastRole === 'descriptor' && /^[a-z]{2}$/.test(lastItem.name)) return true;
  // The "D" of "vitamins A, D" reads as a French connector.
  if (lastRole === 'connector' && lastToken.value.length > 1) return true;
  return lastItem.bracketDepth > 0 && countTokens(tokens, 'open') > countTokens(tokens, 'close');
}

/** Text that breaks off in a trace warning or in storage advice still has its whole list. */
function endsMidList(
  text: string,
  tokens: Token[],
  lastItem: ParsedIngredient | undefined,
): boolean {
  if (!lastItem) return false;
  if (lastItem.phrases.at(-1)?.clause !== 'ingredient' && lastItem.bracketDepth === 0) return false;
  return (
    UNFINISHED_ENDINGS.some((ending) => text.endsWith(ending)) || endsMidItem(tokens, lastItem)
  );
}

export function parseIngredients(labelText: string): ParsedLabel {
  const text = cleanLabelText(labelText).trim();
  const tokens = unwrapLines(text, tokenizeLabel(text));
  const items = splitIngredients(text, tokens);
  const ingredients = assignClauses(items);
  const isCutOff =
    GAP_PATTERN.test(text) ||
    items.some(({ terms }) => terms.some(({ role }) => role === 'gap-marker')) ||
    endsMidList(text, tokens, ingredients.at(-1));
  return { ingredients, isCutOff };
}
