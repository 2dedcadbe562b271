import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { createTestDatabase } from '../../dev/harness/test-database';
import { createKeyedHashFunction } from '../database/keyed-hash';
import { parseRateLimits } from './rate-limit-config';
import { createRateLimiter } from './rate-limiter';

const CLIENT = { installId: 'first-install', ipAddress: '192.0.2.1' };

const { database, pool, close } = await createTestDatabase();
const rateLimits = parseRateLimits({ CHAT_INSTALL_LIMIT: '1', CHAT_DAILY_BUDGET: '2' });
const rateLimiter = createRateLimiter(
  pool,
  rateLimits,
  await createKeyedHashFunction(database, undefined),
);

async function chargeQuota(capability, client) {
  const quota = rateLimiter.createQuota(capability, client);
  await quota.chargeHourlyLimits();
  await quota.chargeDailyBudget();
}

beforeEach(async () => {
  await database.deleteFrom('rate_limits').execute();
  await chargeQuota('chat', CLIENT);
});
afterAll(close);

describe('an install at its limit', () => {
  it('is rejected', async () => {
    await expect(chargeQuota('chat', CLIENT)).rejects.toMatchObject({
      code: 'rate_limited',
    });
  });

  it('can use another capability', async () => {
    await expect(chargeQuota('vision', CLIENT)).resolves.toBeUndefined();
  });

  it('does not spend the daily budget by retrying', async () => {
    await Promise.allSettled([chargeQuota('chat', CLIENT), chargeQuota('chat', CLIENT)]);

    await expect(
      chargeQuota('chat', { ...CLIENT, installId: 'second-install' }),
    ).resolves.toBeUndefined();
  });

  it('is admitted after its counter expires', async () => {
    await database.updateTable('rate_limits').set({ expire: 1 }).execute();

    await expect(chargeQuota('chat', CLIENT)).resolves.toBeUndefined();
  });

  it('is stored only as keyed hashes', async () => {
    const rows = await database.selectFrom('rate_limits').select('key').execute();

    expect(rows).toEqual(
      Array(4).fill({ key: expect.stringMatching(/^chat:([0-9a-f]{64}|budget)$/) }),
    );
  });
});
