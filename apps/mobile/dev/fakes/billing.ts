import type { Billing, StoreTransaction } from '../../src/ports/billing';
import type { SimulatedDevice } from '../simulated-device';

/** What happens on the store's purchase sheet. */
type SheetResponse = 'paid' | 'pending' | 'deferred' | 'cancelled';

export interface FakeBilling extends Billing {
  setSheetResponse(response: SheetResponse): void;
  /** Completes every pending and deferred purchase. */
  approvePurchases(): void;
}

const DISPLAY_PRICES: Record<string, string> = {
  gems_50: '£0.99',
  gems_150: '£2.49',
  gems_500: '£6.99',
};

export function createFakeBilling(device: SimulatedDevice): FakeBilling {
  const listeners = new Set<(transaction: StoreTransaction) => void>();
  const unfinishedTransactions = new Map<string, StoreTransaction>();
  const unapprovedTransactions: StoreTransaction[] = [];
  let sheetResponse: SheetResponse = 'paid';

  function assertIsOnline(): void {
    if (!device.getState().isOnline) throw new Error('The store is unreachable');
  }

  return {
    setSheetResponse(response) {
      sheetResponse = response;
    },
    approvePurchases() {
      for (const unapprovedTransaction of unapprovedTransactions.splice(0)) {
        const transaction = { ...unapprovedTransaction, isPending: false };
        unfinishedTransactions.set(transaction.transactionId, transaction);
        listeners.forEach((listener) => listener(transaction));
      }
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async fetchProducts(productIds) {
      assertIsOnline();
      return Object.entries(DISPLAY_PRICES)
        .filter(([productId]) => productIds.includes(productId))
        .map(([productId, displayPrice]) => ({ productId, displayPrice }));
    },
    async requestPurchase(productId) {
      assertIsOnline();
      const isOwned = [...unfinishedTransactions.values()].some(
        (transaction) => transaction.productId === productId,
      );
      if (isOwned) return { status: 'already_owned' };
      if (sheetResponse === 'cancelled') return { status: 'cancelled' };

      const token = crypto.randomUUID();
      const transaction: StoreTransaction = {
        transactionId: token,
        purchaseToken: token,
        store: 'google_play',
        productId,
        isPending: sheetResponse !== 'paid',
      };
      if (transaction.isPending) unapprovedTransactions.push(transaction);
      if (sheetResponse === 'deferred') return { status: 'deferred' };
      unfinishedTransactions.set(token, transaction);
      return { status: 'created', transaction };
    },
    async getUnfinishedTransactions() {
      assertIsOnline();
      return [...unfinishedTransactions.values()];
    },
    async finishTransaction(transactionId) {
      assertIsOnline();
      unfinishedTransactions.delete(transactionId);
    },
  };
}
