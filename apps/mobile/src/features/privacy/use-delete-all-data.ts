import { useResetApp } from '../../database/reset-context';
import { usePurchaseProcessor } from '../store';
import { createWalletRepository, useWalletRepository } from '../wallet';

/** Only the claims of paid, uncredited purchases survive, so that those are still credited. */
export function useDeleteAllData(): () => Promise<void> {
  const resetApp = useResetApp();
  const purchaseProcessor = usePurchaseProcessor();
  const walletRepository = useWalletRepository();

  return async () => {
    // From here on, no purchase can be credited to the wallet that is about to be erased.
    await purchaseProcessor.stopProcessing();
    const { purchaseClaims } = await walletRepository.getWallet();

    resetApp(async (database) => {
      const newWalletRepository = createWalletRepository(database);
      for (const claim of purchaseClaims) await newWalletRepository.addPurchaseClaim(claim);
    });
  };
}
