import { createSqliteStorage } from '../src/database/sqlite-storage';
import { openDatabase } from '../src/shell/open-database';
import { createLibsqlConnection } from '../dev/harness/libsql-connection';
import { nodeCryptography } from '../dev/harness/node-cryptography';

/** The app's database on real SQLite, without the app. Closes the previous one. */
export function openTestDatabase(openConnection = () => createLibsqlConnection()) {
  return openDatabase({
    databaseStorage: createSqliteStorage(openConnection),
    cryptography: nodeCryptography,
  });
}
