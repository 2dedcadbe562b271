import { createMemoryArchive } from '../dev/fakes/archive-files';
import { createFakeFileStore } from '../dev/fakes/file-store';
import { nodeCryptography } from '../dev/harness/node-cryptography';
import { exportBackup } from '../src/features/settings/backup/export-backup';
import { listRecordKinds } from '../src/features/settings/backup/list-record-kinds';
import { openTestDatabase } from './open-test-database';

export function createBackupContext(
  database,
  { files = new Map(), recordKinds = listRecordKinds() } = {},
) {
  return {
    database,
    recordKinds,
    cryptography: nodeCryptography,
    fileStore: createFakeFileStore(files),
    reportProgress: async () => undefined,
  };
}

/** Returns the bytes that `writeArchive` appends to its file. */
export async function captureArchive(writeArchive) {
  let archiveBytes;
  const file = createMemoryArchive((bytes) => (archiveBytes = bytes));
  await writeArchive(file);
  file.closeFile();
  return archiveBytes;
}

/** The backup of another phone. Call it before `renderApp`, because it closes any open database. */
export async function createArchive(seed, options = {}) {
  const context = createBackupContext(await openTestDatabase(options.openConnection), options);
  await seed(context.database, context);
  return captureArchive((file) => exportBackup(context, file));
}
