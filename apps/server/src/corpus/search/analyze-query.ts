import type { Language } from '@companion/contracts/language';
import { hasFollowUpCue } from '@companion/knowledge-base/search/follow-up';
import type { Database } from '../../database/database';
import { analyzeTexts, type AnalyzedText } from '../text-analysis/analyze-text';
import { detectLanguage } from '../text-analysis/detect-language';

export interface AnalyzedQuery extends AnalyzedText {
  text: string;
  /** The language that `text` is written in. */
  language: Language;
}

/** A question with more terms is self-contained even when it has a cue such as "it". */
const MAX_FOLLOW_UP_TERM_COUNT = 4;
const MAX_CONTEXT_QUESTION_COUNT = 3;

export async function analyzeQuery(
  database: Database,
  text: string,
  userLanguage: Language,
): Promise<AnalyzedQuery> {
  const language = detectLanguage(text, userLanguage);
  const getAnalysis = await analyzeTexts(database, [text], language);
  return { ...getAnalysis(text), text, language };
}

function isFollowUp({ text, terms }: AnalyzedQuery): boolean {
  if (terms.length > MAX_FOLLOW_UP_TERM_COUNT) return false;
  return terms.length === 0 || hasFollowUpCue(text);
}

/** The previous questions that `query` depends on, newest first. Empty unless it is a follow-up. */
export async function analyzeContext(
  database: Database,
  query: AnalyzedQuery,
  previousQuestions: string[],
): Promise<AnalyzedQuery[]> {
  const context: AnalyzedQuery[] = [];
  for (const text of previousQuestions.slice(-MAX_CONTEXT_QUESTION_COUNT).reverse()) {
    if (!isFollowUp(context.at(-1) ?? query)) break;
    context.push(await analyzeQuery(database, text, query.language));
  }
  return context;
}
