import { createApiClient } from './http/api-client';
import { createPurchaseVerifier } from './purchase-verifier';

const request = { store: 'app_store', productId: 'gems_50', purchaseToken: 'token' } as const;

function verifyPurchase(status: number, responseBody: object) {
  globalThis.fetch = jest
    .fn()
    .mockResolvedValue(new Response(JSON.stringify(responseBody), { status }));
  const apiClient = createApiClient('https://server.test', {
    getInstallId: () => 'install-1',
    resetInstallId: jest.fn(),
  });
  return createPurchaseVerifier(apiClient).verifyPurchase(request, new AbortController().signal);
}

it('posts the receipt and returns the verified gems', async () => {
  const purchase = await verifyPurchase(200, { productId: 'gems_50', gems: 50 });

  expect(purchase.gems).toBe(50);
  expect(fetch).toHaveBeenCalledWith(
    'https://server.test/v1/purchases',
    expect.objectContaining({ body: JSON.stringify(request) }),
  );
});

it.each([
  [409, { code: 'purchase_settled', message: '' }, 'purchase_settled'],
  [503, { code: 'store_unavailable', message: '' }, 'store_unavailable'],
  [200, { productId: 'gems_50', gems: -1 }, 'server_error'],
])('rejects status %i with the body %j as %s', async (status, responseBody, code) => {
  await expect(verifyPurchase(status, responseBody)).rejects.toMatchObject({ code });
});
