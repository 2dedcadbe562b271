import { assessLabel } from '@companion/halal/assess-label';
import { statusSchema, type HalalStatus } from '@companion/halal/rule-schema';
import { z } from 'zod';
import { computeRate, type EvaluationResult, type EvaluationSuite } from '../evaluation-suite';

const recordSchema = z.object({
  ingredientsText: z.string(),
  acceptedVerdicts: z.array(statusSchema).default([]),
});
type LabelRecord = z.infer<typeof recordSchema>;

interface Prediction {
  verdict: HalalStatus | null;
}
type Result = EvaluationResult<LabelRecord, Prediction>;

function isAccepted({ record, prediction }: Result): boolean {
  return record.acceptedVerdicts.some((verdict) => verdict === prediction.verdict);
}

function isFalseVerdict(result: Result, verdict: HalalStatus): boolean {
  return result.prediction.verdict === verdict && !isAccepted(result);
}

export const suite: EvaluationSuite<LabelRecord, Prediction> = {
  recordSchema,
  createPredictor: () => ({
    predict: ({ ingredientsText }) => ({
      verdict: assessLabel({ text: ingredientsText }).verdict ?? null,
    }),
  }),
  computeScores: (results) => ({
    accuracy: computeRate(results, isAccepted),
    'false green': computeRate(results, (result) => isFalseVerdict(result, 'halal')),
    'false red': computeRate(results, (result) => isFalseVerdict(result, 'haram')),
    'haram shown green': results.filter(
      (result) =>
        isFalseVerdict(result, 'halal') && result.record.acceptedVerdicts.includes('haram'),
    ).length,
  }),
};
