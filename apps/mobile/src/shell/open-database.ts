import type { RxDatabase } from 'rxdb/plugins/core';
import { getCollection } from '../database/collection-definition';
import { createDatabase, type DatabaseDependencies } from '../database/create-database';
import { createMigratedRecord, recordCollection } from '../database/records/collections';
import { settingCollection } from '../services/preferences/collections';
import { COLLECTION_DEFINITIONS } from './collection-definitions';

/** Release 1.0.0 stored the solved grid sizes of every landmark in one setting. */
async function migrateSolvedJigsaws(database: RxDatabase): Promise<void> {
  const setting = await getCollection(database, settingCollection).findOne('solvedJigsaws').exec();
  if (!setting) return;
  const sizesByLandmark = JSON.parse(setting.json) as Record<string, number[]>;
  const updatedAt = new Date().toISOString();
  await getCollection(database, recordCollection).bulkInsert(
    Object.entries(sizesByLandmark).map(([ref, value]) =>
      createMigratedRecord({ kind: 'solvedJigsaw', ref, value, updatedAt }),
    ),
  );
  await setting.remove();
}

/** Opens every collection and migrates the data of earlier releases. Closes a database that is open. */
export async function openDatabase(dependencies: DatabaseDependencies): Promise<RxDatabase> {
  const database = await createDatabase(dependencies, COLLECTION_DEFINITIONS);
  try {
    await migrateSolvedJigsaws(database);
    return database;
  } catch (error) {
    await database.close();
    throw error;
  }
}
