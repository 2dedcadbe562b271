import { sql } from 'kysely';
import { afterAll, expect, it, onTestFinished, vi } from 'vitest';
import { createTestDatabase } from '../../dev/harness/test-database';
import { startDatabaseProxy } from '../../test/database-proxy';
import { connectDatabase } from './database';
import { limitQueryDuration } from './query-timeout';

const testDatabase = await createTestDatabase();
const proxy = await startDatabaseProxy(testDatabase.url);
const { database, pool } = await connectDatabase(proxy.url);
limitQueryDuration(pool);
afterAll(async () => {
  await pool.end();
  await proxy.stopListening();
  await testDatabase.close();
});

async function queryFrozenConnection() {
  vi.useFakeTimers({ toFake: ['setTimeout'] });
  onTestFinished(() => void vi.useRealTimers());
  proxy.freezeConnections();
  pool.once('acquire', () => setImmediate(() => vi.advanceTimersByTime(5000)));
  await sql`SELECT 1`.execute(database);
}

it('rejects a query on a frozen connection after five seconds', async () => {
  await expect(queryFrozenConnection()).rejects.toThrow('Connection terminated');
});

it('runs the next query on a new connection', async () => {
  await sql`SELECT 1`.execute(database);
  await queryFrozenConnection().catch(() => undefined);

  const { rows } = await sql`SELECT 1 AS value`.execute(database);

  expect(rows).toEqual([{ value: 1 }]);
});
