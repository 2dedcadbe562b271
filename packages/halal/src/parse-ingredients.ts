import { assignClauses, type ParsedIngredient } from './assign-clauses';
import { cleanLabelText } from './normalize-text';
import { splitIngredients, type LabelItem } from './split-ingredients';
import { tokenizeLabel, type Token } from './tokenize-label';

export interface ParsedLabel {
  /** In printed order; the parts of a compound ingredient follow it. */
  ingredients: ParsedIngredient[];
  /** True when the text itself shows that part of the list is missing. */
  isCutOff: boolean;
}

const UNFINISHED_ENDINGS = ['...', ',', '،', '、', ':', '(', '['];
const GAP_PATTERN = /\[\.\.\.\]|\?\?\?/;

function countTokens(tokens: Token[], kind: Token['kind']): number {
  return tokens.filter((token) => token.kind === kind).length;
}

/** True when the last word is "and", or lies inside a bracket that nothing on the label closes. */
function endsMidList(tokens: Token[], items: LabelItem[]): boolean {
  const lastItem = items.at(-1);
  if (!lastItem || tokens.at(-1)?.kind !== 'word') return false;
  if (lastItem.terms.at(-1)?.role === 'conjunction') return true;
  return lastItem.bracketDepth > 0 && countTokens(tokens, 'open') > countTokens(tokens, 'close');
}

export function parseIngredients(labelText: string): ParsedLabel {
  const text = cleanLabelText(labelText).trim();
  const tokens = tokenizeLabel(text);
  const items = splitIngredients(text, tokens);
  const isCutOff =
    UNFINISHED_ENDINGS.some((ending) => text.endsWith(ending)) ||
    GAP_PATTERN.test(text) ||
    endsMidList(tokens, items) ||
    items.some(({ terms }) => terms.some(({ role }) => role === 'gap-marker'));
  return { ingredients: assignClauses(items), isCutOff };
}
