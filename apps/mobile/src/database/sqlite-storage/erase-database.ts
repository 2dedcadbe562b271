import type { SqliteConnection } from './sqlite-connection';
import { quoteIdentifier } from './table-definition';

/** Drops every table in one transaction and leaves none of their bytes in the database files. */
export async function eraseDatabase(connection: SqliteConnection): Promise<void> {
  const tables = await connection.getAllAsync<{ name: string }>(
    `SELECT name FROM sqlite_master WHERE type = 'table' AND name NOT GLOB 'sqlite_*'`,
    [],
  );

  await connection.execAsync('BEGIN IMMEDIATE');
  try {
    for (const { name } of tables) {
      await connection.execAsync(`DROP TABLE ${quoteIdentifier(name)}`);
    }
    await connection.execAsync('COMMIT');
  } catch (error) {
    await connection.execAsync('ROLLBACK');
    throw error;
  }

  // VACUUM rewrites the main file without its free pages; the checkpoint empties the -wal file.
  await connection.execAsync('VACUUM; PRAGMA wal_checkpoint(TRUNCATE);');
}
