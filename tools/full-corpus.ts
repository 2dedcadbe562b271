import { ensureDatabase } from '../apps/server/dev/local-database';
import { prepareCorpus, type Corpus } from '../apps/server/src/corpus';
import { connectDatabase } from '../apps/server/src/database/database';
import { migrateDatabase } from '../apps/server/src/database/migrate';
import { getCorpusDirectory } from './repository-paths';

/** The server's corpus for measurements, in a database that keeps the import between runs. */
export async function openFullCorpus(): Promise<{ corpus: Corpus; close: () => Promise<void> }> {
  const { database, pool } = await connectDatabase(await ensureDatabase('companion_evaluation'));
  await migrateDatabase(database);
  const corpus = await prepareCorpus(database, getCorpusDirectory());
  if (corpus.missingFiles.length > 0) {
    console.warn(
      `CORPUS_DIRECTORY lacks ${corpus.missingFiles.length} files, so the figures do not describe production. Run "npm run corpus:download".`,
    );
  }
  return { corpus, close: () => pool.end() };
}
