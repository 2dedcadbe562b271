import { unzipSync, zipSync } from 'fflate';
import { z } from 'zod';
import { createPickedArchive } from '../../../../dev/fakes/archive-files';
import { nodeCryptography } from '../../../../dev/harness/node-cryptography';
import {
  captureArchive,
  createArchive,
  createBackupContext,
} from '../../../../test/backup-archives';
import { seedCity } from '../../../../test/mosque-grids';
import { openTestDatabase } from '../../../../test/open-test-database';
import { copyReleasedDatabase, getFixtureId } from '../../../../test/released-database';
import { createRecordStore } from '../../../database/records';
import { HEADER_ENTRY_NAME } from './archive/archive-format';
import { createArchiveWriter } from './archive/archive-writer';
import { exportBackup } from './export-backup';
import { importBackup } from './import-backup';

const TIMESTAMP = '2027-01-01T00:00:00.000Z';
const IMAGE = {
  id: 'image',
  prompt: 'Tiles',
  style: 'geometric',
  filePath: 'gallery/image.jpg',
  createdAt: TIMESTAMP,
};
/** Includes the signature of a ZIP data descriptor. */
const IMAGE_BYTES = Uint8Array.of(1, 0x50, 0x4b, 7, 8, 2);
const counterKind = { name: 'counter', schema: z.int() };

async function createPhone(recordKinds = [counterKind]) {
  const files = new Map();
  const context = createBackupContext(await openTestDatabase(), { files, recordKinds });
  return {
    ...context,
    files,
    importBytes: (bytes) => importBackup(context, createPickedArchive(bytes)),
  };
}

async function listDocuments(database, collectionName) {
  return (await database.collections[collectionName].find().exec()).map((document) =>
    document.toJSON(),
  );
}

async function listAllDocuments(database, excludedNames = []) {
  const names = Object.keys(database.collections).filter((name) => !excludedNames.includes(name));
  return (await Promise.all(names.map((name) => listDocuments(database, name)))).flat();
}

/** An archive with correct checksums, a valid first batch, and then `entries`. */
function buildArchive(entries, formatVersion = 1) {
  return captureArchive(async (file) => {
    const writer = createArchiveWriter(file, nodeCryptography);
    await writer.addJson(HEADER_ENTRY_NAME, { formatVersion });
    await writer.addJson('collections/first.json', {
      name: 'settings',
      version: 0,
      documents: [{ key: 'theme', json: '"dark"' }],
    });
    for (const [name, value] of Object.entries(entries)) await writer.addJson(name, value);
    writer.finishArchive();
  });
}

function buildBatch(name, documents, version = 0) {
  return buildArchive({ 'collections/second.json': { name, version, documents } });
}

function buildCounter(changes) {
  return buildBatch('records', [
    {
      id: 'counter:a',
      kind: 'counter',
      ref: 'a',
      version: 0,
      value: 1,
      updatedAt: TIMESTAMP,
      ...changes,
    },
  ]);
}

function createImageArchive() {
  return createArchive(async (database, { fileStore }) => {
    await fileStore.writeFile(IMAGE.filePath, IMAGE_BYTES);
    await database.generated_images.insert(IMAGE);
  });
}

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

describe('an invalid archive', () => {
  it.each([
    ['an empty file', 'foreign', () => new Uint8Array()],
    ['a photo', 'foreign', () => new Uint8Array(500).fill(0xff)],
    ['another ZIP file', 'foreign', () => zipSync({ 'notes.txt': IMAGE_BYTES })],
    [
      'an entry that leaves the file store',
      'damaged',
      () => buildArchive({ 'files/../SQLite/a.jpg': 0 }),
    ],
    ['an absolute entry', 'damaged', () => buildArchive({ '/data/a.jpg': 0 })],
    [
      'a document whose path leaves the file store',
      'damaged',
      () => buildBatch('generated_images', [{ ...IMAGE, filePath: '../install-id' }]),
    ],
    [
      'a document whose ID leaves the file store',
      'damaged',
      () => buildBatch('generated_images', [{ ...IMAGE, id: '../../a' }]),
    ],
    [
      'an invalid document',
      'damaged',
      () => buildBatch('generated_images', [{ ...IMAGE, prompt: 1 }]),
    ],
    [
      'a setting that is not JSON',
      'damaged',
      () => buildBatch('settings', [{ key: 'language', json: '{' }]),
    ],
    ['an invalid record', 'damaged', () => buildCounter({ value: 'many' })],
    ['a later format', 'newer_version', () => buildArchive({}, 2)],
    ['a later collection version', 'newer_version', () => buildBatch('scans', [], 99)],
    ['a later record version', 'newer_version', () => buildCounter({ version: 1 })],
    ['an unknown record kind', 'newer_version', () => buildCounter({ kind: 'addedLater' })],
    ['a wallet', 'newer_version', () => buildBatch('wallet', [{ id: 'wallet', gems: 999 }])],
  ])('with %s is rejected as %s and changes nothing', async (_case, code, createBytes) => {
    const { database, files, importBytes } = await createPhone();

    await expect(importBytes(await createBytes())).rejects.toMatchObject({ code });

    expect([...(await listAllDocuments(database)), ...files]).toEqual([]);
  });

  it('is rejected unopened when it is oversized', async () => {
    const archive = { byteCount: 2 ** 31, openFile: jest.fn() };

    await expect(importBackup(await createPhone(), archive)).rejects.toMatchObject({
      code: 'too_large',
    });

    expect(archive.openFile).not.toHaveBeenCalled();
  });

  it('is rejected when it is truncated at any byte', async () => {
    const archiveBytes = await createImageArchive();
    const { files, importBytes } = await createPhone();
    const codes = new Set();

    for (const length of archiveBytes.keys()) {
      codes.add(await importBytes(archiveBytes.slice(0, length)).catch(({ code }) => code));
    }

    expect([...codes]).toEqual(['foreign', 'damaged']);
    expect(files.size).toBe(0);
  });

  it('is rejected when any byte of any entry is altered', async () => {
    const archiveBytes = Buffer.from(await createImageArchive());
    const { importBytes } = await createPhone();
    const codes = new Set();

    for (const entryBytes of Object.values(unzipSync(archiveBytes))) {
      for (const index of entryBytes.keys()) {
        const alteredBytes = Uint8Array.from(archiveBytes);
        alteredBytes[archiveBytes.indexOf(entryBytes) + index] ^= 1;
        codes.add(await importBytes(alteredBytes).catch(({ code }) => code));
      }
    }

    expect([...codes]).toEqual(['damaged']);
  });
});

