import { HADITH_COLLECTIONS } from '@companion/scripture/source-ref';
import { CORPUS_MANIFEST, listOutdatedEntries } from '../../apps/server/src/corpus/corpus-manifest';
import { readHadithRows } from '../../apps/server/src/corpus/import/read-hadith';
import type { CheckContext } from './content-check';

export function assertCompleteCorpus(corpusDirectory: string): void {
  const outdatedPaths = listOutdatedEntries(CORPUS_MANIFEST, corpusDirectory).map(
    ({ path }) => path,
  );
  if (outdatedPaths.length > 0) {
    throw new Error(
      `CORPUS_DIRECTORY (${corpusDirectory}) has missing or modified files: ${outdatedPaths.join(', ')}. Run "npm run corpus:download".`,
    );
  }
}

export function createCheckContext(corpusDirectory: string): CheckContext {
  assertCompleteCorpus(corpusDirectory);
  const rows = HADITH_COLLECTIONS.flatMap((collection) =>
    readHadithRows(corpusDirectory, collection),
  );
  return { corpusDirectory, hadithByRef: new Map(rows.map((row) => [row.ref, row])) };
}
