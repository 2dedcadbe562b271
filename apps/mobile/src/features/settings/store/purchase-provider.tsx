import { createContext, use, useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { useDependencies } from '../../../ports/dependencies';
import { useWalletRepository } from '../../../services/wallet';
import { useToast } from '../../../ui';
import { createPurchaseProcessor, type PurchaseProcessor } from './purchase-processor';
import { countCreditedGems, type PurchaseResult } from './purchase-result';

const PurchaseContext = createContext<PurchaseProcessor | undefined>(undefined);

/** Redeems unfinished purchases at launch, on reconnect, on return to the app and on approval. */
export function PurchaseProvider({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation('settings/store');
  const { billing, connectivity, installIdentity, purchaseVerifier } = useDependencies();
  const walletRepository = useWalletRepository();
  const showToast = useToast();
  const [processor] = useState(() =>
    createPurchaseProcessor({ billing, installIdentity, purchaseVerifier, walletRepository }),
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

  return <PurchaseContext value={processor}>{children}</PurchaseContext>;
}

export function usePurchaseProcessor(): PurchaseProcessor {
  const processor = use(PurchaseContext);
  if (!processor) throw new Error('usePurchaseProcessor requires a PurchaseProvider');
  return processor;
}
