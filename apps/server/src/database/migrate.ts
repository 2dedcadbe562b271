import { Migrator } from 'kysely';
import type { Database } from './database';
import { coreMigration } from './migrations/001-core';
import { corpusMigration } from './migrations/002-corpus';
import { purchasesMigration } from './migrations/003-purchases';
import { narrationMigration } from './migrations/004-narration';
import { reportTopicsMigration } from './migrations/005-report-topics';
import { commentaryMigration } from './migrations/006-commentary';
import { quotableTextsMigration } from './migrations/007-quotable-texts';

const MIGRATIONS = {
  '001-core': coreMigration,
  '002-corpus': corpusMigration,
  '003-purchases': purchasesMigration,
  '004-narration': narrationMigration,
  '005-report-topics': reportTopicsMigration,
  '006-commentary': commentaryMigration,
  '007-quotable-texts': quotableTextsMigration,
};

/** Safe when replicas start together: the migrator holds an advisory lock. */
export async function migrateDatabase(database: Database): Promise<void> {
  const migrator = new Migrator({
    db: database,
    provider: { getMigrations: () => Promise.resolve(MIGRATIONS) },
  });
  const { error } = await migrator.migrateToLatest();
  if (error) throw new Error('database migration failed', { cause: error });
}
