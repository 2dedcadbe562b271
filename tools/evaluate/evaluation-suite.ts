import { z } from 'zod';
import { parseJson } from '../json-file';

export interface EvaluationResult<Input, Prediction> {
  record: Input;
  prediction: Prediction;
}

interface Predictor<Input, Prediction> {
  predict(record: Input): Prediction | Promise<Prediction>;
  close?(): Promise<void>;
}

/** Each module in suites/ exports one of these as `suite`, and is listed in suite-loaders.ts. */
export interface EvaluationSuite<Input, Prediction extends object> {
  /** One input line, with its label. The runner reads `id` itself. */
  recordSchema: z.ZodType<Input>;
  /** The input when the command names none. */
  defaultInputPath?: string;
  /** Prepares whatever data or database the product code needs. */
  createPredictor(): Predictor<Input, Prediction> | Promise<Predictor<Input, Prediction>>;
  computeScores(results: EvaluationResult<Input, Prediction>[]): Record<string, number>;
}

export interface TimedResult<Input, Prediction> extends EvaluationResult<Input, Prediction> {
  id: string | number;
  lineNumber: number;
  durationMs: number;
}

const identitySchema = z.object({ id: z.union([z.string(), z.number()]).optional() });

/** The share of `items` that satisfy `predicate`; NaN when `items` is empty. */
export function computeRate<Item>(items: Item[], predicate: (item: Item) => boolean): number {
  return items.filter(predicate).length / items.length;
}

/** Validates every line of `jsonLines` before it runs the first prediction. */
export async function runSuite<Input, Prediction extends object>(
  suite: EvaluationSuite<Input, Prediction>,
  jsonLines: string,
): Promise<TimedResult<Input, Prediction>[]> {
  const inputs = jsonLines.split('\n').flatMap((line, index) => {
    if (line.trim() === '') return [];
    const lineNumber = index + 1;
    const location = `Input line ${lineNumber}`;
    const { id = lineNumber } = parseJson(line.trim(), identitySchema, location);
    return { id, lineNumber, record: parseJson(line.trim(), suite.recordSchema, location) };
  });

  const predictor = await suite.createPredictor();
  try {
    const results: TimedResult<Input, Prediction>[] = [];
    for (const input of inputs) {
      const startTime = performance.now();
      const prediction = await predictor.predict(input.record);
      results.push({ ...input, prediction, durationMs: performance.now() - startTime });
    }
    return results;
  } finally {
    await predictor.close?.();
  }
}
