import { languageSchema } from '@companion/contracts/language';
import { matchTopics } from '@companion/knowledge-base/bundled-library';
import { z } from 'zod';
import { computeRate, type EvaluationResult, type EvaluationSuite } from '../evaluation-suite';

const recordSchema = z.object({
  question: z.string(),
  language: languageSchema.default('en'),
  /** Any one is correct. Empty when no topic fitted at the time of labelling. */
  expectedTopicIds: z.array(z.string()).default([]),
});
type TopicRecord = z.infer<typeof recordSchema>;

interface Prediction {
  /** The best first. */
  topicIds: string[];
  isStrongMatch: boolean;
}

type Result = EvaluationResult<TopicRecord, Prediction>;

function hasExpectedTopic({ record, prediction }: Result, rankCount: number): boolean {
  return prediction.topicIds.slice(0, rankCount).some((id) => record.expectedTopicIds.includes(id));
}

function isStrongMatch({ prediction }: Result): boolean {
  return prediction.isStrongMatch;
}

/** A topic that is newer than the labels counts as wrong, so read such matches in --output. */
export const suite: EvaluationSuite<TopicRecord, Prediction> = {
  recordSchema,
  createPredictor: () => ({
    predict({ question, language }) {
      const matches = matchTopics({ question, language });
      return {
        topicIds: matches.map(({ topicId }) => topicId),
        isStrongMatch: matches[0]?.isStrongMatch ?? false,
      };
    },
  }),
  computeScores(results) {
    const labelledResults = results.filter(({ record }) => record.expectedTopicIds.length > 0);
    return {
      'first, of labelled': computeRate(labelledResults, (result) => hasExpectedTopic(result, 1)),
      'top three, of labelled': computeRate(labelledResults, (result) =>
        hasExpectedTopic(result, 3),
      ),
      'strong, of all': computeRate(results, isStrongMatch),
      'strong, of labelled': computeRate(labelledResults, isStrongMatch),
      'strong precision, of labelled': computeRate(
        labelledResults.filter(isStrongMatch),
        (result) => hasExpectedTopic(result, 1),
      ),
    };
  },
};
