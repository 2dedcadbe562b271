import { matchTerms } from './match-terms';
import { removeDeniedClaims, removeQuestionedClaims } from './remove-negated-terms';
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
  /** Counts only the line breaks that end an ingredient. */
  lineIndex: number;
  /** True for "*halal", which describes only the ingredients that have the same mark. */
  isFootnote: boolean;
}

/** How many characters from an item its footnote mark or question mark can be: "(halal) ?". */
const MAX_MARK_DISTANCE = 3;

function readWords(
  text: string,
  wordTokens: Token[],
): Pick<LabelItem, 'name' | 'terms' | 'isFootnote'> {
  const start = wordTokens[0]?.start ?? 0;
  const end = wordTokens.at(-1)?.end ?? 0;
  const terms = removeDeniedClaims(matchTerms(wordTokens.map(({ value }) => value)));
  const isQuestion =
    terms[0]?.qualifier === 'interrogative' ||
    /[?؟]/.test(text.slice(start, end + MAX_MARK_DISTANCE));
  return {
    name: text.slice(start, end).replace(/\s+/g, ' '),
    terms: isQuestion ? removeQuestionedClaims(terms) : terms,
    isFootnote: /[*†‡°]\)? ?$/.test(text.slice(Math.max(0, start - MAX_MARK_DISTANCE), start)),
  };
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
  let lineIndex = 0;

  function finishItem(): void {
    if (wordTokens.length === 0) return;
    currentItem = {
      ...readWords(text, wordTokens),
      parent: colonOwner ?? bracketOwners.at(-1),
      children: [],
      bracketDepth: bracketOwners.length,
      sentenceIndex,
      lineIndex,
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
    if (token.kind === 'line-break') lineIndex++;
    if (token.kind === 'stop') {
      bracketOwners = [];
      sentenceIndex++;
    }
  }
  finishItem();
  return items;
}
