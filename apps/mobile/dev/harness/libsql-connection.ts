import Database from 'libsql';
import type { SqliteConnection } from '../../src/database/sqlite-storage';

/** Real SQLite for Node, behind the methods that expo-sqlite provides on a phone. */
export async function createLibsqlConnection(path = ':memory:'): Promise<SqliteConnection> {
  const database = new Database(path);
  return {
    async execAsync(sql) {
      database.exec(sql);
    },
    async runAsync(sql, parameters) {
      return database.prepare(sql).run(parameters);
    },
    async getAllAsync<Row>(sql: string, parameters: unknown[]) {
      return database.prepare(sql).all(parameters) as Row[];
    },
    async closeAsync() {
      database.close();
    },
  };
}
