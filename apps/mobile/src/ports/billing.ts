import type { StoreName } from '@companion/contracts/purchases';

export interface StoreProduct {
  productId: string;
  /** Formatted by the store, in the currency of the user's storefront. */
  displayPrice: string;
}

export interface StoreTransaction {
  /** The transaction ID on the App Store, the purchase token on Google Play. */
  transactionId: string;
  store: StoreName;
  productId: string;
  purchaseToken: string;
  /** True until the store has received the payment. */
  isPending: boolean;
}

export type PurchaseOutcome =
  | { status: 'created'; transaction: StoreTransaction }
  /** Ask to Buy: the transaction arrives through `subscribe` once it is approved. */
  | { status: 'deferred' }
  /** An unfinished transaction for the same product blocks the purchase. */
  | { status: 'already_owned' }
  | { status: 'cancelled' };

/** Every asynchronous method rejects when the store is unreachable. */
export interface Billing {
  /** Reports each new or updated transaction. Returns the function that unsubscribes. */
  subscribe(listener: (transaction: StoreTransaction) => void): () => void;
  /** Omits the products that the store does not offer. */
  fetchProducts(productIds: string[]): Promise<StoreProduct[]>;
  requestPurchase(productId: string): Promise<PurchaseOutcome>;
  getUnfinishedTransactions(): Promise<StoreTransaction[]>;
  /** Consumes the purchase, after which the store never reports it again. */
  finishTransaction(transactionId: string): Promise<void>;
}
