export type PurchaseResult =
  | { status: 'credited'; gems: number }
  /** The store awaits an approval or a payment. */
  | { status: 'pending' }
  /** Paid, but neither confirmed nor rejected. The transaction stays unfinished for a retry. */
  | { status: 'unverified' }
  | { status: 'rejected' }
  /** Credited earlier, redeemed by another install, or refunded. */
  | { status: 'settled' }
  | { status: 'cancelled' }
  | { status: 'failed' }
  | { status: 'nothing_to_restore' };

export function countCreditedGems(results: PurchaseResult[]): number {
  return results.reduce(
    (total, result) => total + (result.status === 'credited' ? result.gems : 0),
    0,
  );
}
