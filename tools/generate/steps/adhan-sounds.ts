import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { getCorpusDirectory, resolveRepositoryPath } from '../../repository-paths';
import type { GenerateStep } from '../generate-step';

/** iOS plays at most 30 seconds of a notification sound. Android plays the whole recording. */
const IOS_SOUND_PATH = path.join(getCorpusDirectory(), 'adhan/beautiful-adhan-short.caf');
const ANDROID_SOUND_PATH = path.join(getCorpusDirectory(), 'adhan/beautiful-adhan.ogg');
const SOUND_PATHS = [IOS_SOUND_PATH, ANDROID_SOUND_PATH];

export const step: GenerateStep = {
  modulePath: import.meta.filename,
  outputDirectory: resolveRepositoryPath('apps/mobile/generated/sounds'),
  inputPaths: SOUND_PATHS,
  createFiles() {
    const hasAdhan = SOUND_PATHS.every((soundPath) => existsSync(soundPath));
    return {
      'availability.json': JSON.stringify({ hasAdhan }),
      ...(hasAdhan && {
        'adhan.caf': readFileSync(IOS_SOUND_PATH),
        'adhan.ogg': readFileSync(ANDROID_SOUND_PATH),
      }),
    };
  },
};
