import { useEffect } from 'react';
import { useWalletRepository } from '../../services/wallet';
import { resolveInterruptedHolds } from './resolve-holds';
import { useGalleryRepository } from './use-gallery-repository';

export function useGenerationRecovery(): void {
  const walletRepository = useWalletRepository();
  const galleryRepository = useGalleryRepository();

  useEffect(() => {
    // After a failure the holds stay open until the next launch.
    resolveInterruptedHolds({ walletRepository, galleryRepository }).catch(console.warn);
  }, [walletRepository, galleryRepository]);
}
