import { z } from 'zod';

export const DAILY_GRANT_GEMS = 10;
export const IMAGE_COST_GEMS = 5;
export const CALL_MINUTE_COST_GEMS = 1;
export const FREE_CALL_SECONDS_PER_DAY = 180;

const gemCountSchema = z.int().min(0);

/** Gems deducted for an operation whose result is not saved yet. `id` is the ID of that result. */
const holdSchema = z.object({
  id: z.string(),
  /** The feature that settles or refunds the hold, also after a crash. */
  owner: z.string(),
  gems: gemCountSchema,
});
export type Hold = z.infer<typeof holdSchema>;

const purchaseSchema = z.object({
  transactionId: z.string(),
  productId: z.string(),
  gems: gemCountSchema,
  createdAt: z.string(),
});
export type Purchase = z.infer<typeof purchaseSchema>;

/** A paid, uncredited transaction that the server may already have bound to `installId`. */
const purchaseClaimSchema = z.object({ transactionId: z.string(), installId: z.string() });
export type PurchaseClaim = z.infer<typeof purchaseClaimSchema>;

/** The latest paid minute of a call. A later call uses what remains of it. */
const paidCallMinuteSchema = z.object({
  secondsRemaining: z.number().min(0),
  /** `refunded` while every turn of the minute has failed, and `answered` once one has not. */
  status: z.enum(['charged', 'refunded', 'answered']),
});

/** One document, because RxDB has no transaction across documents. Dates are local YYYY-MM-DD. */
export const walletSchema = z.object({
  /** The spendable balance, which excludes open holds. */
  gems: gemCountSchema,
  /** The dates that grant no more gems, in the order in which they occurred. */
  grantedDates: z.array(z.string()),
  freeCallSecondsByDate: z.record(z.string(), z.number().min(0)),
  paidCallMinute: paidCallMinuteSchema.optional(),
  holds: z.array(holdSchema),
  purchases: z.array(purchaseSchema),
  purchaseClaims: z.array(purchaseClaimSchema),
});
export type Wallet = z.infer<typeof walletSchema>;

export const EMPTY_WALLET: Wallet = {
  gems: 0,
  grantedDates: [],
  freeCallSecondsByDate: {},
  holds: [],
  purchases: [],
  purchaseClaims: [],
};
