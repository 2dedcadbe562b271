export { createSqliteStorage } from './create-sqlite-storage';
export type { SqliteConnection } from './sqlite-connection';
