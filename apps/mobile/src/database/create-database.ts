import {
  addRxPlugin,
  createRxDatabase,
  type RxCollection,
  type RxDatabase,
} from 'rxdb/plugins/core';
import { RxDBMigrationSchemaPlugin } from 'rxdb/plugins/migration-schema';
import type { Cryptography } from '../ports/cryptography';
import type { DatabaseStorage } from '../ports/database-storage';
import { getCollection, type AnyCollectionDefinition } from './collection-definition';

export interface DatabaseDependencies {
  databaseStorage: Pick<DatabaseStorage, 'rxStorage'>;
  cryptography: Cryptography;
}

/** `autoMigrate` is not used because it rejects with the stored error of an earlier attempt. */
async function migrateCollection(collection: RxCollection): Promise<void> {
  if (!(await collection.migrationNeeded())) return;
  const migration = collection.getMigrationState();
  await migration.startMigration();
  const { status, error } = await migration.getStatus();
  if (status !== 'DONE') {
    throw new Error(`migration of collection ${collection.name} failed`, { cause: error });
  }
}

export async function createDatabase(
  { databaseStorage, cryptography }: DatabaseDependencies,
  definitions: readonly AnyCollectionDefinition[],
): Promise<RxDatabase> {
  addRxPlugin(RxDBMigrationSchemaPlugin);
  const database = await createRxDatabase({
    name: 'companion',
    storage: databaseStorage.rxStorage,
    multiInstance: false,
    closeDuplicates: true,
    // RxDB hashes binary input only for attachments, which no schema enables.
    hashFunction: (input) => cryptography.computeSha256(input as string),
  });
  try {
    await database.addCollections(
      Object.fromEntries(
        definitions.map(({ name, schema, migrationStrategies }) => [
          name,
          { schema, migrationStrategies, autoMigrate: false },
        ]),
      ),
    );
    for (const definition of definitions) {
      const collection = getCollection(database, definition);
      const validateDocument = (data: unknown): unknown => definition.documentSchema.parse(data);
      collection.preInsert(validateDocument, false);
      collection.preSave(validateDocument, false);
      await migrateCollection(collection);
    }
    return database;
  } catch (error) {
    await database.close();
    throw error;
  }
}
