import { deepEqual, type RxDatabase } from 'rxdb/plugins/core';
import { getCollection } from '../../../database/collection-definition';
import { parseLocalDocument } from './backup-collections';
import type { ImportedBatch } from './parse-batch';

/** Adds the documents that `database` lacks and merges the others. It deletes nothing. */
export async function mergeBatch(
  database: RxDatabase,
  { collection, documents }: ImportedBatch,
): Promise<void> {
  const rxCollection = getCollection(database, collection.definition);
  const { primaryPath } = rxCollection.schema;
  const ids = documents.map((document) => String(document[primaryPath]));
  const storedDocuments = await rxCollection.storageInstance.findDocumentsById(ids, false);
  const localDocuments = new Map(
    storedDocuments.map((data) => [data[primaryPath], parseLocalDocument(collection, data)]),
  );

  const changedDocuments = documents.flatMap((imported) => {
    const local = localDocuments.get(imported[primaryPath]);
    if (!local) return [imported];
    const merged = collection.mergeDocuments?.(local, imported) ?? local;
    return deepEqual(merged, local) ? [] : [merged];
  });
  const { error: errors } = await rxCollection.bulkUpsert(
    (await collection.resolveConflicts?.(changedDocuments, rxCollection)) ?? changedDocuments,
  );
  if (errors.length > 0) throw new Error(`${errors.length} writes to ${rxCollection.name} failed`);
}
