import { SAMPLE_PHOTO_IDS } from '@companion/sample-photos/sample-content';
import type { DeviceState } from '../simulated-device';

interface DeviceControl {
  title: string;
  key: keyof DeviceState;
  options: Record<string, unknown>;
}

function defineControl<Key extends keyof DeviceState>(
  title: string,
  key: Key,
  options: Record<string, DeviceState[Key]>,
): DeviceControl {
  return { title, key, options };
}

const PERMISSION_OPTIONS = { Allowed: true, Denied: false };

export const DEVICE_CONTROLS = [
  defineControl('Connectivity', 'isOnline', { Online: true, Offline: false }),
  defineControl('Next request', 'nextFailure', {
    Succeeds: null,
    Busy: 'rate_limited',
    'Server error': 'server_error',
    Timeout: 'timeout',
    Refusal: 'refusal',
  }),
  defineControl(
    'Sample photo',
    'samplePhotoId',
    Object.fromEntries(SAMPLE_PHOTO_IDS.map((id, index) => [id, index === 0 ? null : id])),
  ),
  defineControl('Position', 'position', {
    London: { latitude: 51.5074, longitude: -0.1278 },
    'Cape Town': { latitude: -33.9249, longitude: 18.4241 },
    Tromsø: { latitude: 69.6492, longitude: 18.9553 },
    Kaaba: { latitude: 21.4225, longitude: 39.8262 },
    'No fix': null,
  }),
  defineControl('Magnetic heading', 'magneticHeading', {
    '0°': 0,
    '50°': 50,
    '80°': 80,
    '118°': 118,
    '200°': 200,
    '300°': 300,
  }),
  defineControl('Compass', 'compassCondition', {
    Accurate: 'accurate',
    Inaccurate: 'inaccurate',
    Interference: 'interference',
    Absent: 'absent',
  }),
  defineControl('Microphone', 'microphoneInput', {
    Question: 'question',
    Silence: 'silence',
    'Phone call': 'phone_call',
  }),
  defineControl('Recitation', 'playbackEvent', {
    'Lock-screen pause': 'pause',
    'Lock-screen play': 'resume',
    'End the verse': 'end',
    'Playback error': 'error',
  }),
  defineControl('Free storage', 'freeByteCount', { '20 GB': 20_000_000_000, '10 MB': 10_000_000 }),
  defineControl('Notifications', 'notificationObstacle', {
    Allowed: null,
    Denied: 'permission',
    'No exact alarms': 'exactAlarms',
    Muted: 'sound',
    'Battery saving': 'battery',
  }),
  defineControl('Pending notification limit', 'maxPendingNotificationCount', {
    iOS: 64,
    Android: 400,
  }),
  defineControl('Next notification', 'notificationResponse', {
    Tap: 'tap',
    'Press “I prayed”': 'prayed',
  }),
  defineControl('Screen lock', 'screenLock', {
    Passes: 'passed',
    Fails: 'refused',
    None: 'unavailable',
  }),
  defineControl('Database', 'isDatabaseCorrupt', { Intact: false, Corrupt: true }),
  defineControl('Location permission', 'isLocationAllowed', PERMISSION_OPTIONS),
  defineControl('Camera permission', 'isCameraAllowed', PERMISSION_OPTIONS),
  defineControl('Microphone permission', 'isMicrophoneAllowed', PERMISSION_OPTIONS),
  defineControl('Photo library permission', 'isPhotoLibraryAllowed', PERMISSION_OPTIONS),
];
