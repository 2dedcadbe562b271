import type { RxDatabase } from 'rxdb/plugins/core';
import type { ZodType } from 'zod';
import { getCollection } from '../../database/collection-definition';
import { settingCollection } from './collections';

export interface Setting<Value> {
  key: string;
  schema: ZodType<Value>;
  defaultValue: Value;
}

/**
 * `Value` must be JSON-serializable, so represent absence as null. Start `key` with "device." for
 * the state of one phone, which backups leave out.
 */
export function defineSetting<Value>(
  key: string,
  schema: ZodType<Value>,
  defaultValue: NoInfer<Value>,
): Setting<Value> {
  return { key, schema, defaultValue };
}

export function parseSetting<Value>(setting: Setting<Value>, json: string | undefined): Value {
  if (json === undefined) return setting.defaultValue;
  const result = setting.schema.safeParse(JSON.parse(json));
  return result.success ? result.data : setting.defaultValue;
}

export async function readSetting<Value>(
  database: RxDatabase,
  setting: Setting<Value>,
): Promise<Value> {
  const document = await getCollection(database, settingCollection).findOne(setting.key).exec();
  return parseSetting(setting, document?.json);
}

/** Rejects when `value` fails the setting's schema. */
export async function saveSetting<Value>(
  database: RxDatabase,
  { key, schema }: Setting<Value>,
  value: Value,
): Promise<void> {
  const json = JSON.stringify(schema.parse(value));
  await getCollection(database, settingCollection).upsert({ key, json });
}
