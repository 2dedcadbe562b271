import { useState } from 'react';
import { useResetApp } from '../../../database/reset-context';
import { createWalletRepository, useWalletRepository } from '../../../services/wallet';
import { useFailureToast } from '../../../ui';
import { usePurchaseProcessor } from '../store';

interface DataDeletion {
  isDeleting: boolean;
  deleteAllData: () => void;
}

/** Only the claims of paid, uncredited purchases are retained, so that those are still credited. */
export function useDeleteAllData(): DataDeletion {
  const resetApp = useResetApp();
  const purchaseProcessor = usePurchaseProcessor();
  const walletRepository = useWalletRepository();
  const showFailure = useFailureToast();
  const [isDeleting, setIsDeleting] = useState(false);

  async function startReset(): Promise<void> {
    // From here on, no purchase can be credited to the wallet that is about to be erased.
    await purchaseProcessor.stopProcessing();
    const { purchaseClaims } = await walletRepository.getWallet();

    resetApp(async (database) => {
      const newWalletRepository = createWalletRepository(database);
      for (const claim of purchaseClaims) await newWalletRepository.addPurchaseClaim(claim);
    });
  }

  function deleteAllData(): void {
    setIsDeleting(true);
    startReset().catch((error: unknown) => {
      setIsDeleting(false);
      showFailure(error);
    });
  }

  return { isDeleting, deleteAllData };
}
