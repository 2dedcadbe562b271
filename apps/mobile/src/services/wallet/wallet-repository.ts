import { RxError, type RxDatabase } from 'rxdb';
import { getCollection } from '../../database/collection-definition';
import { WALLET_ID, walletCollection } from './collections';
import { getLocalDate } from './local-date';
import * as paidCallMinute from './paid-call-minute';
import { EMPTY_WALLET, type Hold, type Purchase, type PurchaseClaim, type Wallet } from './wallet';
import * as transitions from './wallet-transitions';

/** Returns undefined to refuse the change. It runs again after a write conflict, so it must be pure. */
type WalletTransition = (wallet: Wallet) => Wallet | undefined;

/** Each change is one atomic write, and resolves once that write is durable. */
export interface WalletRepository {
  getWallet(): Promise<Wallet>;
  grantDailyGems(): Promise<void>;
  /** Resolves to false, and holds nothing, when the balance is too low. */
  holdGems(hold: Hold): Promise<boolean>;
  settleHold(holdId: string): Promise<void>;
  refundHold(holdId: string): Promise<void>;
  addPurchaseClaim(claim: PurchaseClaim): Promise<void>;
  removePurchaseClaim(transactionId: string): Promise<void>;
  creditPurchase(purchase: Purchase): Promise<void>;
  getFreeCallSecondsRemaining(): Promise<number>;
  recordFreeCallSeconds(seconds: number): Promise<void>;
  spendPaidCallSeconds(seconds: number): Promise<void>;
  recordFailedCallTurn(earlierMinuteCount: number): Promise<void>;
  recordAnsweredCallTurn(): Promise<void>;
}

export function createWalletRepository(database: RxDatabase): WalletRepository {
  const collection = getCollection(database, walletCollection);

  async function getWallet(): Promise<Wallet> {
    const document = await collection.findOne(WALLET_ID).exec();
    return document?.toMutableJSON() ?? EMPTY_WALLET;
  }

  /** Resolves to false when `transition` refuses. */
  async function tryTransition(transition: WalletTransition): Promise<boolean> {
    const document = await collection.findOne(WALLET_ID).exec();
    const wallet = document?.toMutableJSON() ?? EMPTY_WALLET;
    const nextWallet = transition(wallet);
    if (!nextWallet) return false;
    if (nextWallet === wallet) return true;

    try {
      if (document) await document.patch(nextWallet);
      else await collection.insert({ ...nextWallet, id: WALLET_ID });
      return true;
    } catch (error) {
      if (error instanceof RxError && error.code === 'CONFLICT') return tryTransition(transition);
      throw error;
    }
  }

  async function applyTransition(transition: (wallet: Wallet) => Wallet): Promise<void> {
    await tryTransition(transition);
  }

  return {
    getWallet,
    grantDailyGems: () =>
      applyTransition((wallet) => transitions.grantDailyGems(wallet, getLocalDate())),
    holdGems: (hold) => tryTransition((wallet) => transitions.holdGems(wallet, hold)),
    settleHold: (holdId) => applyTransition((wallet) => transitions.settleHold(wallet, holdId)),
    refundHold: (holdId) => applyTransition((wallet) => transitions.refundHold(wallet, holdId)),
    addPurchaseClaim: (claim) =>
      applyTransition((wallet) => transitions.addPurchaseClaim(wallet, claim)),
    removePurchaseClaim: (transactionId) =>
      applyTransition((wallet) => transitions.removePurchaseClaim(wallet, transactionId)),
    creditPurchase: (purchase) =>
      applyTransition((wallet) => transitions.creditPurchase(wallet, purchase)),
    getFreeCallSecondsRemaining: async () =>
      transitions.getFreeCallSecondsRemaining(await getWallet(), getLocalDate()),
    recordFreeCallSeconds: (seconds) =>
      applyTransition((wallet) =>
        transitions.recordFreeCallSeconds(wallet, getLocalDate(), seconds),
      ),
    spendPaidCallSeconds: (seconds) =>
      applyTransition((wallet) => paidCallMinute.spendPaidCallSeconds(wallet, seconds)),
    recordFailedCallTurn: (earlierMinuteCount) =>
      applyTransition((wallet) => paidCallMinute.recordFailedCallTurn(wallet, earlierMinuteCount)),
    recordAnsweredCallTurn: () => applyTransition(paidCallMinute.recordAnsweredCallTurn),
  };
}
