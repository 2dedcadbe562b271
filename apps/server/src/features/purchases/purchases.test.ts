import { randomUUID } from 'node:crypto';
import { INSTALL_ID_HEADER } from '@companion/contracts/transport';
import { afterAll, beforeAll, beforeEach, describe, expect, it, vi } from 'vitest';
import { startTestServer, type TestServer } from '../../../test/test-server';
import { ApiError } from '../../http/api-error';
import type { PurchaseVerifier, VerifiedPurchase } from './purchase-verifier';

const verifyReceipt = vi.fn<PurchaseVerifier['verifyReceipt']>();
let server: TestServer;
let purchase: VerifiedPurchase;

beforeAll(async () => {
  server = await startTestServer({
    purchaseVerifiers: { app_store: { verifyReceipt }, google_play: { verifyReceipt } },
  });
});
afterAll(() => server.close());

beforeEach(async () => {
  purchase = { transactionId: randomUUID(), productId: 'gems_50', quantity: 1, state: 'purchased' };
  verifyReceipt.mockImplementation(() => Promise.resolve(purchase));
  await server.database.deleteFrom('redeemed_transactions').execute();
});

function postPurchase(installId: string = randomUUID(), overrides: object = {}) {
  const body = { store: 'app_store', productId: 'gems_50', purchaseToken: 'token', ...overrides };
  return server.post('/v1/purchases', body, { headers: { [INSTALL_ID_HEADER]: installId } });
}

function readRows() {
  return server.database.selectFrom('redeemed_transactions').selectAll().execute();
}

describe('POST /v1/purchases', () => {
  it('derives the gems from the verified product and quantity', async () => {
    purchase.quantity = 2;

    const response = await postPurchase(randomUUID(), { productId: 'gems_500' });

    expect(await response.json()).toEqual({ productId: 'gems_50', gems: 100 });
  });

  it('accepts a repeat by the same install', async () => {
    const installId = randomUUID();
    await postPurchase(installId);

    const response = await postPurchase(installId);

    expect(await response.json()).toEqual({ productId: 'gems_50', gems: 50 });
  });

  it('rejects a transaction that another install has redeemed', async () => {
    await postPurchase();

    const response = await postPurchase();

    expect(response.status).toBe(409);
    expect(await response.json()).toMatchObject({ code: 'purchase_settled' });
  });

  it('accepts a repeat from a reset install that names its original ID', async () => {
    const originalInstallId = randomUUID();
    await postPurchase(originalInstallId);

    const response = await postPurchase(randomUUID(), { originalInstallId });

    expect(response.status).toBe(200);
  });

  it('accepts exactly one of 20 concurrent installs', async () => {
    const responses = await Promise.all(Array.from({ length: 20 }, () => postPurchase()));

    expect(responses.filter(({ ok }) => ok)).toHaveLength(1);
  });

  it.each([
    [{ productId: 'gems_1000000' }, 'purchase_rejected'],
    [{ state: 'revoked' }, 'purchase_settled'],
    [{ state: 'pending' }, 'purchase_pending'],
  ] as const)('answers a purchase with %o with %s and redeems nothing', async (change, code) => {
    purchase = { ...purchase, ...change };

    const response = await postPurchase();

    expect(await response.json()).toMatchObject({ code });
    expect(await readRows()).toEqual([]);
  });

  it('answers a store outage with 503', async () => {
    verifyReceipt.mockRejectedValue(new ApiError('store_unavailable', 'store is unavailable'));

    expect((await postPurchase()).status).toBe(503);
  });

  it.each([{ gems: 500 }, { store: 'other' }, { purchaseToken: '' }, { productId: 'a/b' }])(
    'answers %o with 400',
    async (overrides) => {
      expect((await postPurchase(randomUUID(), overrides)).status).toBe(400);
    },
  );

  it('stores two purchases of one install as four unrelated hashes', async () => {
    const installId = randomUUID();
    await postPurchase(installId);
    purchase.transactionId = randomUUID();
    await postPurchase(installId);

    const values = new Set((await readRows()).flatMap((row) => Object.values(row)));

    expect([...values]).toEqual(Array(4).fill(expect.stringMatching(/^[0-9a-f]{64}$/)));
  });
});

describe('sandbox purchases', () => {
  const HOURLY_LIMIT = 6;

  async function redeemUpToLimit(isSandbox: boolean) {
    const installId = randomUUID();
    for (let count = 0; count < HOURLY_LIMIT; count++) {
      purchase = { ...purchase, transactionId: randomUUID(), isSandbox };
      await postPurchase(installId);
    }
    return installId;
  }

  it.each([
    ['are limited per install', true, 429],
    ['have a limit that paid purchases do not share', false, 200],
  ])('%s', async (_title, isSandbox, expectedStatus) => {
    const installId = await redeemUpToLimit(isSandbox);

    purchase.transactionId = randomUUID();

    expect((await postPurchase(installId)).status).toBe(expectedStatus);
  });

  it('can be repeated at the limit, in case a response was lost', async () => {
    const installId = await redeemUpToLimit(true);

    expect((await postPurchase(installId)).status).toBe(200);
  });
});
