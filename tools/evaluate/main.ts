import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { computePercentile } from '../benchmark/timing';
import { runCommand } from '../run-command';
import { runSuite, type EvaluationSuite, type TimedResult } from './evaluation-suite';
import { SUITE_LOADERS } from './suite-loaders';

type AnySuite = EvaluationSuite<unknown, object>;
type AnyTimedResult = TimedResult<unknown, object>;

/** npm runs scripts in the repository root and records the caller's directory in INIT_CWD. */
function resolveArgumentPath(filePath: string): string {
  return path.resolve(process.env.INIT_CWD ?? '', filePath);
}

function summarizeResults(suite: AnySuite, results: AnyTimedResult[]): Record<string, number> {
  const scores = {
    records: results.length,
    ...suite.computeScores(results),
    'p95 ms': computePercentile(
      results.map(({ durationMs }) => durationMs),
      95,
    ),
  };
  return Object.fromEntries(
    Object.entries(scores).map(([name, score]) => [name, Number(score.toFixed(3))]),
  );
}

function formatOutputLine({ id, durationMs, prediction }: AnyTimedResult): string {
  return `${JSON.stringify({ id, durationMs, ...prediction })}\n`;
}

await runCommand(async () => {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { output: { type: 'string' } },
  });
  const [suiteName = '', inputArgument] = positionals;
  const { suite } = (await SUITE_LOADERS[suiteName]?.()) ?? {};
  const inputPath = inputArgument ?? suite?.defaultInputPath;
  if (!suite || !inputPath) {
    throw new Error(
      `Usage: npm run evaluate -- <${Object.keys(SUITE_LOADERS).join('|')}> <input.jsonl> [--output <predictions.jsonl>]`,
    );
  }

  const results = await runSuite(suite, readFileSync(resolveArgumentPath(inputPath), 'utf8'));
  if (values.output)
    writeFileSync(resolveArgumentPath(values.output), results.map(formatOutputLine).join(''));

  console.table({
    'all lines': summarizeResults(suite, results),
    'odd lines (tuning)': summarizeResults(
      suite,
      results.filter(({ lineNumber }) => lineNumber % 2 === 1),
    ),
    'even lines (held out)': summarizeResults(
      suite,
      results.filter(({ lineNumber }) => lineNumber % 2 === 0),
    ),
  });
});
