import { usesUrduKeyboard } from '@companion/text/urdu-letters';
import { extractNativeTerms } from '../text-analysis/analyze-text';
import type { AnalyzedQuery } from './analyze-query';
import type { IndexQuery, TermWeights } from '../postings';

// The numeric constants are heuristics with no recorded derivation. To measure a change, run
// `npm run evaluate -- retrieval`.

/** Relative to a term of the question in the English index, whose weight is 1. */
const CONTEXT_TERM_WEIGHT = 0.6;
const FOOTNOTE_WEIGHT = 0.4;
const TAFSIR_WEIGHT = 0.7;
const NATIVE_VERSE_WEIGHT = 0.7;
const HADITH_EXPLANATION_WEIGHT = 0.3;
const NATIVE_HADITH_WEIGHT = 0.7;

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

/** Searches the English texts, and also those in the language that `question` is written in. */
export function listVerseQueries(question: AnalyzedQuery, termWeights: TermWeights): IndexQuery[] {
  const queries: IndexQuery[] = [
    { indexName: 'quran-en', termWeights, weight: 1 },
    { indexName: 'quran-footnotes', termWeights, weight: FOOTNOTE_WEIGHT },
    { indexName: 'tafsir-en', termWeights, weight: TAFSIR_WEIGHT },
  ];
  const language = isArabic(question.text) ? 'ar' : question.language;
  if (language === 'en') return queries;

  const nativeQuery = {
    termWeights: weighTerms(extractNativeTerms(question.text, language)),
    weight: NATIVE_VERSE_WEIGHT,
  };
  queries.push({ ...nativeQuery, indexName: `quran-${language}` });
  if (language !== 'ar') queries.push({ ...nativeQuery, indexName: `tafsir-${language}` });
  return queries;
}

export function listHadithQueries(
  { text, language }: AnalyzedQuery,
  termWeights: TermWeights,
): IndexQuery[] {
  const queries: IndexQuery[] = [
    { indexName: 'hadith', termWeights, weight: 1 },
    { indexName: 'hadith-en', termWeights, weight: HADITH_EXPLANATION_WEIGHT },
  ];
  if (language !== 'en') {
    queries.push({
      indexName: `hadith-${language}`,
      termWeights: weighTerms(extractNativeTerms(text, language)),
      weight: NATIVE_HADITH_WEIGHT,
    });
  }
  return queries;
}
