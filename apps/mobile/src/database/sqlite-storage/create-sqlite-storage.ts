import { ensureRxStorageInstanceParamsAreCorrect, RXDB_VERSION } from 'rxdb';
import { Subject } from 'rxjs';
import type { DatabaseStorage } from '../../ports/database-storage';
import { createConnectionQueue, type ConnectionQueue } from './connection-queue';
import type { SqliteConnection } from './sqlite-connection';
import { SqliteStorageInstance } from './sqlite-storage-instance';
import { buildCreateTableSql } from './table-definition';

type SqliteStorage = Pick<DatabaseStorage, 'rxStorage' | 'subscribeToCorruption'> &
  Pick<ConnectionQueue, 'runWhileClosed'>;

export interface SqliteFiles {
  openConnection: () => Promise<SqliteConnection>;
  quarantineFiles: () => void;
  deleteFiles: () => void;
}

/** Calls `openConnection` on first use. A failed open rejects that use and changes no data. */
export function createSqliteStorage(
  openConnection: () => Promise<SqliteConnection>,
): SqliteStorage {
  const corruptions = new Subject<void>();
  const queue = createConnectionQueue(openConnection, () => corruptions.next());

  return {
    rxStorage: {
      name: 'companion-sqlite',
      rxdbVersion: RXDB_VERSION,
      async createStorageInstance(parameters) {
        ensureRxStorageInstanceParamsAreCorrect(parameters);
        const { databaseName, collectionName, schema } = parameters;
        // A migration reads the previous version's table while it writes the current one.
        const tableName = `${databaseName}-${collectionName}-${schema.version}`;
        const sql = buildCreateTableSql(tableName, schema);
        await queue.enqueueOperation((connection) => connection.execAsync(sql));
        return new SqliteStorageInstance(queue, tableName, parameters);
      },
    },
    subscribeToCorruption(listener) {
      const subscription = corruptions.subscribe(listener);
      return () => subscription.unsubscribe();
    },
    runWhileClosed: queue.runWhileClosed,
  };
}

/** Erases by deleting the files, because SQL cannot empty a corrupt database. */
export function createFileDatabaseStorage(files: SqliteFiles): DatabaseStorage {
  const { runWhileClosed, ...storage } = createSqliteStorage(files.openConnection);
  return {
    ...storage,
    quarantineFiles: () => runWhileClosed(files.quarantineFiles),
    eraseAll: () => runWhileClosed(files.deleteFiles),
  };
}
