import type { RxDatabase } from 'rxdb/plugins/core';
import type { ZodType } from 'zod';
import { getCollection } from '../../database/collection-definition';
import { settingCollection } from './collections';

export interface Setting<Value> {
  key: string;
  schema: ZodType<Value>;
  defaultValue: Value;
}

/** `Value` must be JSON-serializable, so represent absence as null. */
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

export async function saveSetting<Value>(
  database: RxDatabase,
  { key }: Pick<Setting<Value>, 'key'>,
  value: Value,
): Promise<void> {
  await getCollection(database, settingCollection).upsert({
    key,
    json: JSON.stringify(value),
  });
}
