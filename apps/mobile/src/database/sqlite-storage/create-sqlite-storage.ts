import { ensureRxStorageInstanceParamsAreCorrect, RXDB_VERSION } from 'rxdb';
import type { DatabaseStorage } from '../../ports/database-storage';
import { createConnectionQueue } from './connection-queue';
import { eraseDatabase } from './erase-database';
import type { SqliteConnection } from './sqlite-connection';
import { SqliteStorageInstance } from './sqlite-storage-instance';
import { buildCreateTableSql } from './table-definition';

/** Calls `openConnection` on first use. A failed open rejects that use and changes no data. */
export function createSqliteStorage(
  openConnection: () => Promise<SqliteConnection>,
): DatabaseStorage {
  const queue = createConnectionQueue(openConnection);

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
    eraseAll: () => queue.enqueueOperation(eraseDatabase),
  };
}
