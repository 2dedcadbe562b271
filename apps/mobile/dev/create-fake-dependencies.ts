import type { Dependencies } from '../src/ports/dependencies';
import { createFakeAiService } from './fakes/ai-service';
import { createFakeArchiveFiles } from './fakes/archive-files';
import { createFakeAudioPlayer } from './fakes/audio-player';
import { createFakeBarcodeScanner } from './fakes/barcode-scanner';
import { createFakeBilling } from './fakes/billing';
import { createFakeCameraPreview } from './fakes/camera-preview';
import { createFakeDownloadStore } from './fakes/download-store';
import { createFakeKeepAwake } from './fakes/keep-awake';
import { createFakeLocation } from './fakes/location';
import { createFakeMicrophone } from './fakes/microphone';
import { createFakeMotionSensors } from './fakes/motion-sensors';
import { createFakeNotifications } from './fakes/notifications';
import { createFakePhotoLibrary } from './fakes/photo-library';
import { createFakePhotos } from './fakes/photos';
import { createFakeProductLookup } from './fakes/product-lookup';
import { createFakePurchaseVerifier } from './fakes/purchase-verifier';
import { createFakeSystemPorts } from './fakes/system-ports';
import { createFakeTrackPlayer } from './fakes/track-player';
import type { SimulatedDevice } from './simulated-device';

/** The ports whose implementation differs between the browser preview and tests. */
type HostPorts = Pick<
  Dependencies,
  'bundledContent' | 'cryptography' | 'databaseStorage' | 'fileStore' | 'viewCapture'
>;

export function createFakeDependencies(
  device: SimulatedDevice,
  hostPorts: HostPorts,
): Dependencies {
  return {
    ...hostPorts,
    ...createFakeSystemPorts(device),
    aiService: createFakeAiService(device),
    archiveFiles: createFakeArchiveFiles(device),
    audioPlayer: createFakeAudioPlayer(),
    barcodeScanner: createFakeBarcodeScanner(device),
    billing: createFakeBilling(device),
    cameraPreview: createFakeCameraPreview(device),
    downloadStore: createFakeDownloadStore(device),
    keepAwake: createFakeKeepAwake(device),
    location: createFakeLocation(device),
    microphone: createFakeMicrophone(device),
    motionSensors: createFakeMotionSensors(device),
    notifications: createFakeNotifications(device),
    photoLibrary: createFakePhotoLibrary(device),
    photos: createFakePhotos(device),
    productLookup: createFakeProductLookup(device),
    purchaseVerifier: createFakePurchaseVerifier(device),
    randomSource: Math.random,
    trackPlayer: createFakeTrackPlayer(device),
  };
}
