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

/** `setHasUnverifiedPurchase` receives whether a paid transaction still awaits the server. */
export function createPurchaseProcessor(
  dependencies: PurchaseDependencies,
  setHasUnverifiedPurchase: (hasUnverifiedPurchase: boolean) => void,
): PurchaseProcessor {
  const { billing, walletRepository } = dependencies;
  const abortController = new AbortController();
  const activeRedemptions = new Map<string, Promise<PurchaseResult>>();
  /** By transaction ID, since the last purchase sheet opened. */
  const recentCredits = new Map<string, PurchaseResult>();
  const unverifiedIds = new Set<string>();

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
    if (result.status === 'unverified') unverifiedIds.add(transactionId);
    else unverifiedIds.delete(transactionId);
    setHasUnverifiedPurchase(unverifiedIds.size > 0);
    return result;
  }

  function redeemTransactions(transactions: StoreTransaction[]): Promise<PurchaseResult[]> {
    return Promise.all(transactions.map(redeemOnce));
  }

  async function listUnfinishedTransactions(): Promise<StoreTransaction[]> {
    try {
      const transactions = await billing.getUnfinishedTransactions();
      // The store no longer lists a transaction that it has refunded.
      for (const id of unverifiedIds) {
        if (!transactions.some(({ transactionId }) => transactionId === id))
          unverifiedIds.delete(id);
      }
      return transactions;
    } catch (error) {
      // Without the store, only the wallet's claims show that a paid pack is not credited yet.
      const { purchaseClaims } = await walletRepository.getWallet();
      for (const { transactionId } of purchaseClaims) unverifiedIds.add(transactionId);
      throw error;
    } finally {
      setHasUnverifiedPurchase(unverifiedIds.size > 0);
    }
  }

  async function recoverPurchases(): Promise<PurchaseResult[]> {
    const transactions = await listUnfinishedTransactions();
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
