import type { RxDatabase } from 'rxdb/plugins/core';
import { getCollection } from '../src/database/collection-definition';
import type { Dependencies } from '../src/ports/dependencies';
import { settingCollection } from '../src/services/preferences/collections';
import { openDatabase } from '../src/shell/open-database';

export type DatabaseSeeder = (database: RxDatabase) => Promise<void>;

/** Writes `settings` by key and runs `seed`, before the app opens the database. */
export async function seedDatabase(
  dependencies: Dependencies,
  settings: object,
  seed?: DatabaseSeeder,
): Promise<void> {
  const database = await openDatabase(dependencies);
  await getCollection(database, settingCollection).bulkUpsert(
    Object.entries(settings)
      .filter(([, value]) => value !== undefined)
      .map(([key, value]) => ({ key, json: JSON.stringify(value) })),
  );
  await seed?.(database);
  await database.close();
}
