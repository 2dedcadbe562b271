import { copyFileSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { SqliteConnection } from '../../src/database/sqlite-storage';
import { createLibsqlConnection } from './libsql-connection';

interface DatabaseFiles {
  path: string;
  openConnection: () => Promise<SqliteConnection>;
  /** Searches the bytes of the main, -wal and -shm files. */
  containsText: (text: string) => boolean;
  remove: () => void;
}

/** A SQLite database in a temporary directory, for tests that inspect or reopen its files. */
export function createDatabaseFiles(fixturePath?: string): DatabaseFiles {
  const directory = mkdtempSync(join(tmpdir(), 'companion-database-'));
  const path = join(directory, 'companion.db');
  if (fixturePath) copyFileSync(fixturePath, path);
  return {
    path,
    openConnection: () => createLibsqlConnection(path),
    containsText: (text) =>
      readdirSync(directory).some((name) => readFileSync(join(directory, name)).includes(text)),
    remove: () => rmSync(directory, { recursive: true }),
  };
}
