import fc from 'fast-check';
import {
  fillWithDefaultSettings,
  normalizeMangoQuery,
  prepareQuery,
  type RxDocumentData,
  type RxStorage,
} from 'rxdb';
import { getRxStorageMemory } from 'rxdb/plugins/storage-memory';
import { createLibsqlConnection } from '../../../dev/harness/libsql-connection';
import { createSqliteStorage } from '.';

interface Note {
  id: string;
  title: string;
  rank: number;
  isPinned: boolean;
  label?: string;
  tags: string[];
}

interface Write {
  note: Note;
  isDeleted: boolean;
  /** Omitting the previous state of a stored document must produce a conflict. */
  includesPrevious: boolean;
}

const PROPERTY_OPTIONS = { seed: 20270107, numRuns: 150 };
const IDS = ['a', 'b', 'B', '10', '9', "it's", 'وضو'];

const schema = fillWithDefaultSettings<Note>({
  version: 0,
  primaryKey: 'id',
  type: 'object',
  properties: {
    id: { type: 'string', maxLength: 10 },
    title: { type: 'string', maxLength: 20 },
    rank: { type: 'integer', minimum: -10, maximum: 10, multipleOf: 1 },
    isPinned: { type: 'boolean' },
    label: { type: 'string' },
    tags: { type: 'array', items: { type: 'string' } },
  },
  required: ['id', 'title', 'rank', 'isPinned', 'tags'],
  indexes: ['rank', ['title', 'rank']],
});

const text = fc.constantFrom('a', 'A', 'ab', '7', 'é', '"\\', "';--", 'نماز', 'রোজা');
const rank = fc.integer({ min: -3, max: 3 });
const note = fc.record(
  {
    id: fc.constantFrom(...IDS),
    title: text,
    rank,
    isPinned: fc.boolean(),
    label: text,
    tags: fc.array(text, { maxLength: 2 }),
  },
  { requiredKeys: ['id', 'title', 'rank', 'isPinned', 'tags'], noNullPrototype: true },
);
const write = fc.record({ note, isDeleted: fc.boolean(), includesPrevious: fc.boolean() });
const writeBatches = fc.array(
  fc.uniqueArray(write, { selector: (entry) => entry.note.id, minLength: 1, maxLength: 5 }),
  { minLength: 1 },
);

function generateComparison<Value>(value: fc.Arbitrary<Value>) {
  const operator = fc.constantFrom('$eq', '$ne', '$gt', '$gte', '$lt', '$lte');
  return fc.oneof(
    {
      weight: 4,
      arbitrary: fc.tuple(operator, value).map(([name, operand]) => ({ [name]: operand })),
    },
    { weight: 1, arbitrary: fc.array(value, { minLength: 1 }).map((values) => ({ $in: values })) },
  );
}

const fieldSelector = fc.oneof(
  generateComparison(fc.constantFrom(...IDS)).map((comparison) => ({ id: comparison })),
  generateComparison(text).map((comparison) => ({ title: comparison })),
  generateComparison(rank).map((comparison) => ({ rank: comparison })),
  generateComparison(text).map((comparison) => ({ label: comparison })),
  fc.boolean().map((isPinned) => ({ isPinned })),
  text.map((tag) => ({ tags: { $elemMatch: { $eq: tag } } })),
  fc.constant({ title: { $regex: '^a' } }),
  fc.tuple(text, rank).map(([title, value]) => ({ $or: [{ title }, { rank: value }] })),
);
const sortPart = fc.tuple(
  fc.constantFrom('id', 'title', 'rank', 'isPinned', 'label'),
  fc.constantFrom('asc' as const, 'desc' as const),
);
const mangoQuery = fc.record({
  selector: fc
    .array(fieldSelector, { maxLength: 2 })
    .map((selectors) => Object.assign({ _deleted: { $eq: false } }, ...selectors)),
  sort: fc
    .uniqueArray(sortPart, { selector: ([field]) => field, minLength: 1, maxLength: 2 })
    .map((parts) => parts.map(([field, direction]) => ({ [field]: direction }))),
  skip: fc.constantFrom(0, 0, 1),
  limit: fc.constantFrom(undefined, 1, 3),
});

