import type { StoreTransaction } from '../../../ports/billing';
import type { PurchaseResult } from './purchase-result';
import { redeemTransaction, type PurchaseDependencies } from './redeem-transaction';

/** No method rejects: a failure is one of the results. */
export interface PurchaseProcessor {
  buyProduct(productId: string): Promise<PurchaseResult[]>;
  redeemTransactions(transactions: StoreTransaction[]): Promise<PurchaseResult[]>;
  recoverPurchases(): Promise<PurchaseResult[]>;
  /** Aborts verification permanently and resolves once no redemption can change the wallet. */
  stopProcessing(): Promise<void>;
}

export function createPurchaseProcessor(dependencies: PurchaseDependencies): PurchaseProcessor {
  const { billing } = dependencies;
  const abortController = new AbortController();
  const activeRedemptions = new Map<string, Promise<PurchaseResult>>();
  /** By transaction ID, since the last purchase sheet opened. */
  const recentCredits = new Map<string, PurchaseResult>();

  /** Concurrent reports of one transaction share one redemption. */
  async function redeemOnce(transaction: StoreTransaction): Promise<PurchaseResult> {
    const { transactionId, isPending } = transaction;
    if (isPending) return { status: 'pending' };
    if (abortController.signal.aborted) return { status: 'unverified' };

    const redemption =
      activeRedemptions.get(transactionId) ??
      redeemTransaction(dependencies, transaction, abortController.signal).finally(() =>
        activeRedemptions.delete(transactionId),
      );
    activeRedemptions.set(transactionId, redemption);
    const result = await redemption;
    if (result.status === 'credited') recentCredits.set(transactionId, result);
    return result;
  }

  function redeemTransactions(transactions: StoreTransaction[]): Promise<PurchaseResult[]> {
    return Promise.all(transactions.map(redeemOnce));
  }

  async function recoverPurchases(): Promise<PurchaseResult[]> {
    const transactions = await billing.getUnfinishedTransactions();
    if (transactions.length === 0) return [{ status: 'nothing_to_restore' }];
    return redeemTransactions(transactions);
  }

  async function buyProduct(productId: string): Promise<PurchaseResult[]> {
    recentCredits.clear();
    const outcome = await billing.requestPurchase(productId);
    switch (outcome.status) {
      case 'created': {
        // Returning from the sheet starts a recovery, which can credit the transaction first.
        const credit = recentCredits.get(outcome.transaction.transactionId);
        return [credit ?? (await redeemOnce(outcome.transaction))];
      }
      case 'already_owned':
        return recoverPurchases();
      case 'deferred':
        return [{ status: 'pending' }];
      case 'cancelled':
        return [{ status: 'cancelled' }];
    }
  }

  const reportStoreFailure = (): PurchaseResult[] => [{ status: 'failed' }];

  return {
    redeemTransactions,
    buyProduct: (productId) => buyProduct(productId).catch(reportStoreFailure),
    recoverPurchases: () => recoverPurchases().catch(reportStoreFailure),
    async stopProcessing() {
      abortController.abort();
      await Promise.all(activeRedemptions.values());
    },
  };
}
