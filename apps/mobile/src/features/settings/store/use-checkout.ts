import { useRef, useState } from 'react';
import { useDependencies } from '../../../ports/dependencies';
import { useRequestApproval } from '../../../services/parent-gate';
import { useHasUnverifiedPurchase, usePurchaseProcessor } from './purchase-provider';
import { countCreditedGems, type PurchaseResult } from './purchase-result';

type CheckoutState =
  | { status: 'idle'; results: PurchaseResult[]; purchaseCountAtStart?: number }
  | { status: 'buying'; productId: string }
  | { status: 'restoring' };

interface Checkout {
  state: CheckoutState;
  /** The results of the last purchase or restore, and of any purchase that is still unverified. */
  results: PurchaseResult[];
  buyProduct: (productId: string) => void;
  restorePurchases: () => void;
}

/** A notice that a purchase is waiting or unconfirmed is obsolete once a later credit arrives. */
function getCurrentResults(state: CheckoutState, purchaseCount: number): PurchaseResult[] {
  if (state.status !== 'idle') return [];
  const isObsolete =
    countCreditedGems(state.results) === 0 && state.purchaseCountAtStart !== purchaseCount;
  return isObsolete ? [] : state.results;
}

export function useCheckout(purchaseCount: number): Checkout {
  const { haptics } = useDependencies();
  const requestApproval = useRequestApproval();
  const processor = usePurchaseProcessor();
  const unverifiedResults: PurchaseResult[] = useHasUnverifiedPurchase()
    ? [{ status: 'unverified' }]
    : [];
  const [state, setState] = useState<CheckoutState>({ status: 'idle', results: [] });
  // A ref, because the second tap of a double tap can arrive before the next render.
  const isRunningRef = useRef(false);

  async function runOperation(
    runningState: CheckoutState,
    operation: () => Promise<PurchaseResult[]>,
  ): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setState(runningState);
    const results = await operation();
    isRunningRef.current = false;
    setState({ status: 'idle', results, purchaseCountAtStart: purchaseCount });
    if (countCreditedGems(results) > 0) haptics.playEffect('success');
  }

  return {
    state,
    results: [...getCurrentResults(state, purchaseCount), ...unverifiedResults],
    buyProduct: (productId) =>
      void runOperation({ status: 'buying', productId }, async () =>
        (await requestApproval()) ? processor.buyProduct(productId) : [],
      ),
    restorePurchases: () =>
      void runOperation({ status: 'restoring' }, () => processor.recoverPurchases()),
  };
}
