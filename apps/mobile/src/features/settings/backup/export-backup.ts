import type { RxCollection } from 'rxdb/plugins/core';
import { getCollection } from '../../../database/collection-definition';
import type { WritableArchive } from '../../../ports/archive-files';
import {
  BATCH_ENTRY_PREFIX,
  FILE_ENTRY_PREFIX,
  FORMAT_VERSION,
  HEADER_ENTRY_NAME,
} from './archive/archive-format';
import { createArchiveWriter } from './archive/archive-writer';
import {
  listBackupCollections,
  parseLocalDocument,
  type BackupCollection,
  type BackupDocument,
} from './backup-collections';
import type { BackupContext } from './backup-context';

/** About 2 MB when every document is a long answer. */
const BATCH_SIZE = 100;

/** Reads from the storage, because RxDB's query cache would keep every batch in memory. */
async function readBatch(
  collection: RxCollection<BackupDocument>,
  previousBatch: BackupDocument[],
): Promise<BackupDocument[]> {
  const { primaryPath } = collection.schema;
  const query = collection.find({
    selector: { [primaryPath]: { $gt: previousBatch.at(-1)?.[primaryPath] ?? '' } },
    sort: [{ [primaryPath]: 'asc' }],
    limit: BATCH_SIZE,
  });
  const { documents } = await collection.storageInstance.query(query.getPreparedQuery());
  return documents;
}

/** Holds one batch and one file in memory. `skippedCount` counts invalid documents and missing files. */
export async function exportBackup(
  context: BackupContext,
  file: WritableArchive,
): Promise<{ skippedCount: number }> {
  const { database, cryptography, fileStore, reportProgress } = context;
  const writer = createArchiveWriter(file, cryptography);
  const collections = listBackupCollections(context);
  const documentCounts = await Promise.all(
    collections.map(({ definition }) => getCollection(database, definition).count().exec()),
  );
  const totalCount = documentCounts.reduce((sum, count) => sum + count);
  let completedCount = 0;
  let skippedCount = 0;

  async function exportFile(path: string): Promise<void> {
    if (fileStore.hasFile(path))
      await writer.addBytes(FILE_ENTRY_PREFIX + path, await fileStore.readBytes(path));
    else skippedCount++;
  }

  /** Files precede their batch, so that an import in entry order never stores a document without its file. */
  async function exportBatch(collection: BackupCollection, batch: BackupDocument[]): Promise<void> {
    const { name, schema } = collection.definition;
    const documents: BackupDocument[] = [];
    for (const data of batch) {
      await reportProgress(Math.min(1, ++completedCount / totalCount));
      const document = parseLocalDocument(collection, data);
      if (!document) skippedCount++;
      if (!document || collection.isIncluded?.(document) === false) continue;
      const path = collection.getFilePath?.(document);
      if (path !== undefined) await exportFile(path);
      documents.push(document);
    }
    await writer.addJson(`${BATCH_ENTRY_PREFIX}${name}/${completedCount}.json`, {
      name,
      version: schema.version,
      documents,
    });
  }

  await writer.addJson(HEADER_ENTRY_NAME, { formatVersion: FORMAT_VERSION });
  for (const collection of collections) {
    const rxCollection = getCollection(database, collection.definition);
    let batch = await readBatch(rxCollection, []);
    while (batch.length > 0) {
      await exportBatch(collection, batch);
      batch = await readBatch(rxCollection, batch);
    }
  }
  writer.finishArchive();
  return { skippedCount };
}
