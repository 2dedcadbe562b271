import { addRxPlugin, createRxDatabase, type RxCollectionCreator, type RxDatabase } from 'rxdb';
import { RxDBMigrationSchemaPlugin } from 'rxdb/plugins/migration-schema';
import { createDatabaseFiles } from '../../../dev/harness/database-files';
import { createLibsqlConnection } from '../../../dev/harness/libsql-connection';
import type { DatabaseStorage } from '../../ports/database-storage';
import { createFileDatabaseStorage, createSqliteStorage } from '.';

addRxPlugin(RxDBMigrationSchemaPlugin);

const schema = {
  version: 0,
  primaryKey: 'id',
  type: 'object',
  properties: {
    id: { type: 'string', maxLength: 10 },
    text: { type: 'string' },
    rank: { type: 'integer', minimum: 0, maximum: 1000, multipleOf: 1 },
  },
  required: ['id', 'text', 'rank'],
  indexes: ['rank'],
};
const note = { id: '1', text: 'a private question', rank: 1 };

const openDatabases: RxDatabase[] = [];
let files: ReturnType<typeof createDatabaseFiles>;

beforeEach(() => {
  files = createDatabaseFiles();
});

afterEach(async () => {
  await Promise.all(openDatabases.splice(0).map((database) => database.close()));
  files.remove();
});

async function openNotes(storage: DatabaseStorage, definition: RxCollectionCreator = { schema }) {
  const database = await createRxDatabase({
    name: 'test',
    storage: storage.rxStorage,
    multiInstance: false,
    hashFunction: async (input) => String(input),
  });
  openDatabases.push(database);
  const { notes } = await database.addCollections({ notes: definition });
  return notes;
}

it('does not open the connection before its first use', () => {
  const openConnection = jest.fn(files.openConnection);

  createSqliteStorage(openConnection);

  expect(openConnection).not.toHaveBeenCalled();
});

it('keeps documents across a failed open and a retry', async () => {
  const notes = await openNotes(createSqliteStorage(files.openConnection));
  await notes.insert(note);
  await notes.database.close();
  const storage = createSqliteStorage(
    jest.fn(files.openConnection).mockRejectedValueOnce(new Error('disk I/O error')),
  );

  await expect(openNotes(storage)).rejects.toThrow('disk I/O error');
  const reopenedNotes = await openNotes(storage);

  expect((await reopenedNotes.findOne(note.id).exec()).toJSON()).toEqual(note);
});

it('keeps every document through a schema migration', async () => {
  const storage = createSqliteStorage(files.openConnection);
  const notes = await openNotes(storage);
  // More than one migration batch of 200 documents.
  const ranks = Array.from({ length: 450 }, (_, index) => index);
  await notes.bulkInsert(ranks.map((rank) => ({ id: String(rank), text: `note ${rank}`, rank })));
  await notes.database.close();

  const migratedNotes = await openNotes(storage, {
    schema: { ...schema, version: 1 },
    migrationStrategies: { 1: (previous) => ({ ...previous, text: previous.text.toUpperCase() }) },
  });

  const documents = await migratedNotes.find({ sort: [{ rank: 'asc' }] }).exec();
  expect(documents.map(({ text }) => text)).toEqual(ranks.map((rank) => `NOTE ${rank}`));
});

it('writes no document of a bulk write that fails halfway', async () => {
  const connection = await createLibsqlConnection();
  const notes = await openNotes(createSqliteStorage(async () => connection));
  await connection.execAsync(`CREATE TRIGGER fail BEFORE INSERT ON "test-notes-0"
    WHEN NEW.id = '2' BEGIN SELECT RAISE(ABORT, 'disk is full'); END`);

  await expect(notes.bulkInsert([note, { ...note, id: '2' }])).rejects.toMatchObject({
    message: 'disk is full',
  });

  expect(await notes.find().exec()).toEqual([]);
});

it('answers a descending range query from an index', async () => {
  const connection = await createLibsqlConnection();
  const notes = await openNotes(createSqliteStorage(async () => connection));
  const getAll = jest.spyOn(connection, 'getAllAsync');

  await notes.find({ selector: { rank: { $gt: 5 } }, sort: [{ rank: 'desc' }], limit: 9 }).exec();

  const [sql, parameters = []] = getAll.mock.lastCall ?? [];
  const plan = await connection.getAllAsync(`EXPLAIN QUERY PLAN ${sql}`, parameters);
  expect(JSON.stringify(plan)).toContain('USING INDEX test-notes-0:_deleted,rank,id');
});

describe('eraseAll', () => {
  async function createStorageWithNote() {
    const storage = createFileDatabaseStorage(files);
    const notes = await openNotes(storage);
    await notes.insert(note);
    await notes.database.close();
    return storage;
  }

  it('leaves an empty database that opens again', async () => {
    const storage = await createStorageWithNote();

    await storage.eraseAll();

    const notes = await openNotes(storage);
    expect(await notes.find().exec()).toEqual([]);
  });

  it('leaves no document text in the files', async () => {
    const storage = await createStorageWithNote();
    expect(files.containsText(note.text)).toBe(true);

    await storage.eraseAll();

    expect(files.containsText(note.text)).toBe(false);
  });
});
