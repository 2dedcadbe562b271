import { createLibsqlConnection } from '../../../dev/harness/libsql-connection';
import { nodeCryptography } from '../../../dev/harness/node-cryptography';
import { getCollection } from '../../database/collection-definition';
import { createDatabase } from '../../database/create-database';
import { createSqliteStorage } from '../../database/sqlite-storage';
import { settingCollection } from './collections';
import { saveSetting } from './setting';

const SETTING = { key: 'textSize' };

let connection;
let database;

beforeEach(async () => {
  connection = await createLibsqlConnection();
  const databaseStorage = createSqliteStorage(async () => connection);
  database = await createDatabase({ databaseStorage, cryptography: nodeCryptography }, [
    settingCollection,
  ]);
});

afterEach(() => database.close());

async function readSavedValue() {
  const { json } = await getCollection(database, settingCollection).findOne(SETTING.key).exec(true);
  return JSON.parse(json);
}

it('keeps the last of several simultaneous saves', async () => {
  await Promise.all([1, 2, 3, 4].map((value) => saveSetting(database, SETTING, value)));

  expect(await readSavedValue()).toBe(4);
});

it('saves again after a failed write', async () => {
  jest.spyOn(connection, 'runAsync').mockRejectedValueOnce(new Error('disk is full'));
  await expect(saveSetting(database, SETTING, 1)).rejects.toThrow('disk is full');

  await saveSetting(database, SETTING, 2);

  expect(await readSavedValue()).toBe(2);
});
