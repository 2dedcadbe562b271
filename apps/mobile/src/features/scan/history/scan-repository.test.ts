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
