import type { Language } from '@companion/contracts/language';
import type { Database } from '../../database/database';
import { analyzeTexts, type AnalyzedText } from '../text-analysis/analyze-text';
import { detectLanguage } from '../text-analysis/detect-language';
import { splitWords } from '@companion/text/split-words';
import followUpCues from './follow-up-cues.json';

export interface AnalyzedQuery extends AnalyzedText {
  text: string;
  /** The language that `text` is written in. */
  language: Language;
}

/** A question with more terms is self-contained even when it has a cue such as "it". */
const MAX_FOLLOW_UP_TERM_COUNT = 4;
const MAX_CONTEXT_QUESTION_COUNT = 3;

/** In "is it allowed to", the pronoun refers to nothing earlier. */
const IMPERSONAL_IT_PATTERN = / it (?:is )?\S+ (?:to|for|that) /;

function padWords(text: string): string {
  return ` ${splitWords(text).join(' ')} `;
}

const OPENING_CUES = followUpCues.openings.map(padWords);
const REFERRING_CUES = followUpCues.backReferences.map(padWords);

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
  const words = padWords(text).replace(IMPERSONAL_IT_PATTERN, ' ');
  return (
    terms.length === 0 ||
    OPENING_CUES.some((cue) => words.startsWith(cue)) ||
    REFERRING_CUES.some((cue) => words.includes(cue))
  );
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
