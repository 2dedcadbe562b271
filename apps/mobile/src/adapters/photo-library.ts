import { Asset, requestPermissionsAsync } from 'expo-media-library';
import type { PhotoLibrary } from '../ports/photo-library';

export function createPhotoLibrary(): PhotoLibrary {
  return {
    async saveImage(fileUri) {
      const isWriteOnly = true;
      const { granted } = await requestPermissionsAsync(isWriteOnly, []);
      if (!granted) return 'denied';
      await Asset.create(fileUri);
      return 'saved';
    },
  };
}
