import type { Dependencies } from '../ports/dependencies';
import { createAiService } from './ai-service';
import { createArchiveFiles } from './archive-files';
import { createAudioPlayer } from './audio-player';
import { createBarcodeScanner } from './barcode-scanner';
import { createBilling } from './billing';
import { createBundledContent } from './bundled-content';
import { createCameraPreview } from './camera-preview';
import { createClipboard } from './clipboard';
import { createConnectivity } from './connectivity';
import { createCryptography } from './cryptography';
import { createDatabaseStorage } from './database-storage';
import { createDeletionJournal } from './deletion-journal';
import { createDeviceAuthentication } from './device-authentication';
import { createDownloadStore } from './download-store';
import { createFileStore } from './file-store';
import { createHaptics } from './haptics';
import { createApiClient } from './http/api-client';
import { createInstallIdentity } from './install-identity';
import { createKeepAwake } from './keep-awake';
import { createDeviceLocation } from './location';
import { createMicrophone } from './microphone';
import { createMotionSensors } from './motion-sensors';
import { createNotifications } from './notifications/create-notifications';
import { createPhotoLibrary } from './photo-library';
import { createPhotos } from './photos';
import { createProductLookup } from './product-lookup';
import { createPurchaseVerifier } from './purchase-verifier';
import { createSharing } from './sharing';
import { createSystem } from './system';
import { createTrackPlayer } from './track-player';
import { createViewCapture } from './view-capture';

export function createDependencies(serverUrl: string): Dependencies {
  const installIdentity = createInstallIdentity();
  const apiClient = createApiClient(serverUrl, installIdentity);
  return {
    aiService: createAiService(apiClient),
    archiveFiles: createArchiveFiles(),
    audioPlayer: createAudioPlayer(),
    barcodeScanner: createBarcodeScanner(),
    billing: createBilling(),
    bundledContent: createBundledContent(),
    cameraPreview: createCameraPreview(),
    clipboard: createClipboard(),
    connectivity: createConnectivity(),
    cryptography: createCryptography(),
    databaseStorage: createDatabaseStorage(),
    deletionJournal: createDeletionJournal(),
    deviceAuthentication: createDeviceAuthentication(),
    downloadStore: createDownloadStore(),
    fileStore: createFileStore(),
    haptics: createHaptics(),
    installIdentity,
    keepAwake: createKeepAwake(),
    location: createDeviceLocation(),
    microphone: createMicrophone(),
    motionSensors: createMotionSensors(),
    notifications: createNotifications(),
    photoLibrary: createPhotoLibrary(),
    photos: createPhotos(),
    productLookup: createProductLookup(),
    purchaseVerifier: createPurchaseVerifier(apiClient),
    randomSource: Math.random,
    sharing: createSharing(),
    system: createSystem(),
    trackPlayer: createTrackPlayer(),
    viewCapture: createViewCapture(),
  };
}
