import pLimit, { type Limit } from 'p-limit';
import type { RxDatabase, RxDocument, RxQuery } from 'rxdb/plugins/core';
import { getCollection, purgeRemovedDocuments } from '../collection-definition';
import { getRecordId, recordCollection, type RecordDocument } from './collections';
import { getCurrentVersion, migrateValue, type RecordKind } from './record-kind';

export interface SavedRecord<Value> {
  /** Identifies the record within its kind. */
  ref: string;
  value: Value;
  updatedAt: string;
}

export interface RecordRange {
  /** The inclusive bounds of `ref`, compared as strings. */
  from?: string;
  to?: string;
  /** Defaults to ascending `ref`. */
  order?: 'ref' | 'newestFirst';
}

/** Writes are applied in call order, and reject a value that fails the kind's schema. */
export interface RecordStore<Value> {
  findRecord: (ref: string) => Promise<SavedRecord<Value> | null>;
  listRecords: (range?: RecordRange) => Promise<SavedRecord<Value>[]>;
  saveRecord: (ref: string, value: Value) => Promise<void>;
  /** No other write comes between reading the current value and saving the result of `update`. */
  updateRecord: (ref: string, update: (value: Value | undefined) => Value) => Promise<void>;
  deleteRecord: (ref: string) => Promise<void>;
}

const writeQueues = new WeakMap<RxDatabase, Limit>();

export function queryRecordDocuments(
  database: RxDatabase,
  kindName: string,
  { from = '', to, order }: RecordRange = {},
): RxQuery<RecordDocument, RxDocument<RecordDocument>[]> {
  return getCollection(database, recordCollection).find({
    selector: { kind: kindName, ref: to === undefined ? { $gte: from } : { $gte: from, $lte: to } },
    sort: [order === 'newestFirst' ? { updatedAt: 'desc' } : { ref: 'asc' }],
  });
}

/** Omits a record that fails the schema after its migrations, so that the others stay readable. */
export function parseRecords<Value>(
  kind: RecordKind<Value>,
  documents: readonly RxDocument<RecordDocument>[],
): SavedRecord<Value>[] {
  return documents.flatMap((document) => {
    const { ref, value, version, updatedAt } = document.toJSON();
    const result = kind.schema.safeParse(migrateValue(kind, { value, version }));
    return result.success ? { ref, value: result.data, updatedAt } : [];
  });
}

export function createRecordStore<Value>(
  database: RxDatabase,
  kind: RecordKind<Value>,
): RecordStore<Value> {
  const collection = getCollection(database, recordCollection);
  const enqueueWrite = writeQueues.get(database) ?? pLimit(1);
  writeQueues.set(database, enqueueWrite);

  async function listRecords(range?: RecordRange): Promise<SavedRecord<Value>[]> {
    return parseRecords(kind, await queryRecordDocuments(database, kind.name, range).exec());
  }

  async function findRecord(ref: string): Promise<SavedRecord<Value> | null> {
    const [record] = await listRecords({ from: ref, to: ref });
    return record ?? null;
  }

  async function writeRecord(ref: string, value: Value): Promise<void> {
    await collection.upsert({
      id: getRecordId(kind.name, ref),
      kind: kind.name,
      ref,
      version: getCurrentVersion(kind),
      value: kind.schema.parse(value),
      updatedAt: new Date().toISOString(),
    });
  }

  return {
    findRecord,
    listRecords,
    saveRecord: (ref, value) => enqueueWrite(() => writeRecord(ref, value)),
    updateRecord: (ref, update) =>
      enqueueWrite(async () => writeRecord(ref, update((await findRecord(ref))?.value))),
    deleteRecord: (ref) =>
      enqueueWrite(async () => {
        const document = await collection.findOne(getRecordId(kind.name, ref)).exec();
        await document?.remove();
        await purgeRemovedDocuments(collection);
      }),
  };
}
