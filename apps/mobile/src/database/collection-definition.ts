import type {
  MigrationStrategies,
  RxCollection,
  RxDatabase,
  RxJsonSchema,
} from 'rxdb/plugins/core';
import type { ZodType } from 'zod';

export interface CollectionDefinition<Document> {
  name: string;
  /** The top-level fields and indexes. Any change needs a new `schema.version`. */
  schema: RxJsonSchema<Document>;
  /**
   * Validates every write. Reads are not validated, so a change that a stored document would fail
   * needs a new `schema.version`.
   */
  documentSchema: ZodType<Document>;
  /** Required for every `schema.version` above 0. */
  migrationStrategies?: MigrationStrategies;
}

// eslint-disable-next-line @typescript-eslint/no-explicit-any -- RxJsonSchema is invariant in its document type.
export type AnyCollectionDefinition = CollectionDefinition<any>;

export function getCollection<Document>(
  database: RxDatabase,
  { name }: Pick<CollectionDefinition<Document>, 'name' | 'schema'>,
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
