import { createHmac, randomBytes } from 'node:crypto';
import type { Database } from './database';

/** Returns the hexadecimal HMAC-SHA-256 of `value`, equal on every replica. */
export type KeyedHashFunction = (value: string) => string;

async function loadGeneratedSecret(database: Database): Promise<string> {
  const { value } = await database
    .insertInto('server_secrets')
    .values({ name: 'hash', value: randomBytes(32).toString('hex') })
    .onConflict((conflict) => conflict.column('name').doUpdateSet({ name: 'hash' }))
    .returning('value')
    .executeTakeFirstOrThrow();
  return value;
}

/**
 * Without `hashSecret` the key is generated once and stored beside the hashes, so read access to
 * the database allows a dictionary attack on them.
 */
export async function createKeyedHashFunction(
  database: Database,
  hashSecret: string | undefined,
): Promise<KeyedHashFunction> {
  const key = hashSecret ?? (await loadGeneratedSecret(database));
  return (value) => createHmac('sha256', key).update(value).digest('hex');
}
