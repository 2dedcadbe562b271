import {
  findGemPack,
  type PurchaseRequest,
  type PurchaseResponse,
} from '@companion/contracts/purchases';
import { ApiError } from '../../http/api-error';
import type { ServerContext } from '../../server-context';

/** Binds the transaction to the first install that presents it. True when that is `installId`. */
async function claimTransaction(
  { database, computeKeyedHash }: ServerContext,
  transactionKey: string,
  installId: string,
): Promise<boolean> {
  const transactionHash = computeKeyedHash(JSON.stringify([transactionKey]));
  const redemptionHash = computeKeyedHash(JSON.stringify([transactionKey, installId]));
  const storedRow = await database
    .insertInto('redeemed_transactions')
    .values({ transaction_hash: transactionHash, redemption_hash: redemptionHash })
    // Unlike DO NOTHING, an update that changes nothing returns the existing row.
    .onConflict((conflict) =>
      conflict.column('transaction_hash').doUpdateSet({ transaction_hash: transactionHash }),
    )
    .returning('redemption_hash')
    .executeTakeFirstOrThrow();
  return storedRow.redemption_hash === redemptionHash;
}

export async function redeemPurchase(
  context: ServerContext,
  request: PurchaseRequest,
  installId: string,
): Promise<PurchaseResponse> {
  const purchase = await context.purchaseVerifiers[request.store].verifyReceipt(request);

  const pack = findGemPack(purchase.productId);
  if (!pack) throw new ApiError('purchase_rejected', `productId ${purchase.productId} is unknown`);
  if (purchase.state === 'pending') throw new ApiError('purchase_pending', 'payment is pending');
  if (purchase.state === 'revoked') throw new ApiError('purchase_settled', 'purchase was revoked');

  const transactionKey = `${request.store}:${purchase.transactionId}`;
  const claimingInstallId = request.originalInstallId?.toLowerCase() ?? installId;
  if (!(await claimTransaction(context, transactionKey, claimingInstallId))) {
    throw new ApiError('purchase_settled', 'transaction was redeemed by another install');
  }
  return { productId: pack.productId, gems: pack.gems * purchase.quantity };
}
