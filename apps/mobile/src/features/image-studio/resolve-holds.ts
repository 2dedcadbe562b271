import type { WalletRepository } from '../../services/wallet';
import type { GalleryRepository } from './gallery-repository';

export const HOLD_OWNER = 'image-studio';

export interface StudioRepositories {
  walletRepository: WalletRepository;
  galleryRepository: GalleryRepository;
}

/** Settles the hold when its image is in the gallery, and refunds it otherwise. */
export async function resolveHold(
  { walletRepository, galleryRepository }: StudioRepositories,
  imageId: string,
): Promise<void> {
  if (await galleryRepository.queryImage(imageId).exec()) {
    await walletRepository.settleHold(imageId);
  } else {
    await walletRepository.refundHold(imageId);
    await galleryRepository.deleteImage(imageId);
  }
}

/** Resolves the studio's holds that a crash left open. Call it at start-up, when none is in use. */
export async function resolveInterruptedHolds(repositories: StudioRepositories): Promise<void> {
  const { holds } = await repositories.walletRepository.getWallet();
  for (const { id, owner } of holds) {
    if (owner === HOLD_OWNER) await resolveHold(repositories, id);
  }
}
