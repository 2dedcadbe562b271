import type { PhotoLibrary } from '../../src/ports/photo-library';
import type { SimulatedDevice } from '../simulated-device';

export function createFakePhotoLibrary(device: SimulatedDevice): PhotoLibrary {
  return { saveImage: async () => (device.getState().isPhotoLibraryAllowed ? 'saved' : 'denied') };
}
