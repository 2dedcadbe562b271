import { ApiError } from '../../../ports/api-error';
import type { StoreTransaction } from '../../../ports/billing';
import type { Dependencies } from '../../../ports/dependencies';
import { findPurchase, findPurchaseClaim, type WalletRepository } from '../../../services/wallet';
import type { PurchaseResult } from './purchase-result';

export interface PurchaseDependencies extends Pick<
  Dependencies,
  'billing' | 'installIdentity' | 'purchaseVerifier'
> {
  walletRepository: WalletRepository;
}

async function verifyAndCredit(
  { installIdentity, purchaseVerifier, walletRepository }: PurchaseDependencies,
  { transactionId, store, productId, purchaseToken }: StoreTransaction,
  signal: AbortSignal,
): Promise<PurchaseResult> {
  const wallet = await walletRepository.getWallet();
  if (findPurchase(wallet, transactionId)) return { status: 'settled' };

  // The server binds a purchase to the first install that presents it, even if its response is
  // lost. Saving that ID first lets the purchase be redeemed after "Delete all data".
  const installId = installIdentity.getInstallId();
  const claim = findPurchaseClaim(wallet, transactionId) ?? { transactionId, installId };
  await walletRepository.addPurchaseClaim(claim);
  const originalInstallId = claim.installId === installId ? undefined : claim.installId;

  const request = { store, productId, purchaseToken, originalInstallId };
  const purchase = await purchaseVerifier.verifyPurchase(request, signal);
  if (signal.aborted) return { status: 'unverified' };

  const createdAt = new Date().toISOString();
  await walletRepository.creditPurchase({ ...purchase, transactionId, createdAt });
  return { status: 'credited', gems: purchase.gems };
}

function toFailureResult(error: unknown): PurchaseResult {
  const code = error instanceof ApiError ? error.code : undefined;
  if (code === 'purchase_settled') return { status: 'settled' };
  if (code === 'purchase_pending') return { status: 'pending' };
  if (code === 'purchase_rejected') return { status: 'rejected' };
  return { status: 'unverified' };
}

/**
 * Verifies, credits and finishes, in that order; every step is safe to repeat after a crash. A
 * rejected transaction stays unfinished, because the fault may be the server's and finishing it
 * would forfeit both the gems and Google Play's automatic refund.
 */
export async function redeemTransaction(
  dependencies: PurchaseDependencies,
  transaction: StoreTransaction,
  signal: AbortSignal,
): Promise<PurchaseResult> {
  const result = await verifyAndCredit(dependencies, transaction, signal).catch(toFailureResult);
  if (result.status !== 'credited' && result.status !== 'settled') return result;

  try {
    await dependencies.billing.finishTransaction(transaction.transactionId);
    await dependencies.walletRepository.removePurchaseClaim(transaction.transactionId);
  } catch (error) {
    // The balance is already correct, and the next recovery finishes the transaction.
    console.warn(error);
  }
  return result;
}
