import { androidpublisher, auth } from '@googleapis/androidpublisher';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import {
  respondWithJson,
  startMockModelServer,
  type MockHandler,
  type MockModelServer,
} from '../../../dev/harness/mock-model-server';
import { createGooglePlayVerifier } from './google-play-verifier';

const PURCHASE_PATH =
  '/androidpublisher/v3/applications/test.companion/purchases/products/gems_50/tokens/token-1';

let google: MockModelServer;

beforeAll(async () => {
  google = await startMockModelServer();
});
afterAll(() => google.close());

function verifyReceipt(handler: MockHandler, credentials: object = { access_token: 'test' }) {
  google.handle(PURCHASE_PATH, handler);
  const rootUrl = new URL(google.config.baseUrl).origin;
  const oauthClient = new auth.OAuth2({ endpoints: { oauth2TokenUrl: `${rootUrl}/token` } });
  oauthClient.setCredentials(credentials);
  const client = androidpublisher({ version: 'v3', auth: oauthClient, rootUrl });
  const verifier = createGooglePlayVerifier(client, 'test.companion');
  return verifier.verifyReceipt({ productId: 'gems_50', purchaseToken: 'token-1' });
}

describe('createGooglePlayVerifier', () => {
  it('returns the order ID and quantity that Google reports', async () => {
    const purchase = await verifyReceipt(
      respondWithJson({ purchaseState: 0, orderId: 'GPA.1', quantity: 3 }),
    );

    expect(purchase).toEqual({
      transactionId: 'GPA.1',
      productId: 'gems_50',
      quantity: 3,
      state: 'purchased',
      isSandbox: false,
    });
  });

  it('marks a licence tester’s purchase as sandbox', async () => {
    const purchase = await verifyReceipt(respondWithJson({ purchaseState: 0, purchaseType: 0 }));

    expect(purchase.isSandbox).toBe(true);
  });

  it('identifies a purchase without an order ID by its token, with a quantity of 1', async () => {
    const purchase = await verifyReceipt(respondWithJson({ purchaseState: 0 }));

    expect(purchase).toMatchObject({ transactionId: 'token-1', quantity: 1 });
  });

  it("prefers Google's product ID to the requested one", async () => {
    const purchase = await verifyReceipt(respondWithJson({ purchaseState: 0, productId: 'other' }));

    expect(purchase.productId).toBe('other');
  });

  it.each([
    [1, 'revoked'],
    [2, 'pending'],
  ])('maps purchaseState %i to %s', async (purchaseState, expectedState) => {
    const purchase = await verifyReceipt(respondWithJson({ purchaseState }));

    expect(purchase.state).toBe(expectedState);
  });

  it.each([
    [400, 'purchase_rejected'],
    [404, 'purchase_rejected'],
    [410, 'purchase_rejected'],
    [401, 'store_unavailable'],
    [403, 'store_unavailable'],
    [429, 'store_unavailable'],
    [503, 'store_unavailable'],
  ])('maps status %i to %s', async (status, code) => {
    const verification = verifyReceipt(
      respondWithJson({ error: { code: status, message: 'Failed' } }, status),
    );

    await expect(verification).rejects.toMatchObject({ code });
  });

  it('reports a dropped connection as retryable', async () => {
    const verification = verifyReceipt((_request, response) => response.destroy());

    await expect(verification).rejects.toMatchObject({ code: 'store_unavailable' });
  });

  it('reports revoked server credentials as retryable', async () => {
    google.handle('/token', respondWithJson({ error: 'invalid_grant' }, 400));

    const verification = verifyReceipt(respondWithJson({ purchaseState: 0 }), {
      refresh_token: 'revoked',
    });

    await expect(verification).rejects.toMatchObject({
      code: 'store_unavailable',
      cause: { status: 400 },
    });
  });
});
