import type { androidpublisher_v3 } from '@googleapis/androidpublisher';
import { z } from 'zod';
import { ApiError } from '../../http/api-error';
import type { PurchaseVerifier, VerifiedPurchase } from './purchase-verifier';

const REQUEST_TIMEOUT_MS = 15_000;

/** Indexed by Google's `purchaseState`. */
const PURCHASE_STATES: VerifiedPurchase['state'][] = ['purchased', 'revoked', 'pending'];
/** Google's `purchaseType` for a licence tester's purchase. */
const TEST_PURCHASE_TYPE = 0;

/** 401 and 403 concern our credentials or quota, so they count as an outage. */
const invalidTokenErrorSchema = z.object({
  status: z.literal([400, 404, 410]),
  // Google's OAuth endpoint also answers 400, for a revoked key, but with a string in `error`.
  response: z.object({ data: z.object({ error: z.object({}) }) }),
});

function toVerificationError(cause: unknown): ApiError {
  return invalidTokenErrorSchema.safeParse(cause).success
    ? new ApiError('purchase_rejected', 'purchaseToken is invalid for this app and productId', {
        cause,
      })
    : new ApiError('store_unavailable', 'Google Play verification is unavailable', { cause });
}

export function createGooglePlayVerifier(
  client: androidpublisher_v3.Androidpublisher,
  packageName: string,
): PurchaseVerifier {
  return {
    async verifyReceipt({ productId, purchaseToken }) {
      const { data } = await client.purchases.products
        .get(
          { packageName, productId, token: purchaseToken },
          // The app retries; retries here would outlast its timeout.
          { timeout: REQUEST_TIMEOUT_MS, retry: false },
        )
        .catch((error: unknown) => {
          throw toVerificationError(error);
        });

      const state = PURCHASE_STATES[data.purchaseState ?? -1];
      if (!state) {
        throw new ApiError('store_unavailable', 'Google Play returned an unknown purchaseState');
      }
      return {
        // A purchase made with a promotional code has no order ID.
        transactionId: data.orderId ?? purchaseToken,
        productId: data.productId ?? productId,
        quantity: data.quantity ?? 1,
        state,
        isSandbox: data.purchaseType === TEST_PURCHASE_TYPE,
      };
    },
  };
}
