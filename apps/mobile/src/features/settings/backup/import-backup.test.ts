import { unzipSync, zipSync } from 'fflate';
import { z } from 'zod';
import { nodeCryptography } from '../../../../dev/harness/node-cryptography';
import { captureArchive, createArchive } from '../../../../test/backup-archives';
import {
  counterKind,
  createPhone,
  IMAGE,
  IMAGE_BYTES,
  listAllDocuments,
  listDocuments,
  TIMESTAMP,
} from '../../../../test/backup-fixtures';
import { seedCity } from '../../../../test/mosque-grids';
import { createRecordStore } from '../../../database/records';
import { HEADER_ENTRY_NAME } from './archive/archive-format';
import { createArchiveWriter } from './archive/archive-writer';
import { importBackup } from './import-backup';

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
