import {
  getAllCollectionDocuments,
  normalizeMangoQuery,
  prepareQuery,
  writeSingle,
  type InternalStoreCollectionDocType,
  type RxDatabase,
  type RxDocumentData,
} from 'rxdb/plugins/core';
import { getCollection, type AnyCollectionDefinition } from './collection-definition';

interface Migration {
  target: AnyCollectionDefinition;
  convertDocument: (document: never) => unknown[];
}

/** Converts `document` from `version` to the collection's current version. */
function migrateDocument(
  { name, schema, migrationStrategies }: AnyCollectionDefinition,
  version: number,
  document: unknown,
): unknown {
  let migratedDocument = document;
  for (let nextVersion = version + 1; nextVersion <= schema.version; nextVersion++) {
    const migrate = migrationStrategies?.[nextVersion];
    if (!migrate) throw new Error(`collection ${name} has no migration to version ${nextVersion}`);
    migratedDocument = migrate(migratedDocument as never);
  }
  return migratedDocument;
}

/** Returns undefined for a collection or a version that `definitions` do not know. */
export function findMigration(
  definitions: readonly AnyCollectionDefinition[],
  { name, version }: { name: string; version: number },
): Migration | undefined {
  for (const target of definitions) {
    if (name === target.name && version <= target.schema.version) {
      return {
        target,
        convertDocument: (document) => [migrateDocument(target, version, document)],
      };
    }
    const convertDocument = target.mergedCollections?.[name];
    if (convertDocument) return { target, convertDocument };
  }
  return undefined;
}

/** Copies before it deletes and keeps documents that exist, so it is safe to repeat after a failure. */
async function moveDocuments(
  database: RxDatabase,
  source: RxDocumentData<InternalStoreCollectionDocType>,
  { target, convertDocument }: Migration,
): Promise<void> {
  const { name, schema } = source.data;
  const sourceStorage = await database.storage.createStorageInstance<object>({
    databaseName: database.name,
    databaseInstanceToken: database.token,
    collectionName: name,
    schema,
    options: {},
    multiInstance: false,
    devMode: false,
  });
  const query = normalizeMangoQuery(schema, { selector: { _deleted: false } });
  const { documents } = await sourceStorage.query(prepareQuery(schema, query));
  await getCollection(database, target).bulkInsert(
    documents.flatMap((document) => convertDocument(document as never)),
  );
  await sourceStorage.remove();
  await writeSingle(
    database.internalStore,
    { previous: source, document: { ...source, _deleted: true } },
    'migrate-collections',
  );
}

/**
 * Moves the documents of earlier versions and of merged collections into the current collections.
 * RxDB's migration plugin is not used because it never settles after a failed write.
 */
export async function migrateCollections(
  database: RxDatabase,
  definitions: readonly AnyCollectionDefinition[],
): Promise<void> {
  for (const source of await getAllCollectionDocuments(database.internalStore)) {
    const { name, version } = source.data;
    if (database.collections[name]?.schema.version === version) continue;
    const migration = findMigration(definitions, source.data);
    if (migration) await moveDocuments(database, source, migration);
  }
}
