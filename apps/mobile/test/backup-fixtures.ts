import { z } from 'zod';
import { createPickedArchive } from '../dev/fakes/archive-files';
import { createBackupContext } from './backup-archives';
import { openTestDatabase } from './open-test-database';
import { importBackup } from '../src/features/settings/backup/import-backup';

export const TIMESTAMP = '2027-01-01T00:00:00.000Z';
export const IMAGE = {
  id: 'image',
  prompt: 'Tiles',
  style: 'geometric',
  filePath: 'gallery/image.jpg',
  createdAt: TIMESTAMP,
};
/** Includes the signature of a ZIP data descriptor. */
export const IMAGE_BYTES = Uint8Array.of(1, 0x50, 0x4b, 7, 8, 2);
export const counterKind = { name: 'counter', schema: z.int() };

export async function createPhone(recordKinds = [counterKind]) {
  const files = new Map();
  const context = createBackupContext(await openTestDatabase(), { files, recordKinds });
  return {
    ...context,
    files,
    importBytes: (bytes) => importBackup(context, createPickedArchive(bytes)),
  };
}

export async function listDocuments(database, collectionName) {
  return (await database.collections[collectionName].find().exec()).map((document) =>
    document.toJSON(),
  );
}

export async function listAllDocuments(database, excludedNames = []) {
  const names = Object.keys(database.collections).filter((name) => !excludedNames.includes(name));
  return (await Promise.all(names.map((name) => listDocuments(database, name)))).flat();
}
