import { openTestDatabase } from '../../test/open-test-database';
import { copyReleasedDatabase } from '../../test/released-database';
import { COLLECTION_DEFINITIONS } from './collection-definitions';

const EXPECTED_RECORD_IDS = [
  'completedSurah:112',
  'favouriteAffirmation:hope-quran-12-87',
  'solvedJigsaw:prophets-mosque',
  'storyProgress:nuh',
];

let files;

beforeEach(() => {
  files = copyReleasedDatabase();
});

afterEach(() => files.remove());

async function listDocuments(database, collectionName) {
  const documents = await database.collections[collectionName].find().exec();
  return documents.map((document) => document.toJSON());
}

async function expectMigratedData(database) {
  const records = await listDocuments(database, 'records');
  expect(records.map(({ id }) => id)).toEqual(EXPECTED_RECORD_IDS);
  expect(await listDocuments(database, 'wallet')).toMatchObject([
    {
      gems: 50,
      holds: [{ owner: 'image-studio', gems: 5 }],
      purchaseClaims: [{ transactionId: 'unverified-transaction' }],
    },
  ]);
}

it.each(COLLECTION_DEFINITIONS)(
  'migrates the released $name to valid documents',
  async ({ name, documentSchema }) => {
    const documents = await listDocuments(await openTestDatabase(files.openConnection), name);

    expect(documents).not.toEqual([]);
    expect(documentSchema.array().parse(documents)).toEqual(documents);
  },
);

it('drops the tables of retired collections', async () => {
  await openTestDatabase(files.openConnection);

  const connection = await files.openConnection();
  expect(
    await connection.getAllAsync("SELECT name FROM sqlite_master WHERE name GLOB '*Progress*'", []),
  ).toEqual([]);
});

it('completes a migration that failed at any write', async () => {
  let hasFailed = true;
  for (let successfulWriteCount = 0; hasFailed; successfulWriteCount++) {
    files.remove();
    files = copyReleasedDatabase();
    const connection = await files.openConnection();
    let writeCount = 0;
    const runAsync = (sql, parameters) =>
      writeCount++ === successfulWriteCount
        ? Promise.reject(new Error('disk is full'))
        : connection.runAsync(sql, parameters);
    await openTestDatabase(async () => ({ ...connection, runAsync })).catch(() => undefined);
    hasFailed = writeCount > successfulWriteCount;

    await expectMigratedData(await openTestDatabase(files.openConnection));
  }
});

it.each([
  ['insert', (collection, wallet) => collection.upsert({ ...wallet.toJSON(), gems: 'lots' })],
  ['patch', (_collection, wallet) => wallet.patch({ gems: -1 })],
  ['incremental patch', (_collection, wallet) => wallet.incrementalPatch({ gems: 'lots' })],
])('rejects an invalid %s', async (_operation, writeWallet) => {
  const { wallet: collection } = await openTestDatabase(files.openConnection);

  await expect(writeWallet(collection, await collection.findOne().exec())).rejects.toThrow('gems');

  expect((await collection.findOne().exec()).gems).toBe(50);
});
