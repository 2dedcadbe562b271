import { createContext, use } from 'react';
import type { AiService } from './ai-service';
import type { ArchiveFiles } from './archive-files';
import type { AudioPlayer } from './audio-player';
import type { BarcodeScanner } from './barcode-scanner';
import type { Billing } from './billing';
import type { BundledContent } from './bundled-content';
import type { CameraPreview } from './camera-preview';
import type { Clipboard } from './clipboard';
import type { Connectivity } from './connectivity';
import type { Cryptography } from './cryptography';
import type { DatabaseStorage } from './database-storage';
import type { DeletionJournal } from './deletion-journal';
import type { DeviceAuthentication } from './device-authentication';
import type { DownloadStore } from './download-store';
import type { FileStore } from './file-store';
import type { Haptics } from './haptics';
import type { InstallIdentity } from './install-identity';
import type { KeepAwake } from './keep-awake';
import type { DeviceLocation } from './location';
import type { Microphone } from './microphone';
import type { MotionSensors } from './motion-sensors';
import type { Notifications } from './notifications';
import type { PhotoLibrary } from './photo-library';
import type { Photos } from './photos';
import type { ProductLookup } from './product-lookup';
import type { PurchaseVerifier } from './purchase-verifier';
import type { RandomSource } from './random-source';
import type { Sharing } from './sharing';
import type { System } from './system';
import type { TrackPlayer } from './track-player';
import type { ViewCapture } from './view-capture';

/** Every device and network capability. An entry point creates them and passes them to `App`. */
export interface Dependencies {
  aiService: AiService;
  archiveFiles: ArchiveFiles;
  audioPlayer: AudioPlayer;
  barcodeScanner: BarcodeScanner;
  billing: Billing;
  bundledContent: BundledContent;
  cameraPreview: CameraPreview;
  clipboard: Clipboard;
  connectivity: Connectivity;
  cryptography: Cryptography;
  databaseStorage: DatabaseStorage;
  deletionJournal: DeletionJournal;
  deviceAuthentication: DeviceAuthentication;
  downloadStore: DownloadStore;
  fileStore: FileStore;
  haptics: Haptics;
  installIdentity: InstallIdentity;
  keepAwake: KeepAwake;
  location: DeviceLocation;
  microphone: Microphone;
  motionSensors: MotionSensors;
  notifications: Notifications;
  photoLibrary: PhotoLibrary;
  photos: Photos;
  productLookup: ProductLookup;
  purchaseVerifier: PurchaseVerifier;
  randomSource: RandomSource;
  sharing: Sharing;
  system: System;
  trackPlayer: TrackPlayer;
  viewCapture: ViewCapture;
}

export const DependenciesContext = createContext<Dependencies | undefined>(undefined);

export function useDependencies(): Dependencies {
  const dependencies = use(DependenciesContext);
  if (!dependencies) throw new Error('useDependencies requires a DependenciesContext provider');
  return dependencies;
}
