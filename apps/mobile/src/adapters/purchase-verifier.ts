import { purchaseResponseSchema } from '@companion/contracts/purchases';
import type { PurchaseVerifier } from '../ports/purchase-verifier';
import type { ApiClient } from './http/api-client';

export function createPurchaseVerifier(apiClient: ApiClient): PurchaseVerifier {
  return {
    verifyPurchase: (body, signal) =>
      apiClient.requestJson({ path: '/v1/purchases', body, signal }, purchaseResponseSchema),
  };
}
