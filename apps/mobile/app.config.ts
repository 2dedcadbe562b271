import type { ExpoConfig } from 'expo/config';
import englishTexts from './config/locales/en.json';

// EAS Build evaluates this file before `npm run generate`, so it cannot import generated data.
const LANGUAGES = ['en', 'ur', 'bn', 'ms', 'so', 'fr'];
const APPLICATION_ID = process.env.APPLICATION_ID ?? 'app.islamicaicompanion';
const BRAND_COLOR = '#0A4A52';
const usageTexts = englishTexts.ios;

/** Libraries declare these in their own manifests. The app uses none of them. */
const BLOCKED_PERMISSIONS = [
  'ACCESS_BACKGROUND_LOCATION',
  'ACCESS_NOTIFICATION_POLICY',
  'ACTIVITY_RECOGNITION',
  'BLUETOOTH',
  'BLUETOOTH_CONNECT',
  'FOREGROUND_SERVICE_LOCATION',
  'FOREGROUND_SERVICE_MICROPHONE',
  'READ_EXTERNAL_STORAGE',
  'READ_MEDIA_AUDIO',
  'READ_MEDIA_IMAGES',
  'READ_MEDIA_VIDEO',
  'READ_MEDIA_VISUAL_USER_SELECTED',
  'READ_PHONE_STATE',
  'SYSTEM_ALERT_WINDOW',
];

function assertHttpsUrl(name: string, url: string | undefined): void {
  if (!url?.startsWith('https://'))
    throw new Error(`${name} must be an HTTPS URL in a store build, received ${url}`);
}

if (process.env.STORE_BUILD === '1') {
  assertHttpsUrl('EXPO_PUBLIC_API_URL', process.env.EXPO_PUBLIC_API_URL);
  assertHttpsUrl('EXPO_PUBLIC_PRIVACY_POLICY_URL', process.env.EXPO_PUBLIC_PRIVACY_POLICY_URL);
}

const config: ExpoConfig = {
  name: 'Islamic AI Companion',
  slug: 'islamic-ai-companion',
  scheme: 'islamic-ai-companion',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: Object.fromEntries(
    LANGUAGES.map((language) => [language, `./config/locales/${language}.json`]),
  ),
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    infoPlist: { ...usageTexts, CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/emblem.png',
      monochromeImage: './assets/emblem.png',
      backgroundColor: BRAND_COLOR,
    },
    permissions: ['android.permission.HIGH_SAMPLING_RATE_SENSORS'],
    blockedPermissions: BLOCKED_PERMISSIONS.map((name) => `android.permission.${name}`),
  },
  experiments: { typedRoutes: true },
  plugins: [
    ['expo-router', { sitemap: false }],
    [
      'expo-splash-screen',
      { image: './assets/emblem.png', imageWidth: 280, backgroundColor: BRAND_COLOR },
    ],
    // The app sets its own direction, so that changing language needs no restart.
    ['expo-localization', { supportsRTL: false, supportedLocales: LANGUAGES }],
    'expo-camera',
    [
      'expo-location',
      { locationAlwaysAndWhenInUsePermission: false, locationAlwaysPermission: false },
    ],
    'expo-local-authentication',
    'expo-sensors',
    ['expo-audio', { enableBackgroundPlayback: true, enableBackgroundRecording: false }],
    [
      '@siteed/audio-studio',
      {
        enablePhoneStateHandling: false,
        enableNotifications: false,
        enableBackgroundAudio: false,
        enableDeviceDetection: false,
        iosConfig: { microphoneUsageDescription: usageTexts.NSMicrophoneUsageDescription },
      },
    ],
    ['expo-media-library', { granularPermissions: [] }],
    'expo-iap',
    [
      'react-native-notify-kit',
      {
        android: {
          icons: [
            { name: 'notification_icon', path: './assets/notification-icon.png', type: 'small' },
          ],
        },
      },
    ],
    './config/with-adhan-sounds.js',
    './config/with-advance-text-width.js',
    'expo-background-task',
  ],
};

export default config;
