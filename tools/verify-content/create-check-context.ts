import { HADITH_COLLECTIONS } from '@companion/scripture/source-ref';
import { listMissingFiles } from '../../apps/server/src/corpus/import/corpus-files';
import { readHadithRows } from '../../apps/server/src/corpus/import/read-hadith';
import manifest from '../corpus-download/manifest.json';
import type { CheckContext } from './content-check';

export function createCheckContext(corpusDirectory: string): CheckContext {
  const missingFiles = listMissingFiles(
    corpusDirectory,
    manifest.map(({ path }) => path),
  );
  if (missingFiles.length > 0) {
    throw new Error(
      `CORPUS_DIRECTORY (${corpusDirectory}) lacks ${missingFiles.join(', ')}. Run "npm run corpus:download".`,
    );
  }

  const rows = HADITH_COLLECTIONS.flatMap((collection) =>
    readHadithRows(corpusDirectory, collection),
  );
  return { corpusDirectory, hadithByRef: new Map(rows.map((row) => [row.ref, row])) };
}
