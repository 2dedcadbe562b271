import { useState } from 'react';
import { useResetApp } from '../../../database/reset-context';
import { useFailureToast } from '../../../ui';
import { usePurchaseProcessor } from '../store';

interface DataDeletion {
  isDeleting: boolean;
  deleteAllData: () => void;
}

export function useDeleteAllData(): DataDeletion {
  const resetApp = useResetApp();
  const purchaseProcessor = usePurchaseProcessor();
  const showFailure = useFailureToast();
  const [isDeleting, setIsDeleting] = useState(false);

  async function startReset(): Promise<void> {
    // From here on, no purchase can be credited to the wallet that is about to be erased.
    await purchaseProcessor.stopProcessing();
    await resetApp();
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
