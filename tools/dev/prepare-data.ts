import { spawnSync } from 'node:child_process';
import { getCorpusDirectory, resolveRepositoryPath } from '../repository-paths';

/** Returns true when the tool succeeds. */
function runTool(name: string, ...toolArguments: string[]): boolean {
  const nodeArguments = ['--import', 'tsx', `tools/${name}/main.ts`, ...toolArguments];
  return (
    spawnSync(process.execPath, nodeArguments, { cwd: resolveRepositoryPath(), stdio: 'inherit' })
      .status === 0
  );
}

export async function prepareData(): Promise<void> {
  // A failed download is not fatal: the warning below names the features that it degrades.
  if (!process.env.CORPUS_DIRECTORY) runTool('corpus-download', '--served-only');
  if (!runTool('generate')) throw new Error('"npm run generate" failed.');

  // This module imports generated data, which a fresh clone has only now.
  const { listMissingCorpusFiles } = await import('../../apps/server/src/corpus');
  const missingCount = listMissingCorpusFiles(getCorpusDirectory()).length;
  if (missingCount === 0) return;
  console.warn(
    `${getCorpusDirectory()} lacks ${missingCount} corpus files. Until "npm run corpus:download" ` +
      'fetches them, answers cite our short hadith summaries in place of the collections, and ' +
      'verses come with development translations.',
  );
}
