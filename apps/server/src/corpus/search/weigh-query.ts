import { usesUrduKeyboard } from '@companion/text/urdu-letters';
import { extractNativeTerms } from '../text-analysis/analyze-text';
import type { AnalyzedQuery } from './analyze-query';
import type { IndexQuery, TermWeights } from '../postings';

// The numeric constants are heuristics with no recorded derivation. To measure a change, run
// `npm run evaluate -- retrieval`.

/** Relative to a term of the question in the English index, whose weight is 1. */
const CONTEXT_TERM_WEIGHT = 0.6;
const FOOTNOTE_WEIGHT = 0.4;
const NATIVE_TEXT_WEIGHT = 0.7;

/** A term's weight is the square root of its count. */
export function weighTerms(terms: string[], contextTerms: string[] = []): TermWeights {
  const counts = new Map<string, number>();
  for (const term of terms) counts.set(term, (counts.get(term) ?? 0) + 1);
  return new Map([
    ...contextTerms.map((term) => [term, CONTEXT_TERM_WEIGHT] as const),
    ...Array.from(counts, ([term, count]) => [term, Math.sqrt(count)] as const),
  ]);
}

function isArabic(text: string): boolean {
  return /\p{Script=Arabic}/u.test(text) && !usesUrduKeyboard(text);
}

/** Searches the English text, and also the Qur'an in the language that `question` is written in. */
export function listVerseQueries(question: AnalyzedQuery, termWeights: TermWeights): IndexQuery[] {
  const queries: IndexQuery[] = [
    { indexName: 'quran-en', termWeights, weight: 1 },
    { indexName: 'quran-footnotes', termWeights, weight: FOOTNOTE_WEIGHT },
  ];
  const language = isArabic(question.text) ? 'ar' : question.language;
  if (language !== 'en') {
    const nativeTermWeights = weighTerms(extractNativeTerms(question.text, language));
    queries.push({
      indexName: `quran-${language}`,
      termWeights: nativeTermWeights,
      weight: NATIVE_TEXT_WEIGHT,
    });
  }
  return queries;
}
