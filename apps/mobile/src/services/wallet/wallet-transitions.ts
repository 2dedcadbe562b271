import {
  DAILY_GRANT_GEMS,
  FREE_CALL_SECONDS_PER_DAY,
  type Hold,
  type Purchase,
  type PurchaseClaim,
  type Wallet,
} from './wallet';

/** A last grant that lies further ahead than this is taken for a wrong clock. */
const MAX_GRANT_WAIT_MS = 7 * 86_400_000;

/**
 * Grants only for a date after the last grant. After a wrong clock, `localDate` becomes the last
 * grant without adding gems, so that grants resume on the next day.
 */
export function grantDailyGems(wallet: Wallet, localDate: string): Wallet {
  const lastDate = wallet.grantedDates.at(-1);
  const grantedDates = [...wallet.grantedDates, localDate];
  if (lastDate !== undefined && localDate <= lastDate) {
    const wasClockWrong = Date.parse(lastDate) - Date.parse(localDate) > MAX_GRANT_WAIT_MS;
    return wasClockWrong ? { ...wallet, grantedDates } : wallet;
  }
  if (wallet.grantedDates.includes(localDate)) return wallet;
  return { ...wallet, gems: wallet.gems + DAILY_GRANT_GEMS, grantedDates };
}

/** Returns undefined when the balance is lower than `gems`. */
export function chargeGems(wallet: Wallet, gems: number): Wallet | undefined {
  if (!Number.isInteger(gems) || gems <= 0) {
    throw new RangeError(`gems must be a positive integer, received ${gems}`);
  }
  return wallet.gems < gems ? undefined : { ...wallet, gems: wallet.gems - gems };
}

/** Returns undefined when the balance is lower than `hold.gems`. */
export function holdGems(wallet: Wallet, hold: Hold): Wallet | undefined {
  if (wallet.holds.some(({ id }) => id === hold.id)) return wallet;
  const chargedWallet = chargeGems(wallet, hold.gems);
  return chargedWallet && { ...chargedWallet, holds: [...wallet.holds, hold] };
}

export function settleHold(wallet: Wallet, holdId: string): Wallet {
  return { ...wallet, holds: wallet.holds.filter(({ id }) => id !== holdId) };
}

export function refundHold(wallet: Wallet, holdId: string): Wallet {
  const hold = wallet.holds.find(({ id }) => id === holdId);
  if (!hold) return wallet;
  return { ...settleHold(wallet, holdId), gems: wallet.gems + hold.gems };
}

export function findPurchase(wallet: Wallet, transactionId: string): Purchase | undefined {
  return wallet.purchases.find((purchase) => purchase.transactionId === transactionId);
}

export function findPurchaseClaim(
  wallet: Wallet,
  transactionId: string,
): PurchaseClaim | undefined {
  return wallet.purchaseClaims.find((claim) => claim.transactionId === transactionId);
}

/** Keeps the first claim of a transaction. */
export function addPurchaseClaim(wallet: Wallet, claim: PurchaseClaim): Wallet {
  if (findPurchaseClaim(wallet, claim.transactionId)) return wallet;
  return { ...wallet, purchaseClaims: [...wallet.purchaseClaims, claim] };
}

export function removePurchaseClaim(wallet: Wallet, transactionId: string): Wallet {
  return {
    ...wallet,
    purchaseClaims: wallet.purchaseClaims.filter((claim) => claim.transactionId !== transactionId),
  };
}

/** Credits each transaction once. */
export function creditPurchase(wallet: Wallet, purchase: Purchase): Wallet {
  if (findPurchase(wallet, purchase.transactionId)) return wallet;
  return {
    ...removePurchaseClaim(wallet, purchase.transactionId),
    gems: wallet.gems + purchase.gems,
    purchases: [...wallet.purchases, purchase],
  };
}

export function getFreeCallSecondsRemaining(wallet: Wallet, localDate: string): number {
  return Math.max(0, FREE_CALL_SECONDS_PER_DAY - (wallet.freeCallSecondsByDate[localDate] ?? 0));
}

export function recordFreeCallSeconds(wallet: Wallet, localDate: string, seconds: number): Wallet {
  const usedSeconds = (wallet.freeCallSecondsByDate[localDate] ?? 0) + seconds;
  return {
    ...wallet,
    freeCallSecondsByDate: { ...wallet.freeCallSecondsByDate, [localDate]: usedSeconds },
  };
}
