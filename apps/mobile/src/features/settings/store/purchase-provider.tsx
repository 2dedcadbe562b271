import { createContext, use, useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { useDependencies } from '../../../ports/dependencies';
import { useWalletRepository } from '../../../services/wallet';
import { useToast } from '../../../ui';
import { createPurchaseProcessor, type PurchaseProcessor } from './purchase-processor';
import { countCreditedGems, type PurchaseResult } from './purchase-result';

const PurchaseContext = createContext<PurchaseProcessor | undefined>(undefined);
const UnverifiedPurchaseContext = createContext(false);

/** The delay doubles up to a value that stays within the server's 60 attempts an hour. */
const FIRST_RETRY_DELAY_MS = 15_000;
const MAX_RETRY_DELAY_MS = 120_000;

/**
 * Redeems unfinished purchases at launch, on reconnect, on return to the app and on approval, and
 * periodically while one is unverified.
 */
export function PurchaseProvider({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation('settings/store');
  const { billing, connectivity, installIdentity, purchaseVerifier } = useDependencies();
  const walletRepository = useWalletRepository();
  const showToast = useToast();
  const [hasUnverifiedPurchase, setHasUnverifiedPurchase] = useState(false);
  const [processor] = useState(() =>
    createPurchaseProcessor(
      { billing, installIdentity, purchaseVerifier, walletRepository },
      setHasUnverifiedPurchase,
    ),
  );

  const announceCredit = useEffectEvent((results: PurchaseResult[]) => {
    const gems = countCreditedGems(results);
    if (gems > 0) showToast(t('results.credited', { gems }));
  });

  useEffect(() => {
    function recoverPurchases(): void {
      void processor.recoverPurchases().then((results) => announceCredit(results));
    }

    const unsubscribeBilling = billing.subscribe((transaction) => {
      void processor.redeemTransactions([transaction]).then((results) => announceCredit(results));
    });
    const unsubscribeConnectivity = connectivity.subscribe((isOnline) => {
      if (isOnline) recoverPurchases();
    });
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') recoverPurchases();
    });
    recoverPurchases();

    return () => {
      unsubscribeBilling();
      unsubscribeConnectivity();
      appStateSubscription.remove();
    };
  }, [billing, connectivity, processor]);

  useEffect(() => {
    if (!hasUnverifiedPurchase) return;
    let delayMs = FIRST_RETRY_DELAY_MS;
    let timer = setTimeout(retryVerification, delayMs);

    function retryVerification(): void {
      delayMs = Math.min(delayMs * 2, MAX_RETRY_DELAY_MS);
      timer = setTimeout(retryVerification, delayMs);
      void processor.recoverPurchases().then((results) => announceCredit(results));
    }

    return () => clearTimeout(timer);
  }, [hasUnverifiedPurchase, processor]);

  return (
    <PurchaseContext value={processor}>
      <UnverifiedPurchaseContext value={hasUnverifiedPurchase}>
        {children}
      </UnverifiedPurchaseContext>
    </PurchaseContext>
  );
}

export function usePurchaseProcessor(): PurchaseProcessor {
  const processor = use(PurchaseContext);
  if (!processor) throw new Error('usePurchaseProcessor requires a PurchaseProvider');
  return processor;
}

export function useHasUnverifiedPurchase(): boolean {
  return use(UnverifiedPurchaseContext);
}
