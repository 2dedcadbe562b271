import {
  listCollectionDefinitions,
  selectLaterDocument,
  type AnyCollectionDefinition,
  type BackupRules,
  type CollectionDefinition,
} from '../../../database/collection-definition';
import {
  getRecordId,
  recordCollection,
  type RecordDocument,
} from '../../../database/records/collections';
import {
  getCurrentVersion,
  migrateValue,
  type RecordKind,
} from '../../../database/records/record-kind';
import { BackupError } from './archive/backup-error';
import type { BackupContext } from './backup-context';

export type BackupDocument = Record<string, unknown>;

export interface BackupCollection<Document = BackupDocument> extends BackupRules<Document> {
  definition: CollectionDefinition<Document>;
  /** Returns the document without RxDB's fields, and throws when it is invalid. */
  parseDocument: (data: unknown) => Document;
}

function createRecordRules(
  recordKinds: BackupContext['recordKinds'],
): Omit<BackupCollection<RecordDocument>, 'definition'> {
  function getKind({ kind: kindName, version }: RecordDocument): RecordKind<unknown> {
    const kind = recordKinds.find(({ name }) => name === kindName);
    if (!kind || version > getCurrentVersion(kind)) {
      throw new BackupError(
        'newer_version',
        `unknown version ${version} of record kind ${kindName}`,
      );
    }
    return kind;
  }

  function parseDocument(data: unknown): RecordDocument {
    const record = recordCollection.documentSchema.parse(data);
    const kind = getKind(record);
    return {
      ...record,
      id: getRecordId(kind.name, record.ref),
      version: getCurrentVersion(kind),
      value: kind.schema.parse(migrateValue(kind, record)),
    };
  }

  function mergeDocuments(local: RecordDocument, imported: RecordDocument): RecordDocument {
    const kind = getKind(local);
    const newer = selectLaterDocument(local, imported);
    const older = newer === local ? imported : local;
    return kind.mergeValues
      ? { ...newer, value: kind.mergeValues(older.value, newer.value) }
      : newer;
  }

  return { parseDocument, mergeDocuments, isIncluded: (record) => !getKind(record).isDeviceOnly };
}

/** The collections that backups include, in the order of their definitions. */
export function listBackupCollections({
  database,
  recordKinds,
}: BackupContext): BackupCollection[] {
  const recordRules: AnyCollectionDefinition['backupRules'] = createRecordRules(recordKinds);
  return listCollectionDefinitions(database)
    .filter(({ backupRules }) => backupRules !== null)
    .map((definition) => ({
      definition,
      parseDocument: (data) => definition.documentSchema.parse(data) as BackupDocument,
      ...(definition.name === recordCollection.name ? recordRules : definition.backupRules),
    }));
}

/** Returns undefined for a document on this phone that is invalid, so that it blocks no backup. */
export function parseLocalDocument(
  { parseDocument }: BackupCollection,
  data: unknown,
): BackupDocument | undefined {
  try {
    return parseDocument(data);
  } catch {
    return undefined;
  }
}
