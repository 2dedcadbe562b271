import { SAMPLE_PHOTO_IDS } from '@companion/sample-photos/sample-content';
import { getSamplePhoto } from '@companion/sample-photos/sample-photos';
import type { Photos } from '../../src/ports/photos';
import type { SimulatedDevice } from '../simulated-device';

/** The camera and the library both return the device's selected sample photo. */
export function createFakePhotos(device: SimulatedDevice): Photos {
  return {
    async selectPhoto(source) {
      const { isCameraAllowed, isPhotoLibraryAllowed, samplePhotoId } = device.getState();
      const isAllowed = source === 'camera' ? isCameraAllowed : isPhotoLibraryAllowed;
      if (!isAllowed) return { status: 'denied' };
      const selectedId = SAMPLE_PHOTO_IDS.find((id) => id === samplePhotoId) ?? 'verse';
      return { status: 'selected', photo: getSamplePhoto(selectedId) };
    },
    deleteTemporaryFiles: () => Promise.resolve(),
  };
}
