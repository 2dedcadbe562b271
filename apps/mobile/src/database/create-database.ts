import { createRxDatabase, type RxDatabase } from 'rxdb/plugins/core';
import type { Cryptography } from '../ports/cryptography';
import type { DatabaseStorage } from '../ports/database-storage';
import { getCollection, type AnyCollectionDefinition } from './collection-definition';
import { migrateCollections } from './migrate-collections';

export interface DatabaseDependencies {
  databaseStorage: Pick<DatabaseStorage, 'rxStorage'>;
  cryptography: Cryptography;
}

export async function createDatabase(
  { databaseStorage, cryptography }: DatabaseDependencies,
  definitions: readonly AnyCollectionDefinition[],
): Promise<RxDatabase> {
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
        definitions.map((definition) => [
          definition.name,
          { schema: definition.schema, autoMigrate: false, options: definition },
        ]),
      ),
    );
    await migrateCollections(database, definitions);
    for (const definition of definitions) {
      const collection = getCollection(database, definition);
      const validateDocument = (data: unknown): unknown => definition.documentSchema.parse(data);
      collection.preInsert(validateDocument, false);
      collection.preSave(validateDocument, false);
    }
    return database;
  } catch (error) {
    await database.close();
    throw error;
  }
}
