import type { PickedArchive } from '../../../ports/archive-files';
import {
  BATCH_ENTRY_PREFIX,
  batchSchema,
  FILE_ENTRY_PREFIX,
  MAX_ARCHIVE_BYTE_COUNT,
} from './archive/archive-format';
import { openArchiveReader, type ArchiveReader } from './archive/archive-reader';
import { BackupError } from './archive/backup-error';
import { listBackupCollections } from './backup-collections';
import type { BackupContext } from './backup-context';
import { mergeBatch } from './merge-batch';
import { assertSafeFilePath, parseBatch, type ImportedBatch } from './parse-batch';

interface ImportContext extends BackupContext {
  /** Awaited when the whole archive has proved valid, before the first write. */
  onValidated?: () => Promise<void>;
}

type ImportedEntry =
  { type: 'batch'; batch: ImportedBatch } | { type: 'file'; path: string; bytes: Uint8Array };

async function readEntry(
  context: BackupContext,
  reader: ArchiveReader,
  entryName: string,
): Promise<ImportedEntry> {
  if (entryName.startsWith(BATCH_ENTRY_PREFIX)) {
    const batch = await reader.readJson(entryName, batchSchema);
    return { type: 'batch', batch: parseBatch(listBackupCollections(context), batch) };
  }
  if (!entryName.startsWith(FILE_ENTRY_PREFIX))
    throw new BackupError('damaged', `unknown entry ${entryName}`);
  const path = entryName.slice(FILE_ENTRY_PREFIX.length);
  assertSafeFilePath(path);
  return { type: 'file', path, bytes: await reader.readBytes(entryName) };
}

async function storeEntry(
  { database, fileStore }: BackupContext,
  entry: ImportedEntry,
): Promise<void> {
  if (entry.type === 'batch') await mergeBatch(database, entry.batch);
  else if (!fileStore.hasFile(entry.path)) await fileStore.writeFile(entry.path, entry.bytes);
}

/**
 * Reads the archive twice, one entry at a time: to validate all of it, then to store it. Importing
 * the same archive again adds only what is missing, which completes an interrupted import.
 */
export async function importBackup(context: ImportContext, archive: PickedArchive): Promise<void> {
  if (archive.byteCount > MAX_ARCHIVE_BYTE_COUNT) {
    throw new BackupError(
      'too_large',
      `byteCount must be <= ${MAX_ARCHIVE_BYTE_COUNT}, received ${archive.byteCount}`,
    );
  }
  const file = await archive.openFile();
  try {
    const reader = await openArchiveReader(file, context.cryptography);
    const stepCount = 2 * reader.entryNames.length;
    let completedCount = 0;
    for (const entryName of reader.entryNames) {
      await readEntry(context, reader, entryName);
      await context.reportProgress(++completedCount / stepCount);
    }
    await context.onValidated?.();
    for (const entryName of reader.entryNames) {
      await storeEntry(context, await readEntry(context, reader, entryName));
      await context.reportProgress(++completedCount / stepCount);
    }
  } finally {
    file.closeFile();
  }
}
