import {
  addRxPlugin,
  createRxDatabase,
  type RxCollectionCreator,
  type RxDatabase,
} from 'rxdb/plugins/core';
import { RxDBMigrationSchemaPlugin } from 'rxdb/plugins/migration-schema';
import type { Cryptography } from '../ports/cryptography';
import type { DatabaseStorage } from '../ports/database-storage';

interface DatabaseDependencies {
  databaseStorage: DatabaseStorage;
  cryptography: Cryptography;
}

export async function createDatabase(
  { databaseStorage, cryptography }: DatabaseDependencies,
  definitions: readonly (RxCollectionCreator & { name: string })[],
): Promise<RxDatabase> {
  // The plugin is large, so start-up evaluates it only once a schema has been versioned.
  if (definitions.some(({ schema }) => schema.version > 0)) addRxPlugin(RxDBMigrationSchemaPlugin);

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
      Object.fromEntries(definitions.map(({ name, ...creator }) => [name, creator])),
    );
    return database;
  } catch (error) {
    await database.close();
    throw error;
  }
}
