import { createDatabase } from '../src/database/create-database';
import type { DatabaseSeeder } from '../src/database/reset-context';
import type { Dependencies } from '../src/ports/dependencies';
import { saveSetting } from '../src/services/preferences';
import { COLLECTION_DEFINITIONS } from '../src/shell/collection-definitions';

/** Writes `settings` by key and runs `seed`, before the app opens the database. */
export async function seedDatabase(
  dependencies: Dependencies,
  settings: object,
  seed?: DatabaseSeeder,
): Promise<void> {
  const database = await createDatabase(dependencies, COLLECTION_DEFINITIONS);
  for (const [key, value] of Object.entries(settings)) await saveSetting(database, { key }, value);
  await seed?.(database);
  await database.close();
}
