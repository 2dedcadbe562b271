import { parseArgs } from 'node:util';
import { SingleBar } from 'cli-progress';
import {
  CORPUS_MANIFEST,
  listOutdatedEntries,
  SERVED_ENTRIES,
} from '../../apps/server/src/corpus/corpus-manifest';
import { getCorpusDirectory } from '../repository-paths';
import { runCommand } from '../run-command';
import { downloadCorpus } from './download-corpus';

const IDLE_TIMEOUT_MS = 15_000;

await runCommand(async () => {
  const { values } = parseArgs({ options: { 'served-only': { type: 'boolean' } } });
  const manifest = values['served-only'] ? SERVED_ENTRIES : CORPUS_MANIFEST;
  const corpusDirectory = getCorpusDirectory();
  const entries = listOutdatedEntries(manifest, corpusDirectory);
  if (entries.length > 0) {
    const totalByteCount = entries.reduce((sum, { byteCount }) => sum + byteCount, 0);
    console.log(
      `Downloading ${entries.length} files (${Math.ceil(totalByteCount / 1e6)} MB) to ${corpusDirectory}`,
    );

    const progressBar = new SingleBar({ format: '{bar} {percentage}%', noTTYOutput: true });
    progressBar.start(totalByteCount, 0);
    const failures = await downloadCorpus(entries, corpusDirectory, {
      idleTimeoutMs: IDLE_TIMEOUT_MS,
      onProgress: (chunkByteCount) => {
        progressBar.increment(chunkByteCount);
      },
    });
    progressBar.stop();
    if (failures.length > 0) {
      throw new Error(
        [
          'The corpus is incomplete. Run "npm run corpus:download" again to fetch the rest.',
          ...failures,
        ].join('\n  '),
      );
    }
  }
  console.log(`All ${manifest.length} corpus files in ${corpusDirectory} match their checksums.`);
});
