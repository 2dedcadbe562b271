import type { z } from 'zod';
import { findMigration } from '../../../database/migrate-collections';
import type { batchSchema } from './archive/archive-format';
import { BackupError, parseArchiveData } from './archive/backup-error';
import type { BackupCollection, BackupDocument } from './backup-collections';

/** One directory and an image's name, so that no path can leave the file store. */
const FILE_PATH_PATTERN = /^[\w-]+\/[\w-]+\.(jpg|png)$/;
/** Repositories build a file's path from the ID of its document. */
const FILE_OWNER_ID_PATTERN = /^[\w-]+$/;

export interface ImportedBatch {
  collection: BackupCollection;
  documents: BackupDocument[];
}

export function assertSafeFilePath(path: string): void {
  if (!FILE_PATH_PATTERN.test(path)) throw new BackupError('damaged', `invalid file path ${path}`);
}

function assertSafeFileOwner({ getFilePath }: BackupCollection, document: BackupDocument): void {
  if (!getFilePath) return;
  const id = String(document.id);
  if (!FILE_OWNER_ID_PATTERN.test(id))
    throw new BackupError('damaged', `invalid document ID ${id}`);
  const path = getFilePath(document);
  if (path !== undefined) assertSafeFilePath(path);
}

/** Applies the migrations of stored data, validates the result and drops what backups exclude. */
export function parseBatch(
  collections: BackupCollection[],
  batch: z.infer<typeof batchSchema>,
): ImportedBatch {
  const migration = findMigration(
    collections.map(({ definition }) => definition),
    batch,
  );
  const collection = collections.find(({ definition }) => definition === migration?.target);
  if (!migration || !collection) {
    throw new BackupError(
      'newer_version',
      `unknown version ${batch.version} of collection ${batch.name}`,
    );
  }
  const documents = parseArchiveData(() =>
    batch.documents
      .flatMap((data) => migration.convertDocument(data as never))
      .map(collection.parseDocument),
  ).filter((document) => collection.isIncluded?.(document) !== false);
  for (const document of documents) assertSafeFileOwner(collection, document);
  return { collection, documents };
}
