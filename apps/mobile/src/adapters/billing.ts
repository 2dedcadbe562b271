import {
  ErrorCode,
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  getPendingTransactionsIOS,
  initConnection,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  type Purchase,
} from 'expo-iap';
import { Platform } from 'react-native';
import type { Billing, PurchaseOutcome, StoreTransaction } from '../ports/billing';

interface OpenRequest {
  productId: string;
  resolve: (outcome: PurchaseOutcome) => void;
  reject: (error: unknown) => void;
}

/** expo-iap reports these outcomes as errors. Any other error is thrown again. */
function convertErrorToOutcome(error: unknown): PurchaseOutcome {
  const { code } = error as { code?: ErrorCode };
  if (code === ErrorCode.UserCancelled) return { status: 'cancelled' };
  if (code === ErrorCode.DeferredPayment || code === ErrorCode.Pending)
    return { status: 'deferred' };
  if (code === ErrorCode.AlreadyOwned || code === ErrorCode.DuplicatePurchase)
    return { status: 'already_owned' };
  throw error;
}

export function createBilling(): Billing {
  const isIos = Platform.OS === 'ios';
  const listeners = new Set<(transaction: StoreTransaction) => void>();
  /** By transaction ID. `finishTransaction` needs the library's own object. */
  const purchases = new Map<string, Purchase>();
  let openRequest: OpenRequest | undefined;
  let isListening = false;
  let connection: Promise<unknown> | undefined;

  function registerPurchase(purchase: Purchase): StoreTransaction {
    const purchaseToken = purchase.purchaseToken ?? '';
    // Google Play assigns no order ID to a pending purchase, so only its token is stable.
    const transactionId = isIos ? purchase.id : purchaseToken;
    purchases.set(transactionId, purchase);
    return {
      transactionId,
      store: isIos ? 'app_store' : 'google_play',
      productId: purchase.productId,
      purchaseToken,
      isPending: purchase.purchaseState === 'pending',
    };
  }

  function handlePurchase(purchase: Purchase): void {
    const transaction = registerPurchase(purchase);
    if (openRequest?.productId === transaction.productId) {
      openRequest.resolve({ status: 'created', transaction });
      openRequest = undefined;
    } else {
      listeners.forEach((listener) => listener(transaction));
    }
  }

  async function runConnected<Result>(operation: () => Promise<Result>): Promise<Result> {
    // The listeners come first, because connecting replays unfinished iOS transactions.
    if (!isListening) {
      purchaseUpdatedListener(handlePurchase);
      purchaseErrorListener((error) => openRequest?.reject(error));
      isListening = true;
    }
    try {
      await (connection ??= initConnection());
      return await operation();
    } catch (error) {
      // Google Play drops connections, so the next operation connects again.
      connection = undefined;
      throw error;
    }
  }

  function openPurchaseSheet(productId: string): Promise<PurchaseOutcome> {
    return new Promise<PurchaseOutcome>((resolve, reject) => {
      openRequest = { productId, resolve, reject };
      const request = { apple: { sku: productId }, google: { skus: [productId] } };
      requestPurchase({ type: 'in-app', request }).then((result) => {
        // iOS returns an earlier unfinished transaction here and suppresses its listener event.
        const [purchase] = [result].flat();
        if (purchase) resolve({ status: 'created', transaction: registerPurchase(purchase) });
      }, reject);
    })
      .catch(convertErrorToOutcome)
      .finally(() => (openRequest = undefined));
  }

  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async fetchProducts(skus) {
      const products = await runConnected(() => fetchProducts({ skus, type: 'in-app' }));
      return (products ?? []).map(({ id, displayPrice }) => ({ productId: id, displayPrice }));
    },
    requestPurchase: (productId) => runConnected(() => openPurchaseSheet(productId)),
    async getUnfinishedTransactions() {
      // On iOS, getAvailablePurchases lists entitlements, which exclude consumables.
      const unfinishedPurchases = await runConnected<Purchase[]>(() =>
        isIos ? getPendingTransactionsIOS() : getAvailablePurchases(),
      );
      return unfinishedPurchases.map(registerPurchase);
    },
    async finishTransaction(transactionId) {
      const purchase = purchases.get(transactionId);
      if (!purchase) throw new Error('transactionId was not reported by the store');
      await runConnected(() => finishTransaction({ purchase, isConsumable: true }));
    },
  };
}
