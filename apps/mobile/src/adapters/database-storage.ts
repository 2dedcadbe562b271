import { openDatabaseAsync } from 'expo-sqlite';
import { createSqliteStorage } from '../database/sqlite-storage';
import type { DatabaseStorage } from '../ports/database-storage';

export function createDatabaseStorage(): DatabaseStorage {
  return createSqliteStorage(() => openDatabaseAsync('companion.db'));
}
