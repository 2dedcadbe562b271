import type { PurchaseRequest, PurchaseResponse } from '@companion/contracts/purchases';

export interface PurchaseVerifier {
  /** Rejects with an ApiError unless the server has redeemed the purchase for this install. */
  verifyPurchase(request: PurchaseRequest, signal: AbortSignal): Promise<PurchaseResponse>;
}
