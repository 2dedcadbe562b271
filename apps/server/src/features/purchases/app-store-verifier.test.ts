import { describe, expect, it, onTestFinished } from 'vitest';
import { createAppStoreSigner } from '../../../test/app-store-signer';
import { respondWithJson, startMockModelServer } from '../../../dev/harness/mock-model-server';
import { createAppStoreVerifier } from './app-store-verifier';

const transaction = {
  transactionId: '2000000001',
  bundleId: 'test.companion',
  productId: 'gems_50',
  quantity: 2,
  environment: 'Production',
  signedDate: Date.UTC(2027, 0, 1),
};
const signer = createAppStoreSigner();
const options = {
  rootCertificates: [signer.rootCertificate],
  bundleId: transaction.bundleId,
  appAppleId: 1,
  enableOnlineChecks: false,
};

function verifyToken(purchaseToken: string, overrides: Partial<typeof options> = {}) {
  const verifier = createAppStoreVerifier({ ...options, ...overrides });
  return verifier.verifyReceipt({ productId: 'gems_500', purchaseToken });
}

function replaceSignature(token: string, signatureSource: string) {
  return [...token.split('.').slice(0, 2), signatureSource.split('.')[2]].join('.');
}

describe('createAppStoreVerifier', () => {
  it.each(['Production', 'Sandbox'])(
    'returns the signed product and quantity in %s',
    async (environment) => {
      const purchase = await verifyToken(signer.signTransaction({ ...transaction, environment }));

      expect(purchase).toEqual({
        transactionId: '2000000001',
        productId: 'gems_50',
        quantity: 2,
        state: 'purchased',
        isSandbox: environment === 'Sandbox',
      });
    },
  );

  it('reports a refunded transaction as revoked', async () => {
    const token = signer.signTransaction({ ...transaction, revocationDate: Date.UTC(2027, 0, 2) });

    expect(await verifyToken(token)).toMatchObject({ state: 'revoked' });
  });

  it.each([
    [
      'a signature of another payload',
      replaceSignature(
        signer.signTransaction({ ...transaction, quantity: 9 }),
        signer.signTransaction(transaction),
      ),
    ],
    ['an untrusted certificate chain', createAppStoreSigner().signTransaction(transaction)],
    ['another bundle ID', signer.signTransaction({ ...transaction, bundleId: 'test.other' })],
    ['the Xcode environment', signer.signTransaction({ ...transaction, environment: 'Xcode' })],
    ['no transaction ID', signer.signTransaction({ ...transaction, transactionId: undefined })],
    ['no JWS structure', 'not a receipt'],
  ])('rejects a token with %s', async (_defect, token) => {
    await expect(verifyToken(token)).rejects.toMatchObject({ code: 'purchase_rejected' });
  });

  it('reports an OCSP outage as retryable', async () => {
    const responder = await startMockModelServer();
    onTestFinished(responder.close);
    responder.handle('/ocsp', respondWithJson({}, 503));
    const onlineSigner = createAppStoreSigner(`${responder.config.baseUrl}/ocsp`);

    const verification = verifyToken(onlineSigner.signTransaction(transaction), {
      rootCertificates: [onlineSigner.rootCertificate],
      enableOnlineChecks: true,
    });

    await expect(verification).rejects.toMatchObject({ code: 'store_unavailable' });
  });
});
