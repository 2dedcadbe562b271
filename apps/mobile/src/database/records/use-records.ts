import { useMemo } from 'react';
import { useDatabase } from '../database-context';
import { useLiveQuery } from '../use-live-query';
import type { RecordKind } from './record-kind';
import {
  createRecordStore,
  parseRecords,
  queryRecordDocuments,
  type RecordRange,
  type RecordStore,
  type SavedRecord,
} from './record-store';

export function useRecordStore<Value>(kind: RecordKind<Value>): RecordStore<Value> {
  const database = useDatabase();
  return useMemo(() => createRecordStore(database, kind), [database, kind]);
}

/** Returns undefined while loading. */
export function useRecords<Value>(
  kind: RecordKind<Value>,
  range?: RecordRange,
): SavedRecord<Value>[] | undefined {
  const documents = useLiveQuery(queryRecordDocuments(useDatabase(), kind.name, range));
  return useMemo(() => documents && parseRecords(kind, documents), [kind, documents]);
}

/** Returns undefined while loading, and null when the record does not exist. */
export function useRecord<Value>(
  kind: RecordKind<Value>,
  ref: string,
): SavedRecord<Value> | null | undefined {
  const records = useRecords(kind, { from: ref, to: ref });
  return records && (records[0] ?? null);
}
