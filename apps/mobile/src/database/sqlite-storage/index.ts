export {
  createFileDatabaseStorage,
  createSqliteStorage,
  type SqliteFiles,
} from './create-sqlite-storage';
export { isCorruptionError } from './is-corruption-error';
export type { SqliteConnection } from './sqlite-connection';
