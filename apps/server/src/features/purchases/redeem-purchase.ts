import {
  findGemPack,
  type PurchaseRequest,
  type PurchaseResponse,
} from '@companion/contracts/purchases';
import { ApiError } from '../../http/api-error';
import type { Client } from '../../http/client';
import type { ServerContext } from '../../server-context';

function computeTransactionHash(
  { computeKeyedHash }: ServerContext,
  transactionKey: string,
): string {
  return computeKeyedHash(JSON.stringify([transactionKey]));
}

/** Store reviewers need sandbox purchases credited, but a tester can make any number for free. */
async function chargeSandboxQuota(
  context: ServerContext,
  transactionKey: string,
  client: Client,
): Promise<void> {
  const earlierRedemption = await context.database
    .selectFrom('redeemed_transactions')
    .select('transaction_hash')
    .where('transaction_hash', '=', computeTransactionHash(context, transactionKey))
    .executeTakeFirst();
  if (earlierRedemption) return;
  const quota = context.rateLimiter.createQuota('sandbox_purchase', client);
  await quota.chargeHourlyLimits();
  await quota.chargeDailyBudget();
}

/** Binds the transaction to the first install that presents it. True when that is `installId`. */
async function claimTransaction(
  context: ServerContext,
  transactionKey: string,
  installId: string,
): Promise<boolean> {
  const transactionHash = computeTransactionHash(context, transactionKey);
  const redemptionHash = context.computeKeyedHash(JSON.stringify([transactionKey, installId]));
  const storedRow = await context.database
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
  client: Client,
): Promise<PurchaseResponse> {
  const purchase = await context.purchaseVerifiers[request.store].verifyReceipt(request);

  const pack = findGemPack(purchase.productId);
  if (!pack) throw new ApiError('purchase_rejected', `productId ${purchase.productId} is unknown`);
  if (purchase.state === 'pending') throw new ApiError('purchase_pending', 'payment is pending');
  if (purchase.state === 'revoked') throw new ApiError('purchase_settled', 'purchase was revoked');

  const transactionKey = `${request.store}:${purchase.transactionId}`;
  if (purchase.isSandbox) await chargeSandboxQuota(context, transactionKey, client);
  const claimingInstallId = request.originalInstallId?.toLowerCase() ?? client.installId;
  if (!(await claimTransaction(context, transactionKey, claimingInstallId))) {
    throw new ApiError('purchase_settled', 'transaction was redeemed by another install');
  }
  return { productId: pack.productId, gems: pack.gems * purchase.quantity };
}
