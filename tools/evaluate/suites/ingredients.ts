import { classifyText } from '@companion/halal/classify-text';
import { z } from 'zod';
import type { EvaluationResult, EvaluationSuite } from '../evaluation-suite';

const recordSchema = z.object({ language: z.string(), ingredientsText: z.string() });
type TextRecord = z.infer<typeof recordSchema>;

interface Prediction {
  ingredientCount: number;
  unrecognizedNames: string[];
}
type Result = EvaluationResult<TextRecord, Prediction>;

/** The share of ingredient occurrences that a rule recognizes. */
function computeCoverage(results: Result[], languages?: string[]): number {
  const predictions = results
    .filter(({ record }) => !languages || languages.includes(record.language))
    .map(({ prediction }) => prediction);
  const totalCount = predictions.reduce((sum, { ingredientCount }) => sum + ingredientCount, 0);
  return 1 - predictions.flatMap(({ unrecognizedNames }) => unrecognizedNames).length / totalCount;
}

export const suite: EvaluationSuite<TextRecord, Prediction> = {
  recordSchema,
  createPredictor: () => ({
    predict: ({ ingredientsText }) => {
      const assessments = classifyText(ingredientsText);
      return {
        ingredientCount: assessments.length,
        unrecognizedNames: assessments
          .filter(({ ruleId }) => ruleId === 'unrecognized')
          .map(({ name }) => name),
      };
    },
  }),
  computeScores: (results) => ({
    'en + fr': computeCoverage(results, ['en', 'fr']),
    en: computeCoverage(results, ['en']),
    fr: computeCoverage(results, ['fr']),
    de: computeCoverage(results, ['de']),
    es: computeCoverage(results, ['es']),
    'all languages': computeCoverage(results),
  }),
};
