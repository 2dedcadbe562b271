import { languageSchema } from '@companion/contracts/language';
import { parseQuranRef, removeNarrationLetter } from '@companion/scripture/source-ref';
import { z } from 'zod';
import { sharesVerse } from '../../../apps/server/src/corpus/search/select-verse-ranges';
import { openFullCorpus } from '../../full-corpus';
import { computeRate, type EvaluationResult, type EvaluationSuite } from '../evaluation-suite';

const recordSchema = z.object({
  question: z.string(),
  language: languageSchema,
  expectedRefs: z.array(z.string()).default([]),
});
type RetrievalRecord = z.infer<typeof recordSchema>;

interface Prediction {
  quranRefs: string[];
  hadithRefs: string[];
}

function isQuranRef(ref: string): boolean {
  return ref.startsWith('quran:');
}

/** Passages match when they share a verse. Labels name a hadith without its narration letter. */
function matchesLabel(ref: string, expectedRef: string): boolean {
  const passage = parseQuranRef(ref);
  const expectedPassage = parseQuranRef(expectedRef);
  return passage && expectedPassage
    ? sharesVerse(passage, expectedPassage)
    : removeNarrationLetter(ref) === expectedRef;
}

/** Counts only the records that have a label of the list's kind. */
function computeHitRate(
  results: EvaluationResult<RetrievalRecord, Prediction>[],
  list: keyof Prediction,
): number {
  const labelledResults = results.filter(({ record }) =>
    record.expectedRefs.some((ref) => isQuranRef(ref) === (list === 'quranRefs')),
  );
  return computeRate(labelledResults, ({ record, prediction }) =>
    prediction[list].some((ref) =>
      record.expectedRefs.some((expectedRef) => matchesLabel(ref, expectedRef)),
    ),
  );
}

export const suite: EvaluationSuite<RetrievalRecord, Prediction> = {
  recordSchema,
  async createPredictor() {
    const { corpus, close } = await openFullCorpus();
    return {
      async predict({ question, language }) {
        const { quran, hadith } = await corpus.retrieveCandidates({
          queries: [question],
          language,
        });
        return { quranRefs: quran.map(({ ref }) => ref), hadithRefs: hadith.map(({ ref }) => ref) };
      },
      close,
    };
  },
  computeScores: (results) => ({
    'Qur’an hit@10': computeHitRate(results, 'quranRefs'),
    'hadith hit@10': computeHitRate(results, 'hadithRefs'),
  }),
};