describe('an older archive', () => {
  it('has its records migrated', async () => {
    const kind = {
      name: 'counter',
      schema: z.object({ count: z.int() }),
      migrations: [(count) => ({ count })],
    };
    const { database, importBytes } = await createPhone([kind]);

    await importBytes(await buildCounter());

    expect(await listDocuments(database, 'records')).toMatchObject([
      { version: 1, value: { count: 1 } },
    ]);
  });

  it('has its collections migrated', async () => {
    const { database, importBytes } = await createPhone([
      { name: 'completedSurah', schema: z.object({}) },
    ]);

    await importBytes(await buildBatch('surahProgress', [{ id: '1', completedAt: TIMESTAMP }]));

    expect(await listDocuments(database, 'records')).toMatchObject([{ id: 'completedSurah:1' }]);
  });
});

describe('merging', () => {
  it.each([
    ['keeps a later local record', {}, '2000-01-01T00:00:00.000Z', 5],
    ['takes a later imported record', {}, '2100-01-01T00:00:00.000Z', 1],
    ["applies the kind's own rule", { mergeValues: Math.max }, '2100-01-01T00:00:00.000Z', 5],
    ['ignores a device-only record', { isDeviceOnly: true }, '2100-01-01T00:00:00.000Z', 5],
  ])('%s', async (_title, rules, updatedAt, expectedValue) => {
    const { database, importBytes } = await createPhone([{ ...counterKind, ...rules }]);
    const store = createRecordStore(database, counterKind);
    await store.saveRecord('a', 5);

    await importBytes(await buildCounter({ updatedAt }));

    expect(await store.findRecord('a')).toMatchObject({ value: expectedValue });
  });

  it("keeps the phone's own choice of a setting", async () => {
    const { database, importBytes } = await createPhone();
    await database.settings.insert({ key: 'theme', json: '"sand"' });

    await importBytes(await buildArchive({}));

    expect(await listDocuments(database, 'settings')).toEqual([{ key: 'theme', json: '"sand"' }]);
  });

  it('ignores the settings of one phone', async () => {
    const { database, importBytes } = await createPhone();
    const keys = ['consentedProvider', 'device.parentGate', 'device.childMode'];

    await importBytes(
      await buildBatch(
        'settings',
        keys.map((key) => ({ key, json: 'true' })),
      ),
    );

    expect(await listDocuments(database, 'settings')).toMatchObject([{ key: 'theme' }]);
  });

  it.each([
    ['moves a mosque whose plot is taken', 2, 3],
    ['makes a draft of a mosque that finds no free plot', 20, 20],
  ])('%s', async (_title, importedCount, expectedPlotCount) => {
    const archiveBytes = await createArchive((database) => seedCity(database, importedCount));
    const { database, importBytes } = await createPhone();
    const grid = Array(42).fill(null);
    await database.mosques.insert({
      id: 'local',
      name: 'Local',
      grid,
      cityX: 0,
      cityY: 0,
      updatedAt: TIMESTAMP,
    });

    await importBytes(archiveBytes);

    const mosques = await listDocuments(database, 'mosques');
    const plots = mosques
      .filter(({ cityX }) => cityX !== undefined)
      .map(({ cityX, cityY }) => `${cityX},${cityY}`);
    expect(mosques).toHaveLength(importedCount + 1);
    expect([plots.length, new Set(plots).size]).toEqual([expectedPlotCount, expectedPlotCount]);
  });
});
