export const DAILY_GRANT_GEMS = 10;
export const IMAGE_COST_GEMS = 5;
export const CALL_MINUTE_COST_GEMS = 1;
export const FREE_CALL_SECONDS_PER_DAY = 180;

/** Gems deducted for an operation whose result is not saved yet. `id` is the ID of that result. */
export interface Hold {
  id: string;
  gems: number;
}

export interface Purchase {
  transactionId: string;
  productId: string;
  gems: number;
  createdAt: string;
}

/** A paid, uncredited transaction that the server may already have bound to `installId`. */
export interface PurchaseClaim {
  transactionId: string;
  installId: string;
}

/** One document, because RxDB has no transaction across documents. Dates are local YYYY-MM-DD. */
export interface Wallet {
  /** The spendable balance, which excludes open holds. */
  gems: number;
  /** Every granted date: with only the latest, one wrong future date would block later grants. */
  grantedDates: string[];
  freeCallSecondsByDate: Record<string, number>;
  holds: Hold[];
  purchases: Purchase[];
  purchaseClaims: PurchaseClaim[];
}

export const EMPTY_WALLET: Wallet = {
  gems: 0,
  grantedDates: [],
  freeCallSecondsByDate: {},
  holds: [],
  purchases: [],
  purchaseClaims: [],
};
