import { unzipSync } from 'fflate';
import { z } from 'zod';
import { createArchive } from '../../../../test/backup-archives';
import {
  createPhone,
  IMAGE,
  IMAGE_BYTES,
  listAllDocuments,
} from '../../../../test/backup-fixtures';
import { copyReleasedDatabase, getFixtureId } from '../../../../test/released-database';
import { createRecordStore } from '../../../database/records';
import { exportBackup } from './export-backup';

describe('a backup of every collection', () => {
  const FILE_PATHS = [
    `messages/${getFixtureId(2)}.jpg`,
    `scans/${getFixtureId(7)}.jpg`,
    `gallery/${getFixtureId(11)}.png`,
  ];
  let archiveBytes;
  let expectedDocuments;
  let recordKinds;

  beforeAll(async () => {
    const databaseFiles = copyReleasedDatabase();
    archiveBytes = await createArchive(async (database, context) => {
      for (const path of [...FILE_PATHS, 'narration/clip.wav'])
        await context.fileStore.writeFile(path, IMAGE_BYTES);
      expectedDocuments = await listAllDocuments(database, ['wallet', 'settings']);
      recordKinds = context.recordKinds;
    }, databaseFiles);
    databaseFiles.remove();
  });

  it('restores each document once, however often it is imported', async () => {
    const { database, importBytes } = await createPhone(recordKinds);

    await importBytes(archiveBytes);
    await importBytes(archiveBytes);

    expect(await listAllDocuments(database, ['settings'])).toEqual(expectedDocuments);
  });

  it("restores the documents' files and no others", async () => {
    const { files, fileStore, importBytes } = await createPhone(recordKinds);

    await importBytes(archiveBytes);

    expect([...files.keys()]).toEqual(FILE_PATHS);
    expect(await fileStore.readBytes(FILE_PATHS[0])).toEqual(IMAGE_BYTES);
  });

  it('contains no gems, purchases, consent or install ID', () => {
    const text = Buffer.from(archiveBytes).toString();

    expect(text).toContain('defaultSchool');
    expect(text).not.toMatch(/gems|transaction|consent|installId/);
  });

  it('opens in another ZIP reader', () => {
    expect(unzipSync(archiveBytes)[`files/${FILE_PATHS[0]}`]).toEqual(IMAGE_BYTES);
  });
});

it('exports every document of a collection that needs several batches', async () => {
  const images = Array.from({ length: 250 }, (_, index) => ({ ...IMAGE, id: String(index) }));
  const archiveBytes = await createArchive((database) =>
    database.generated_images.bulkInsert(images),
  );
  const { database, importBytes } = await createPhone();

  await importBytes(archiveBytes);

  expect(await database.generated_images.count().exec()).toBe(250);
});

it('counts an invalid record and a missing file as skipped', async () => {
  const phone = await createPhone();
  await createRecordStore(phone.database, { name: 'counter', schema: z.string() }).saveRecord(
    'a',
    'many',
  );
  await phone.database.generated_images.insert(IMAGE);

  expect(await exportBackup(phone, { appendBytes() {} })).toEqual({ skippedCount: 2 });
});
