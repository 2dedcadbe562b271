import { findGemPack } from '@companion/contracts/purchases';
import { ApiError } from '../../src/ports/api-error';
import type { PurchaseVerifier } from '../../src/ports/purchase-verifier';
import { beginFakeRequest, type SimulatedDevice } from '../simulated-device';

/** Accepts every token and, like the server, binds it to the first install that presents it. */
export function createFakePurchaseVerifier(device: SimulatedDevice): PurchaseVerifier {
  const installIdsByToken = new Map<string, string>();

  return {
    async verifyPurchase({ productId, purchaseToken, originalInstallId }) {
      const { isRefused } = beginFakeRequest(device);
      const pack = findGemPack(productId);
      if (isRefused || !pack) throw new ApiError('purchase_rejected');

      const installId = originalInstallId ?? device.getState().installId;
      if (!installIdsByToken.has(purchaseToken)) installIdsByToken.set(purchaseToken, installId);
      if (installIdsByToken.get(purchaseToken) !== installId)
        throw new ApiError('purchase_settled');
      return pack;
    },
  };
}
