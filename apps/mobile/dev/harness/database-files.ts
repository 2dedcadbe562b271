import { copyFileSync, mkdtempSync, readdirSync, readFileSync, renameSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { SqliteFiles } from '../../src/database/sqlite-storage';
import { createLibsqlConnection } from './libsql-connection';

interface DatabaseFiles extends SqliteFiles {
  path: string;
  /** Searches the bytes of the main, -wal and -shm files. */
  containsText: (text: string) => boolean;
  remove: () => void;
}

/** A SQLite database in a temporary directory, for tests that inspect or reopen its files. */
export function createDatabaseFiles(fixturePath?: string): DatabaseFiles {
  const directory = mkdtempSync(join(tmpdir(), 'companion-database-'));
  const path = join(directory, 'companion.db');
  if (fixturePath) copyFileSync(fixturePath, path);
  const listPaths = (): string[] => readdirSync(directory).map((name) => join(directory, name));
  return {
    path,
    openConnection: () => createLibsqlConnection(path),
    quarantineFiles: () =>
      listPaths().forEach((filePath) => renameSync(filePath, `${filePath}.corrupt`)),
    deleteFiles: () => listPaths().forEach((filePath) => rmSync(filePath)),
    containsText: (text) => listPaths().some((filePath) => readFileSync(filePath).includes(text)),
    remove: () => rmSync(directory, { recursive: true }),
  };
}
