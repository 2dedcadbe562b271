import { createHash, randomBytes } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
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

/** Differs between checkouts, and changes with the name or content of any migration. */
function computeSchemaHash(): string {
  const directoryUrl = new URL('../../src/database/migrations/', import.meta.url);
  const hash = createHash('sha256');
  for (const fileName of readdirSync(directoryUrl).sort()) {
    const fileUrl = new URL(fileName, directoryUrl);
    hash.update(fileUrl.href).update(readFileSync(fileUrl));
  }
  return hash.digest('hex').slice(0, 12);
}

/**
 * The corpus without corpus files. Tests only read it, so they share one database that outlives
 * the run and is imported once for each version of the schema.
 */
export async function openSharedCorpus(): Promise<{ corpus: Corpus; close: () => Promise<void> }> {
  const url = await ensureDatabase(`companion_test_corpus_${computeSchemaHash()}`);
  const { database, pool } = await connectDatabase(url);
  await migrateDatabase(database);
  return { corpus: await prepareCorpus(database, EMPTY_CORPUS_DIRECTORY), close: () => pool.end() };
}
