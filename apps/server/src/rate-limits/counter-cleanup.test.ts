import Fastify from 'fastify';
import { afterAll, afterEach, expect, it, onTestFinished, vi } from 'vitest';
import { createTestDatabase } from '../../dev/harness/test-database';
import { registerCounterCleanup } from './counter-cleanup';

const { database, close } = await createTestDatabase();
afterEach(async () => {
  vi.useRealTimers();
  await database.deleteFrom('rate_limits').execute();
});
afterAll(close);

async function startCleanup(cleanedDatabase = database) {
  const server = Fastify();
  onTestFinished(() => server.close());
  registerCounterCleanup(server, cleanedDatabase);
  await server.ready();
}

async function insertCounters() {
  const counters = [
    { key: 'expired', points: 1, expire: Date.now() - 1 },
    { key: 'current', points: 1, expire: Date.now() + 3_600_000 },
  ];
  await database.insertInto('rate_limits').values(counters).execute();
}

function listCounters() {
  return database.selectFrom('rate_limits').select('key').execute();
}

it('deletes only expired counters at start-up', async () => {
  await insertCounters();

  await startCleanup();

  expect(await listCounters()).toEqual([{ key: 'current' }]);
});

it('deletes expired counters after five minutes', async () => {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  await startCleanup();
  await insertCounters();

  vi.advanceTimersByTime(300_000);

  await expect.poll(listCounters, { timeout: 20_000 }).toEqual([{ key: 'current' }]);
});

it('starts although the deletion fails', async () => {
  await expect(startCleanup(database.withSchema('missing'))).resolves.toBeUndefined();
});
