import { languageSchema } from '@companion/contracts/language';
import { z } from 'zod';
import { openFullCorpus } from '../../full-corpus';
import { computeRate, type EvaluationSuite } from '../evaluation-suite';

const recordSchema = z.object({ question: z.string(), language: languageSchema.default('en') });

interface Prediction {
  /** The best first. */
  topicIds: string[];
  isStrongMatch: boolean;
}

/** The records have no labels, so false matches show only in the file that --output writes. */
export const suite: EvaluationSuite<z.infer<typeof recordSchema>, Prediction> = {
  recordSchema,
  async createPredictor() {
    const { corpus, close } = await openFullCorpus();
    return {
      async predict({ question, language }) {
        const { topics } = await corpus.retrieveCandidates({ queries: [question], language });
        return {
          topicIds: topics.map(({ topic }) => topic.id),
          isStrongMatch: topics.some(({ isStrongMatch }) => isStrongMatch),
        };
      },
      close,
    };
  },
  computeScores: (results) => ({
    'with a candidate': computeRate(results, ({ prediction }) => prediction.topicIds.length > 0),
    'with a strong match': computeRate(results, ({ prediction }) => prediction.isStrongMatch),
  }),
};
