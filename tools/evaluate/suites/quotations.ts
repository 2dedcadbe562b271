import { gradeHadith } from '@companion/scripture/hadith-grading';
import { HADITH_COLLECTIONS } from '@companion/scripture/source-ref';
import { z } from 'zod';
import { readHadithRows } from '../../../apps/server/src/corpus/import/read-hadith';
import { createQuotationVerifier } from '../../../apps/server/src/corpus/quotations';
import { createVerseMatcher } from '../../../apps/server/src/corpus/verse-matching';
import { getCorpusDirectory } from '../../repository-paths';
import { computeRate, type EvaluationSuite } from '../evaluation-suite';

const recordSchema = z.object({
  text: z.string(),
  kind: z.enum(['quran', 'hadith']),
  isAuthentic: z.boolean().optional(),
});

/** The label says that the wording exists, not that it is sound, so weak hadith are searched too. */
export const suite: EvaluationSuite<z.infer<typeof recordSchema>, { isAuthentic: boolean }> = {
  recordSchema,
  createPredictor() {
    const hadithTexts = HADITH_COLLECTIONS.flatMap((collection) =>
      readHadithRows(getCorpusDirectory(), collection).map(({ ref, arabicText, text, grades }) => ({
        ref,
        arabicText,
        englishText: text,
        isAdmitted: gradeHadith(collection, grades) !== undefined,
      })),
    );
    const { verifyQuotation } = createQuotationVerifier(hadithTexts, createVerseMatcher());
    return {
      predict: ({ text, kind }) => ({
        isAuthentic: verifyQuotation({ text, kind }).hasMatchingWording,
      }),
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
  }),
};
