import type { ImageService } from '../../src/ports/image-service';
import { beginFakeRequest, type SimulatedDevice } from '../simulated-device';

/** A PNG of one teal pixel. */
export const FAKE_IMAGE_BASE64 =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAIAAACQd1PeAAAACXBIWXMAAAPoAAAD6AG1e1JrAAAADElEQVQImWPgTisAAAFhAOKgDJknAAAAAElFTkSuQmCC';

export function createFakeImageService(device: SimulatedDevice): ImageService {
  return {
    async generateImage() {
      const { isRefused } = beginFakeRequest(device);
      return isRefused
        ? { status: 'refused', reason: 'inappropriate' }
        : { status: 'generated', imageBase64: FAKE_IMAGE_BASE64 };
    },
  };
}
