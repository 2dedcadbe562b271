import { isDeepStrictEqual } from 'node:util';
import { computeShares } from '@companion/calculators/inheritance/compute-shares';
import { countHeirs, heirCountsSchema } from '@companion/calculators/inheritance/heirs';
import { schoolSchema } from '@companion/contracts/school';
import { z } from 'zod';
import { computeRate, type EvaluationSuite } from '../evaluation-suite';

const recordSchema = z.object({
  school: schoolSchema,
  heirCounts: heirCountsSchema,
  expectedShares: z.record(z.string(), z.string()).optional(),
});
type CaseRecord = z.infer<typeof recordSchema>;

interface Prediction {
  /** By heir ID: the reduced fraction of one person. */
  shares: Record<string, string>;
}

function predictShares({ heirCounts, school }: CaseRecord): Prediction {
  return {
    shares: Object.fromEntries(
      computeShares(heirCounts, school).shares.map(({ heir, fraction }) => [
        heir,
        fraction.div(countHeirs(heirCounts, [heir])).toFraction(),
      ]),
    ),
  };
}

export const suite: EvaluationSuite<CaseRecord, Prediction> = {
  recordSchema,
  createPredictor: () => ({ predict: predictShares }),
  computeScores: (results) => ({
    'exact cases': computeRate(results, ({ record, prediction }) =>
      isDeepStrictEqual(prediction.shares, record.expectedShares),
    ),
  }),
};
