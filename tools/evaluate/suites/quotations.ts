import { MAX_QUOTE_LENGTH, type QuoteResult } from '@companion/contracts/quote-check';
import { z } from 'zod';
import { openFullCorpus } from '../../full-corpus';
import { computeRate, type EvaluationSuite } from '../evaluation-suite';

const recordSchema = z.object({
  text: z.string(),
  kind: z.enum(['quran', 'hadith']),
  isAuthentic: z.boolean().optional(),
});
type QuotationRecord = z.infer<typeof recordSchema>;

interface Prediction {
  isAuthentic: boolean;
  /** What Check a quote shows for each quotation in the text. */
  statuses: QuoteResult['status'][];
}

/** The label says that the wording exists, not that it is sound, so a weak report counts too. */
function hasExactWording(result: QuoteResult, kind: QuotationRecord['kind']): boolean {
  if (result.status === 'found') return result.source.kind === kind;
  return kind === 'hadith' && 'isExact' in result && result.isExact;
}

export const suite: EvaluationSuite<QuotationRecord, Prediction> = {
  recordSchema,
  async createPredictor() {
    const { corpus, close } = await openFullCorpus();
    return {
      async predict({ text, kind }) {
        const { results } = await corpus.checkQuote({
          text: text.slice(0, MAX_QUOTE_LENGTH),
          language: 'en',
        });
        return {
          isAuthentic: results.every((result) => hasExactWording(result, kind)),
          statuses: results.map(({ status }) => status),
        };
      },
      close,
    };
  },
  computeScores: (results) => ({
    accuracy: computeRate(
      results,
      ({ record, prediction }) => record.isAuthentic === prediction.isAuthentic,
    ),
    'false accepts': computeRate(
      results.filter(({ record }) => record.isAuthentic === false),
      ({ prediction }) => prediction.isAuthentic,
    ),
    'authentic hadith found or close': computeRate(
      results.filter(({ record }) => record.kind === 'hadith' && record.isAuthentic),
      ({ prediction }) =>
        prediction.statuses.some((status) => status !== 'not_found' && status !== 'too_short'),
    ),
  }),
};