/** Applies `batches` to a new instance and returns what the storage reported along the way. */
async function applyWrites<Internals, Options>(
  storage: RxStorage<Internals, Options>,
  batches: Write[][],
) {
  const instance = await storage.createStorageInstance<Note>({
    databaseInstanceToken: 'token',
    databaseName: 'parity',
    collectionName: 'notes',
    schema,
    options: {} as Options,
    multiInstance: false,
    devMode: false,
  });
  const changes: string[] = [];
  const conflicts: string[] = [];
  instance.changeStream().subscribe(({ events }) => {
    changes.push(...events.map(({ operation, documentId }) => `${operation} ${documentId}`));
  });

  for (const [batchIndex, batch] of batches.entries()) {
    const stored = await instance.findDocumentsById(IDS, true);
    const rows = batch.map((entry) => ({
      previous: stored.find(({ id }) => entry.includesPrevious && id === entry.note.id),
      document: {
        ...entry.note,
        _deleted: entry.isDeleted,
        _rev: `${batchIndex + 1}-test`,
        _meta: { lwt: batchIndex + 1 },
        _attachments: {},
      },
    }));
    const { error } = await instance.bulkWrite(rows, 'test');
    conflicts.push(...error.map(({ status, documentId }) => `${status} ${documentId}`));
  }
  return { instance, changes, conflicts };
}

type WriteOutcome = Awaited<ReturnType<typeof applyWrites<unknown, unknown>>>;

async function expectParity(batches: Write[][], read: (outcome: WriteOutcome) => unknown) {
  const sqlite = await applyWrites(createSqliteStorage(createLibsqlConnection).rxStorage, batches);
  const memory = await applyWrites(getRxStorageMemory(), batches);
  try {
    expect(await read(sqlite)).toEqual(await read(memory));
  } finally {
    await sqlite.instance.remove();
    await memory.instance.remove();
  }
}

function indexById(documents: RxDocumentData<Note>[]) {
  return Object.fromEntries(documents.map((document) => [document.id, document]));
}

describe('the SQLite storage compared with the memory storage', () => {
  it('reports the same conflicts and change events', async () => {
    const property = fc.asyncProperty(writeBatches, (batches) =>
      expectParity(batches, ({ changes, conflicts }) => ({ changes, conflicts })),
    );
    await fc.assert(property, PROPERTY_OPTIONS);
  });

  it('finds the same documents by ID', async () => {
    const property = fc.asyncProperty(writeBatches, fc.boolean(), (batches, withDeleted) =>
      expectParity(batches, async ({ instance }) =>
        indexById(await instance.findDocumentsById(IDS, withDeleted)),
      ),
    );
    await fc.assert(property, PROPERTY_OPTIONS);
  });

  it('returns the same query results in the same order', async () => {
    const queries = fc.array(mangoQuery, { minLength: 10, maxLength: 10 });
    const property = fc.asyncProperty(writeBatches, queries, (batches, mangoQueries) => {
      const preparedQueries = mangoQueries.map((query) =>
        prepareQuery(schema, normalizeMangoQuery<Note>(schema, { ...query })),
      );
      return expectParity(batches, ({ instance }) =>
        Promise.all(preparedQueries.map((query) => instance.query(query))),
      );
    });
    await fc.assert(property, PROPERTY_OPTIONS);
  });

  it('returns the same counts', async () => {
    const property = fc.asyncProperty(writeBatches, mangoQuery, (batches, { selector }) => {
      const query = prepareQuery(schema, normalizeMangoQuery<Note>(schema, { selector }));
      return expectParity(batches, async ({ instance }) => (await instance.count(query)).count);
    });
    await fc.assert(property, PROPERTY_OPTIONS);
  });

  it('keeps the same documents after a cleanup', async () => {
    const property = fc.asyncProperty(writeBatches, (batches) =>
      expectParity(batches, async ({ instance }) => {
        await instance.cleanup(0);
        return indexById(await instance.findDocumentsById(IDS, true));
      }),
    );
    await fc.assert(property, PROPERTY_OPTIONS);
  });
});
