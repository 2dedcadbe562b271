import type { PurchaseVerifiers } from '../../src/features/purchases/create-purchase-verifiers';
import type { PurchaseVerifier } from '../../src/features/purchases/purchase-verifier';

/** Accepts every token as one paid unit of the requested product. */
export function createFakePurchaseVerifiers(): PurchaseVerifiers {
  const verifier: PurchaseVerifier = {
    verifyReceipt: ({ productId, purchaseToken }) =>
      Promise.resolve({
        transactionId: purchaseToken,
        productId,
        quantity: 1,
        state: 'purchased',
        isSandbox: false,
      }),
  };
  return { app_store: verifier, google_play: verifier };
}
