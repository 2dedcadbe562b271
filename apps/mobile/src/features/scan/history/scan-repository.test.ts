import { createFakeFileStore } from '../../../../dev/fakes/file-store';
import { createLibsqlConnection } from '../../../../dev/harness/libsql-connection';
import { nodeCryptography } from '../../../../dev/harness/node-cryptography';
import { createDatabase } from '../../../database/create-database';
import { createSqliteStorage } from '../../../database/sqlite-storage';
import { scanCollection } from './collections';
import { createScanRepository } from './scan-repository';

const LABEL_SCAN = {
  kind: 'halal',
  sourceText: 'oats',
  resultText: 'halal',
  details: {
    label: { source: 'photo', text: 'oats' },
    verdict: 'halal',
    isIncomplete: false,
    ingredients: [],
  },
  photo: { base64: 'AAAA', width: 1, height: 1 },
} as const;

async function createRepository() {
  const databaseStorage = createSqliteStorage(() => createLibsqlConnection());
  const database = await createDatabase({ databaseStorage, cryptography: nodeCryptography }, [
    scanCollection,
  ]);
  const files = new Map<string, string>();
  return {
    database,
    files,
    repository: createScanRepository(database, createFakeFileStore(files), nodeCryptography),
  };
}

it('replaces the scan and the image of a barcode that is scanned again', async () => {
  const { repository, files } = await createRepository();
  await repository.saveScan({ ...LABEL_SCAN, barcode: '1' });

  const scan = await repository.saveScan({ ...LABEL_SCAN, barcode: '1' });

  expect(await repository.findScanByBarcode('1')).toEqual(scan);
  expect([...files.keys()]).toEqual([scan.imagePath]);
});

describe('an incomplete rescan', () => {
  async function rescanProduct(verdict: 'doubtful' | 'haram') {
    const { repository } = await createRepository();
    const product = { ...LABEL_SCAN, barcode: '1' };
    const completeScan = await repository.saveScan({ ...product, verdict: 'doubtful' });
    await (
      await repository.queryScan(completeScan.id).exec(true)
    ).patch({ createdAt: '2020-01-01T00:00:00.000Z' });
    const details = { ...LABEL_SCAN.details, ingredients: [], verdict, isIncomplete: true };
    const incompleteScan = await repository.saveScan({ ...product, verdict, details });
    return { repository, completeScan, incompleteScan };
  }

  it('leaves the barcode with its complete result', async () => {
    const { repository, completeScan } = await rescanProduct('doubtful');

    expect((await repository.findScanByBarcode('1'))?.id).toBe(completeScan.id);
  });

  it('takes over the barcode when it finds something worse', async () => {
    const { repository, incompleteScan } = await rescanProduct('haram');

    expect((await repository.findScanByBarcode('1'))?.id).toBe(incompleteScan.id);
  });

  it('keeps the complete result in the history', async () => {
    const { repository } = await rescanProduct('haram');

    expect(await repository.queryScans().exec()).toHaveLength(2);
  });
});

it('keeps scans that have another barcode or none', async () => {
  const { repository } = await createRepository();

  for (const barcode of [undefined, undefined, '1', '2'])
    await repository.saveScan({ ...LABEL_SCAN, barcode });

  expect(await repository.queryScans().exec()).toHaveLength(4);
});

it('stores a correction', async () => {
  const { repository } = await createRepository();
  const { id } = await repository.saveScan(LABEL_SCAN);

  await repository.updateScan(id, { sourceText: 'oats, salt' });

  expect((await repository.queryScan(id).exec())?.sourceText).toBe('oats, salt');
});

it('leaves no image behind when the scan cannot be stored', async () => {
  const { repository, database, files } = await createRepository();
  await database.close();

  await expect(repository.saveScan(LABEL_SCAN)).rejects.toThrow();

  expect(files.size).toBe(0);
});
