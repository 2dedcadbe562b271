import type { RxCollection, RxDatabase, RxJsonSchema } from 'rxdb/plugins/core';
import type { ZodType } from 'zod';

export interface BackupRules<Document> {
  /** Applies to export and import. By default every document is included. */
  isIncluded?: (document: Document) => boolean;
  /** The document's file in the file store. */
  getFilePath?: (document: Document) => string | undefined;
  /** Combines two documents with the same primary key. By default the local one is kept. */
  mergeDocuments?: (local: Document, imported: Document) => Document;
  /** Adjusts documents that are about to be written to the others in `collection`. */
  resolveConflicts?: (
    documents: Document[],
    collection: RxCollection<Document>,
  ) => Promise<Document[]>;
}

export interface CollectionDefinition<Document> {
  name: string;
  /** The top-level fields and indexes. Any change needs a new `schema.version`. */
  schema: RxJsonSchema<Document>;
  /**
   * Validates every write. Reads are not validated, so a change that a stored document would fail
   * needs a new `schema.version`.
   */
  documentSchema: ZodType<Document>;
  /** Null keeps the collection out of backups. */
  backupRules: BackupRules<Document> | null;
  /** One for every `schema.version` above 0, which converts a document of the version before. */
  migrationStrategies?: Record<number, (document: never) => object>;
  /** By name, the collections of earlier releases whose documents now belong in this one. */
  mergedCollections?: Record<string, (document: never) => Document[]>;
}

// eslint-disable-next-line @typescript-eslint/no-explicit-any -- RxJsonSchema is invariant in its document type.
export type AnyCollectionDefinition = CollectionDefinition<any>;

export function getCollection<Document>(
  database: RxDatabase,
  { name }: CollectionDefinition<Document>,
): RxCollection<Document> {
  const collection = database.collections[name];
  if (!collection) throw new Error(`collection ${name} was not passed to createDatabase`);
  return collection as RxCollection<Document>;
}

export function listCollectionDefinitions(database: RxDatabase): AnyCollectionDefinition[] {
  return Object.values(database.collections).map(
    ({ options }) => options as AnyCollectionDefinition,
  );
}

/** Returns `local` unless `imported` was changed later. */
export function selectLaterDocument<Document extends { updatedAt: string }>(
  local: Document,
  imported: Document,
): Document {
  return imported.updatedAt > local.updatedAt ? imported : local;
}

/** Erases removed documents, whose content RxDB would otherwise keep as tombstones. */
export async function purgeRemovedDocuments<Document>(
  collection: RxCollection<Document>,
): Promise<void> {
  await collection.storageInstance.cleanup(0);
}
