import type { RxCollection, RxDatabase, RxJsonSchema } from 'rxdb/plugins/core';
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
  /** One for every `schema.version` above 0, which converts a document of the version before. */
  migrationStrategies?: Record<number, (document: never) => object>;
  /** By name, the collections of earlier releases whose documents now belong in this one. */
  mergedCollections?: Record<string, (document: never) => Document[]>;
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
