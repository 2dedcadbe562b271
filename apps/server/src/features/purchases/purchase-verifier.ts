import type { PurchaseRequest } from '@companion/contracts/purchases';

/** What the store attests. No field comes from the client unverified. */
export interface VerifiedPurchase {
  transactionId: string;
  productId: string;
  quantity: number;
  state: 'purchased' | 'pending' | 'revoked';
  /** A test purchase, for which nobody paid. */
  isSandbox: boolean;
}

export interface PurchaseVerifier {
  /** Rejects with `purchase_rejected` for an invalid receipt and `store_unavailable` for an outage. */
  verifyReceipt(
    receipt: Pick<PurchaseRequest, 'productId' | 'purchaseToken'>,
  ): Promise<VerifiedPurchase>;
}
