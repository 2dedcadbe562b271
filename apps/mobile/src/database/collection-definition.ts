import type {
  MigrationStrategies,
  RxCollection,
  RxDatabase,
  RxJsonSchema,
} from 'rxdb/plugins/core';

export interface CollectionDefinition<Document> {
  name: string;
  schema: RxJsonSchema<Document>;
  /** Required for every `schema.version` above 0. */
  migrationStrategies?: MigrationStrategies;
}

export function getCollection<Document>(
  database: RxDatabase,
  { name }: CollectionDefinition<Document>,
): RxCollection<Document> {
  const collection = database.collections[name];
  if (!collection) throw new Error(`collection ${name} was not passed to createDatabase`);
  return collection as RxCollection<Document>;
}

/** Erases removed documents, whose content RxDB would otherwise keep as tombstones. */
export async function purgeRemovedDocuments<Document>(
  collection: RxCollection<Document>,
): Promise<void> {
  await collection.storageInstance.cleanup(0);
}
