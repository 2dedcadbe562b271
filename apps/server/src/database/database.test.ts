import { expect, it, onTestFinished } from 'vitest';
import { startDatabaseProxy } from '../../test/database-proxy';
import { createTestDatabase } from '../../dev/harness/test-database';
import { connectDatabase } from './database';

it('names DATABASE_URL and the fix when PostgreSQL is unreachable', async () => {
  const testDatabase = await createTestDatabase();
  onTestFinished(testDatabase.close);
  const proxy = await startDatabaseProxy(testDatabase.url);
  await proxy.stopListening();

  await expect(connectDatabase(proxy.url)).rejects.toThrow(/Start PostgreSQL.*DATABASE_URL/);
});
