import { createStore, type StoreApi } from 'zustand/vanilla';
import { ApiError, type ApiErrorCode } from '../src/ports/api-error';
import type { AuthenticationResult } from '../src/ports/device-authentication';
import type { HapticEffect } from '../src/ports/haptics';
import type { DeliveryObstacle, ScheduledNotification } from '../src/ports/notifications';
import type { Track } from '../src/ports/track-player';

export const FAKE_REFUSAL_TEXT = 'I cannot help with that request.';

/** What the fakes read, and what they record. The preview's panel and tests set and inspect it. */
export interface DeviceState {
  isOnline: boolean;
  isCameraAllowed: boolean;
  isMicrophoneAllowed: boolean;
  isLocationAllowed: boolean;
  isPhotoLibraryAllowed: boolean;
  /** Null simulates a receiver without a fix. */
  position: { latitude: number; longitude: number } | null;
  magneticHeading: number;
  compassCondition: 'accurate' | 'inaccurate' | 'interference' | 'absent';
  microphoneInput: 'question' | 'silence' | 'phone_call';
  /** Null selects the first sample. */
  samplePhotoId: string | null;
  nextFailure: ApiErrorCode | 'refusal' | null;
  notificationObstacle: DeliveryObstacle | null;
  maxPendingNotificationCount: number;
  /** Earliest first. */
  pendingNotifications: ScheduledNotification[];
  /** Setting this delivers the earliest pending notification and responds to it. */
  notificationResponse: 'tap' | 'prayed' | null;
  lockScreenTrack: Track | null;
  playbackRate: number;
  /** Setting this acts on the current track, as the lock screen or the system would. */
  playbackEvent: 'pause' | 'resume' | 'end' | 'error' | null;
  freeByteCount: number;
  screenLock: AuthenticationResult;
  /** The last exported archive, which the file picker also returns. Null cancels the picker. */
  archiveBytes: Uint8Array | null;
  deletionJournalEntry: string | undefined;
  /** Setting it makes the preview's storage report corruption once. */
  isDatabaseCorrupt: boolean;
  languageCodes: string[];
  regionCode: string | undefined;
  installId: string;
  clipboardText: string;
  /** Shared texts and file URIs, oldest first. */
  sharedItems: string[];
  openedUrls: string[];
  hapticEffects: HapticEffect[];
  wakeLockCount: number;
}

export type SimulatedDevice = StoreApi<DeviceState>;

export function createSimulatedDevice(initialState: Partial<DeviceState> = {}): SimulatedDevice {
  return createStore<DeviceState>(() => ({
    isOnline: true,
    isCameraAllowed: true,
    isMicrophoneAllowed: true,
    isLocationAllowed: true,
    isPhotoLibraryAllowed: true,
    position: { latitude: 51.5074, longitude: -0.1278 },
    magneticHeading: 80,
    compassCondition: 'accurate',
    microphoneInput: 'question',
    samplePhotoId: null,
    nextFailure: null,
    notificationObstacle: null,
    maxPendingNotificationCount: 64,
    pendingNotifications: [],
    notificationResponse: null,
    lockScreenTrack: null,
    playbackRate: 1,
    playbackEvent: null,
    freeByteCount: 20_000_000_000,
    screenLock: 'passed',
    archiveBytes: null,
    deletionJournalEntry: undefined,
    isDatabaseCorrupt: false,
    languageCodes: ['en'],
    regionCode: 'GB',
    installId: crypto.randomUUID(),
    clipboardText: '',
    sharedItems: [],
    openedUrls: [],
    hapticEffects: [],
    wakeLockCount: 0,
    ...initialState,
  }));
}

/** Starts a fake request: consumes `nextFailure`, and throws it unless it is a refusal. */
export function beginFakeRequest(device: SimulatedDevice): { isRefused: boolean } {
  const { isOnline, nextFailure } = device.getState();
  if (!isOnline) throw new ApiError('unreachable');
  device.setState({ nextFailure: null });
  if (nextFailure && nextFailure !== 'refusal') throw new ApiError(nextFailure);
  return { isRefused: nextFailure === 'refusal' };
}
