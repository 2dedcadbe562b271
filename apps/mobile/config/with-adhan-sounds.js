const { copyFileSync, existsSync, mkdirSync, writeFileSync } = require('node:fs');
const path = require('node:path');
const { IOSConfig, withDangerousMod, withXcodeProject } = require('expo/config-plugins');

/** `npm run generate` fills this directory from the corpus. */
const SOUND_DIRECTORY = path.join(__dirname, '../generated/sounds');
const IOS_SOUND_NAME = 'adhan.caf';
const ANDROID_SOUND_NAME = 'adhan.ogg';

/** Only JavaScript names the sound, so the resource shrinker would remove it. */
const KEEP_RULE =
  '<resources xmlns:tools="http://schemas.android.com/tools" tools:keep="@raw/adhan" />\n';

function copySound(name, directory) {
  mkdirSync(directory, { recursive: true });
  copyFileSync(path.join(SOUND_DIRECTORY, name), path.join(directory, name));
}

function addAndroidSound(config) {
  const rawDirectory = path.join(config.modRequest.platformProjectRoot, 'app/src/main/res/raw');
  copySound(ANDROID_SOUND_NAME, rawDirectory);
  writeFileSync(path.join(rawDirectory, 'keep_adhan.xml'), KEEP_RULE);
  return config;
}

function addIosSound(config) {
  const { platformProjectRoot, projectName } = config.modRequest;
  copySound(IOS_SOUND_NAME, path.join(platformProjectRoot, projectName));
  IOSConfig.XcodeUtils.addResourceFileToGroup({
    filepath: `${projectName}/${IOS_SOUND_NAME}`,
    groupName: projectName,
    isBuildFile: true,
    project: config.modResults,
  });
  return config;
}

/** Bundles the adhan as a notification sound. A store build fails without it; others omit it. */
module.exports = function withAdhanSounds(config) {
  const hasSounds = existsSync(path.join(SOUND_DIRECTORY, IOS_SOUND_NAME));
  if (!hasSounds && process.env.STORE_BUILD !== '1') return config;
  return withXcodeProject(withDangerousMod(config, ['android', addAndroidSound]), addIosSound);
};
