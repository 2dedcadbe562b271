// SKELETON (owner: wallet). Must stay callable without arguments.
import type { PurchaseVerifiers } from '../../src/features/purchases/create-purchase-verifiers';

export function createFakePurchaseVerifiers(): PurchaseVerifiers {
  return {};
}
