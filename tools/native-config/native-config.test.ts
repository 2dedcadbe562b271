import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { LANGUAGES } from '@companion/contracts/language';
import { globSync } from 'tinyglobby';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { writeFileAtomically } from '../atomic-file';
import { resolveRepositoryPath } from '../repository-paths';

// Prebuild writes into its project, so it runs on a copy. Its only generated data are two sounds.
const workspaceDirectory = mkdtempSync(path.join(tmpdir(), 'companion-prebuild-'));
const projectDirectory = path.join(workspaceDirectory, 'apps/mobile');

function runExpo(expoArguments, environment = {}) {
  execFileSync(resolveRepositoryPath('node_modules/.bin/expo'), expoArguments, {
    cwd: projectDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...environment },
    stdio: 'pipe',
  });
}

function readProjectFile(relativePath) {
  return readFileSync(path.resolve(projectDirectory, relativePath), 'utf8');
}

/** Applies Gradle's merge: what the app and its libraries declare, less what the app removes. */
function listAndroidPermissions() {
  const libraryNames = Object.keys(JSON.parse(readProjectFile('package.json')).dependencies);
  const libraryManifests = globSync(
    libraryNames.map((name) => `${name}/android/src/main/AndroidManifest.xml`),
    { cwd: resolveRepositoryPath('node_modules'), absolute: true },
  );
  const elements = ['android/app/src/main/AndroidManifest.xml', ...libraryManifests].flatMap(
    (manifestPath) => readProjectFile(manifestPath).match(/<uses-permission[^>]+>/g) ?? [],
  );
  const getName = (element) => /android:name="(?:android\.permission\.)?([^"]+)"/.exec(element)[1];
  const removedNames = elements
    .filter((element) => element.includes('tools:node="remove"'))
    .map(getName);
  return [...new Set(elements.map(getName))].filter((name) => !removedNames.includes(name)).sort();
}

beforeAll(() => {
  for (const name of ['package.json', 'app.config.ts', 'assets', 'config']) {
    cpSync(resolveRepositoryPath('apps/mobile', name), path.join(projectDirectory, name), {
      recursive: true,
    });
  }
  symlinkSync(resolveRepositoryPath('node_modules'), path.join(workspaceDirectory, 'node_modules'));
  for (const name of ['adhan.caf', 'adhan.ogg']) {
    writeFileAtomically(path.join(projectDirectory, 'generated/sounds', name), 'recording');
  }
  runExpo(['prebuild', '--no-install']);
});

afterAll(() => rmSync(workspaceDirectory, { recursive: true }));

it('requests exactly the Android permissions that the features use', () => {
  expect(listAndroidPermissions()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'ACCESS_NETWORK_STATE',
    'ACCESS_WIFI_STATE',
    'CAMERA',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
    'HIGH_SAMPLING_RATE_SENSORS',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'RECORD_AUDIO',
    'SCHEDULE_EXACT_ALARM',
    'USE_BIOMETRIC',
    'USE_FINGERPRINT',
    'VIBRATE',
    'WAKE_LOCK',
    'WRITE_EXTERNAL_STORAGE',
    'com.android.vending.BILLING',
  ]);
});

it('excludes the app from Android backups', () => {
  expect(readProjectFile('android/app/src/main/AndroidManifest.xml')).toContain(
    'android:allowBackup="false"',
  );
});

it('declares exactly the iOS usage descriptions that are translated', () => {
  const entries = readProjectFile('ios/IslamicAICompanion/Info.plist').matchAll(
    /<key>(\w+UsageDescription)<\/key>\s*<string>([^<]*)/g,
  );

  const usageTexts = Object.fromEntries([...entries].map(([, key, text]) => [key, text]));

  expect(usageTexts).toEqual({
    ...JSON.parse(readProjectFile('config/locales/en.json')).ios,
    NSLocalNetworkUsageDescription: expect.stringContaining('Expo Dev Launcher'),
  });
});

