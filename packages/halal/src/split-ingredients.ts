import { matchTerms } from './match-terms';
import { removeDeniedClaims } from './remove-negated-terms';
import type { Token } from './tokenize-label';
import type { TermDefinition } from './vocabulary-schema';

/** The words between two punctuation marks. */
export interface LabelItem {
  /** As printed. */
  name: string;
  terms: TermDefinition[];
  /** The item whose bracket or colon introduces this one. */
  parent?: LabelItem;
  children: LabelItem[];
  bracketDepth: number;
  sentenceIndex: number;
}

/**
 * Returns the items in printed order. A stray closing bracket acts as a comma, and a full stop
 * closes every open bracket, so that one misprint cannot nest the rest of the label under one item.
 */
export function splitIngredients(text: string, tokens: Token[]): LabelItem[] {
  const items: LabelItem[] = [];
  let bracketOwners: (LabelItem | undefined)[] = [];
  let colonOwner: LabelItem | undefined;
  let currentItem: LabelItem | undefined;
  let wordTokens: Token[] = [];
  let sentenceIndex = 0;

  function finishItem(): void {
    if (wordTokens.length === 0) return;
    currentItem = {
      name: text.slice(wordTokens[0]?.start, wordTokens.at(-1)?.end).replace(/\s+/g, ' '),
      terms: removeDeniedClaims(matchTerms(wordTokens.map(({ value }) => value))),
      parent: colonOwner ?? bracketOwners.at(-1),
      children: [],
      bracketDepth: bracketOwners.length,
      sentenceIndex,
    };
    currentItem.parent?.children.push(currentItem);
    items.push(currentItem);
    wordTokens = [];
  }

  for (const token of tokens) {
    if (token.kind === 'word') {
      wordTokens.push(token);
      continue;
    }
    finishItem();
    colonOwner = token.kind === 'colon' ? currentItem : undefined;
    if (token.kind === 'open') bracketOwners.push(currentItem);
    // After "cheese (12%)" the cheese is current again and owns the next bracket.
    currentItem = token.kind === 'close' ? bracketOwners.pop() : undefined;
    if (token.kind === 'stop') {
      bracketOwners = [];
      sentenceIndex++;
    }
  }
  finishItem();
  return items;
}
