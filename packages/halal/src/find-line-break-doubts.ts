import { assignClauses } from './assign-clauses';
import { classifyIngredients } from './classify-ingredients';
import type { IngredientAssessment } from './ingredient-assessment';
import { cleanLabelText } from './normalize-text';
import { UNSPECIFIC_RULE_IDS } from './rules';
import { splitIngredients } from './split-ingredients';
import { tokenizeLabel, type Token } from './tokenize-label';
import { unwrapLines } from './unwrap-lines';

/** Reads each line break between two words that `unwrapLines` removes as a comma instead. */
function separateWrappedLines(text: string): Token[] {
  const tokens = tokenizeLabel(text);
  const keptTokens = new Set(unwrapLines(text, tokens));
  return tokens.flatMap((token, index): Token[] => {
    if (keptTokens.has(token)) return [token];
    const isBetweenWords = tokens[index - 1]?.kind === 'word' && tokens[index + 1]?.kind === 'word';
    return isBetweenWords ? [{ ...token, kind: 'separator' }] : [];
  });
}

/**
 * In "salt, sugar⏎alcohol, water" the line break may wrap one name or separate two. Returns a doubt
 * for each finding of the second reading under a rule that `assessments`, the first reading, lacks.
 */
export function findLineBreakDoubts(
  labelText: string,
  assessments: IngredientAssessment[],
): IngredientAssessment[] {
  const text = cleanLabelText(labelText).trim();
  if (!text.includes('\n')) return [];
  const ignoredRuleIds = new Set([
    ...UNSPECIFIC_RULE_IDS,
    ...assessments.map(({ ruleId }) => ruleId),
  ]);
  return classifyIngredients(assignClauses(splitIngredients(text, separateWrappedLines(text))))
    .filter(({ status, ruleId }) => status !== 'halal' && !ignoredRuleIds.has(ruleId))
    .map(({ name }) => ({ name, status: 'doubtful', ruleId: 'line-break' }));
}
