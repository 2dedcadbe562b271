import { z } from 'zod';
import { openTestDatabase } from '../../../test/open-test-database';
import { defineRecordKind } from './record-kind';
import { createRecordStore } from './record-store';

const counterKind = defineRecordKind({ name: 'counter', schema: z.int() });

let database;
let store;

beforeEach(async () => {
  database = await openTestDatabase();
  store = createRecordStore(database, counterKind);
});

afterEach(() => database.close());

it('lists an inclusive range of refs in order', async () => {
  for (const date of ['2027-02-01', '2027-01-31', '2027-01-01', '2026-12-31'])
    await store.saveRecord(date, 1);

  const records = await store.listRecords({ from: '2027-01-01', to: '2027-01-31' });

  expect(records.map(({ ref }) => ref)).toEqual(['2027-01-01', '2027-01-31']);
});

it('keeps the records of two kinds with the same ref apart', async () => {
  await store.saveRecord('a', 1);

  await createRecordStore(database, { ...counterKind, name: 'other' }).saveRecord('a', 2);

  expect(await store.listRecords()).toMatchObject([{ ref: 'a', value: 1 }]);
});

it('rejects a value that fails the schema', async () => {
  await expect(store.saveRecord('a', 'many')).rejects.toThrow();

  expect(await store.findRecord('a')).toBeNull();
});

it('loses none of several simultaneous updates', async () => {
  const incrementCounter = () =>
    createRecordStore(database, counterKind).updateRecord('a', (count = 0) => count + 1);

  await Promise.all(Array.from({ length: 20 }, incrementCounter));

  expect(await store.findRecord('a')).toMatchObject({ value: 20 });
});

it('returns the new value of a record that was deleted and saved again', async () => {
  await store.saveRecord('a', 1);
  await store.findRecord('a');
  await store.deleteRecord('a');

  await store.saveRecord('a', 2);
  await store.updateRecord('a', (count) => count + 1);

  expect(await store.listRecords()).toMatchObject([{ value: 3 }]);
});

it('deletes a record a second time', async () => {
  await store.saveRecord('a', 1);
  await store.deleteRecord('a');
  await store.saveRecord('a', 2);

  await store.deleteRecord('a');

  expect(await store.listRecords()).toEqual([]);
});

it('migrates each record from the version that wrote it', async () => {
  await store.saveRecord('a', 1);
  const nextStore = createRecordStore(database, {
    name: 'counter',
    schema: z.object({ count: z.int() }),
    migrations: [(count) => ({ count })],
  });
  await nextStore.saveRecord('b', { count: 2 });

  const records = await nextStore.listRecords();

  expect(records.map(({ value }) => value)).toEqual([{ count: 1 }, { count: 2 }]);
});
