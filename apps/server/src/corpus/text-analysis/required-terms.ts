import { z } from 'zod';
import type { AnalyzedText } from './analyze-text';

/** Groups of English synonyms, each a word or a short phrase. A text needs one of every group. */
export const requiredTermsSchema = z.array(z.array(z.string().min(1)).min(1)).min(1);

export type RequiredTerms = AnalyzedText[][];

/** A phrase may be interrupted by this many words: "make up" matches "make it up". */
const MAX_PHRASE_GAP = 2;

function isPhraseAtIndex(lexemes: string[], index: number, phrase: string[]): boolean {
  if (lexemes[index] !== phrase[0]) return false;
  if (phrase.length === 1) return true;
  for (let gap = 0; gap <= MAX_PHRASE_GAP; gap++) {
    if (isPhraseAtIndex(lexemes, index + 1 + gap, phrase.slice(1))) return true;
  }
  return false;
}

function containsPhrase({ lexemes, isTranslated }: AnalyzedText, phrase: AnalyzedText): boolean {
  if (isTranslated && phrase.terms.length > 1)
    return phrase.terms.every((term) => lexemes.includes(term));
  // Most phrases are absent, and the first condition rejects them far more cheaply than the second.
  return (
    phrase.lexemes.every((lexeme) => lexemes.includes(lexeme)) &&
    lexemes.some((_, index) => isPhraseAtIndex(lexemes, index, phrase.lexemes))
  );
}

/** The phrases of each group that `text` contains, or undefined when a group has none. */
export function matchRequiredTerms(
  groups: RequiredTerms,
  text: AnalyzedText,
): RequiredTerms | undefined {
  const matchedGroups: RequiredTerms = [];
  for (const phrases of groups) {
    const matchedPhrases = phrases.filter((phrase) => containsPhrase(text, phrase));
    if (matchedPhrases.length === 0) return undefined;
    matchedGroups.push(matchedPhrases);
  }
  return matchedGroups;
}
