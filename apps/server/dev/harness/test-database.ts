import { createHash, randomBytes } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { dropDatabase, ensureDatabase } from '../local-database';
import { prepareCorpus, type Corpus } from '../../src/corpus';
import { connectDatabase, type DatabaseConnection } from '../../src/database/database';
import { migrateDatabase } from '../../src/database/migrate';

export interface TestDatabase extends DatabaseConnection {
  url: string;
  /** Drops the database. */
  close: () => Promise<void>;
}

/** Does not exist, so the corpus is the Qur'an, our hadith summaries and the fiqh topics. */
export const EMPTY_CORPUS_DIRECTORY = fileURLToPath(new URL('no-corpus', import.meta.url));

/** A migrated, empty database with a random name. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const name = `companion_test_${randomBytes(8).toString('hex')}`;
  const url = await ensureDatabase(name);
  const { database, pool } = await connectDatabase(url);
  await migrateDatabase(database);
  return {
    url,
    database,
    pool,
    async close() {
      await pool.end();
      await dropDatabase(name);
    },
  };
}

/**
 * The corpus without corpus files. Tests only read it, so they share one database that outlives
 * the run and is imported once for each version of the schema.
 */
export async function openSharedCorpus(): Promise<{ corpus: Corpus; close: () => Promise<void> }> {
  const migrationUrl = new URL('../../src/database/migrations/002-corpus.ts', import.meta.url);
  const schemaHash = createHash('sha256')
    .update(migrationUrl.href)
    .update(readFileSync(migrationUrl))
    .digest('hex');
  const url = await ensureDatabase(`companion_test_corpus_${schemaHash.slice(0, 12)}`);
  const { database, pool } = await connectDatabase(url);
  await migrateDatabase(database);
  return { corpus: await prepareCorpus(database, EMPTY_CORPUS_DIRECTORY), close: () => pool.end() };
}
