import { Directory, Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';
import { createFileDatabaseStorage } from '../database/sqlite-storage';
import type { DatabaseStorage } from '../ports/database-storage';

/** expo-sqlite's directory. It is handled whole, because the -wal file belongs to the database. */
const DIRECTORY_NAME = 'SQLite';

export function createDatabaseStorage(): DatabaseStorage {
  return createFileDatabaseStorage({
    openConnection: () => openDatabaseAsync('companion.db'),
    quarantineFiles() {
      const directory = new Directory(Paths.document, DIRECTORY_NAME);
      if (directory.exists) directory.rename(`${DIRECTORY_NAME}-corrupt-${Date.now()}`);
    },
    deleteFiles() {
      for (const entry of Paths.document.list()) {
        if (entry.name.startsWith(DIRECTORY_NAME)) entry.delete();
      }
    },
  });
}
