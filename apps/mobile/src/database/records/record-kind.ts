import type { ZodType } from 'zod';

export interface RecordKind<Value> {
  /** Unique in the app. Records and backups store it, so a kind is never renamed or removed. */
  name: string;
  /** `Value` must be JSON-serializable. */
  schema: ZodType<Value>;
  /** `migrations[n]` converts a value of version n to version n + 1. */
  migrations?: readonly ((value: never) => unknown)[];
  /** Combines a record with its copy in a backup, idempotently. By default the later write wins. */
  mergeValues?(olderValue: Value, newerValue: Value): Value;
  /** True for the state of one phone, such as downloads, which backups leave out. */
  isDeviceOnly?: boolean;
}

const definedKinds = new Set<unknown>();

/** Export the result from a file named record-kinds.ts, where backup finds it. */
export function defineRecordKind<Value>(kind: RecordKind<Value>): RecordKind<Value> {
  definedKinds.add(kind);
  return kind;
}

export function isRecordKind(value: unknown): value is RecordKind<unknown> {
  return definedKinds.has(value);
}

export function getCurrentVersion({ migrations = [] }: RecordKind<unknown>): number {
  return migrations.length;
}

/** Converts `value` from `version` to the current version, without validating it. */
export function migrateValue(
  { migrations = [] }: RecordKind<unknown>,
  { value, version }: { value: unknown; version: number },
): unknown {
  return migrations.slice(version).reduce((current, migrate) => migrate(current as never), value);
}
