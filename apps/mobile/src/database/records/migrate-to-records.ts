import { getAllCollectionDocuments, type RxDatabase } from 'rxdb/plugins/core';
import { getCollection, type AnyCollectionDefinition } from '../collection-definition';
import { getRecordId, recordCollection, type RecordDocument } from './collections';

type ConvertedRecord = Pick<RecordDocument, 'kind' | 'ref' | 'value' | 'updatedAt'>;

/** `schema` must stay as it was released, because RxDB compares its hash. */
interface RetiredCollection extends Pick<AnyCollectionDefinition, 'name' | 'schema'> {
  convertDocument: (document: never) => ConvertedRecord[];
}

/** Collections of release 1.0.0. Their documents become version 0 of a record kind. */
const RETIRED_COLLECTIONS: RetiredCollection[] = [
  {
    name: 'affirmationStates',
    schema: {
      version: 0,
      type: 'object',
      primaryKey: 'id',
      properties: {
        id: { type: 'string', maxLength: 64 },
        isFavourite: { type: 'boolean' },
        updatedAt: { type: 'string', format: 'date-time' },
      },
      required: ['id', 'isFavourite', 'updatedAt'],
    },
    convertDocument: ({
      id,
      isFavourite,
      updatedAt,
    }: {
      id: string;
      isFavourite: boolean;
      updatedAt: string;
    }) => (isFavourite ? [{ kind: 'favouriteAffirmation', ref: id, value: {}, updatedAt }] : []),
  },
  {
    name: 'surahProgress',
    schema: {
      version: 0,
      type: 'object',
      primaryKey: 'id',
      properties: {
        id: { type: 'string', maxLength: 3 },
        number: { type: 'integer', minimum: 1, maximum: 114 },
        completed: { type: 'boolean' },
        completedAt: { type: 'string', format: 'date-time' },
      },
      required: ['id', 'number', 'completed'],
    },
    convertDocument: ({ id, completedAt }: { id: string; completedAt?: string }) =>
      completedAt ? [{ kind: 'completedSurah', ref: id, value: {}, updatedAt: completedAt }] : [],
  },
  {
    name: 'storyProgress',
    schema: {
      version: 0,
      type: 'object',
      primaryKey: 'storyId',
      properties: {
        storyId: { type: 'string', maxLength: 32 },
        page: { type: 'integer', minimum: 0 },
        finished: { type: 'boolean' },
        updatedAt: { type: 'string', format: 'date-time' },
      },
      required: ['storyId', 'page', 'finished', 'updatedAt'],
    },
    convertDocument: ({ storyId, updatedAt, ...value }: { storyId: string; updatedAt: string }) => [
      { kind: 'storyProgress', ref: storyId, value, updatedAt },
    ],
  },
];

/** Keeps a record that already exists, so that an interrupted migration can run again. */
export async function insertConvertedRecords(
  database: RxDatabase,
  records: ConvertedRecord[],
): Promise<void> {
  await getCollection(database, recordCollection).bulkInsert(
    records.map((record) => ({ ...record, id: getRecordId(record.kind, record.ref), version: 0 })),
  );
}

/** Copies each retired collection that `database` still has into records, then removes it. */
export async function migrateRetiredCollections(database: RxDatabase): Promise<void> {
  const storedCollections = await getAllCollectionDocuments(database.internalStore);
  for (const { name, schema, convertDocument } of RETIRED_COLLECTIONS) {
    if (!storedCollections.some(({ data }) => data.name === name)) continue;
    await database.addCollections({ [name]: { schema } });
    const collection = getCollection<object>(database, { name, schema });
    const documents = await collection.find().exec();
    await insertConvertedRecords(
      database,
      documents.flatMap((document) => convertDocument(document.toJSON() as never)),
    );
    await collection.remove();
  }
}