it.each(LANGUAGES)('bundles the iOS usage descriptions in %s', (language) => {
  expect(
    readProjectFile(`ios/IslamicAICompanion/Supporting/${language}.lproj/InfoPlist.strings`),
  ).toContain('NSCameraUsageDescription');
});

it('allows cleartext HTTP in Android debug builds only', () => {
  const attribute = 'android:usesCleartextTraffic="true"';

  expect(readProjectFile('android/app/src/debug/AndroidManifest.xml')).toContain(attribute);
  expect(readProjectFile('android/app/src/main/AndroidManifest.xml')).not.toContain(attribute);
});

it('allows cleartext HTTP on iOS to the local network only', () => {
  const infoPlist = readProjectFile('ios/IslamicAICompanion/Info.plist');

  expect(infoPlist).toMatch(/NSAllowsLocalNetworking<\/key>\s*<true/);
  expect(infoPlist).toMatch(/NSAllowsArbitraryLoads<\/key>\s*<false/);
});

it("strips the dev launcher's local network permission from iOS release builds", () => {
  expect(readProjectFile('ios/IslamicAICompanion.xcodeproj/project.pbxproj')).toContain(
    'Strip Local Network Keys for Release',
  );
});

it('declares exactly the iOS background modes that the features use', () => {
  const [, modes] = /UIBackgroundModes<\/key>\s*<array>(.*?)<\/array>/s.exec(
    readProjectFile('ios/IslamicAICompanion/Info.plist'),
  );

  expect(modes.match(/(?<=<string>)\w+/g).sort()).toEqual(['audio', 'fetch', 'processing']);
});

it('declares the Android service that plays recitation in the background', () => {
  expect(readProjectFile('android/app/src/main/AndroidManifest.xml')).toContain(
    'android:foregroundServiceType="mediaPlayback"',
  );
});

it('bundles the adhan as an Android resource', () => {
  expect(readProjectFile('android/app/src/main/res/raw/adhan.ogg')).toBe('recording');
});

it('bundles the adhan as an iOS resource', () => {
  expect(readProjectFile('ios/IslamicAICompanion/adhan.caf')).toBe('recording');
  expect(readProjectFile('ios/IslamicAICompanion.xcodeproj/project.pbxproj')).toContain(
    'adhan.caf in Resources',
  );
});

it('lets reminders be time-sensitive on iOS without push notifications', () => {
  const entitlements = readProjectFile('ios/IslamicAICompanion/IslamicAICompanion.entitlements');

  expect(entitlements.match(/(?<=<key>)[^<]+/g)).toEqual([
    'com.apple.developer.usernotifications.time-sensitive',
  ]);
});

it('has the patch that stops Android from replaying missed reminders', () => {
  const sourcePath = resolveRepositoryPath(
    'node_modules/react-native-notify-kit/android/src/main/java/app/notifee/core/NotifeeAlarmManager.java',
  );

  expect(readFileSync(sourcePath, 'utf8')).toContain(
    'STALE_TRIGGER_GRACE_PERIOD_MS = TimeUnit.MINUTES.toMillis(5)',
  );
});

it('refuses a store build whose API URL is not HTTPS', () => {
  const environment = { STORE_BUILD: '1', EXPO_PUBLIC_API_URL: 'http://localhost:8787' };

  expect(() => runExpo(['config'], environment)).toThrow(
    'EXPO_PUBLIC_API_URL must be an HTTPS URL',
  );
});

it('refuses a store build without a privacy policy', () => {
  const environment = { STORE_BUILD: '1', EXPO_PUBLIC_API_URL: 'https://example.com' };

  expect(() => runExpo(['config'], environment)).toThrow(
    'EXPO_PUBLIC_PRIVACY_POLICY_URL must be an HTTPS URL',
  );
});

it('wraps Android text by its advances', () => {
  const styles = readProjectFile('android/app/src/main/res/values/styles.xml');

  expect(styles).toContain('<item name="android:textViewStyle">@style/AppTextView</item>');
  expect(styles).toMatch(
    /<style name="AppTextView"[^>]*>\s*<item name="android:useBoundsForWidth"[^>]*>false/,
  );
});
