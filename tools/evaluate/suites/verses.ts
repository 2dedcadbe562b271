import { z } from 'zod';
import { createVerseMatcher } from '../../../apps/server/src/corpus/verse-matching';
import { getSpanLength } from '@companion/text/spans';
import { computeRate, type EvaluationSuite } from '../evaluation-suite';

const recordSchema = z.object({ text: z.string(), expectedRefs: z.array(z.string()).default([]) });

export const suite: EvaluationSuite<z.infer<typeof recordSchema>, { refs: string[] }> = {
  recordSchema,
  createPredictor() {
    const { findVerseMatches } = createVerseMatcher();
    return {
      predict: async ({ text }) => ({
        refs: (await findVerseMatches(text))
          .sort((first, second) => getSpanLength(second) - getSpanLength(first))
          .flatMap(({ ref, otherRefs }) => [ref, ...otherRefs]),
      }),
    };
  },
  computeScores: (results) => ({
    'exact range': computeRate(
      results.filter(({ record }) => record.expectedRefs.length > 0),
      ({ record, prediction }) => record.expectedRefs.some((ref) => ref === prediction.refs[0]),
    ),
    'false accepts': computeRate(
      results.filter(({ record }) => record.expectedRefs.length === 0),
      ({ prediction }) => prediction.refs.length > 0,
    ),
  }),
};
