import type { ServerInfo } from '@companion/contracts/server-info';
import { loadStoryPages } from '@companion/stories/story-pages';
import { ApiError } from '../../src/ports/api-error';
import type { NarrationService } from '../../src/ports/narration-service';
import { beginFakeRequest, type SimulatedDevice } from '../simulated-device';
import { encodeBase64 } from './encode-base64';
import { createSilentWav } from './silent-wav';

export const FAKE_NARRATION_DURATION_MS = 8000;

export const FAKE_VOICE: Pick<ServerInfo, 'voiceName' | 'voiceLanguages'> = {
  voiceName: 'sample',
  voiceLanguages: ['en', 'ur', 'ms', 'fr'],
};

export function createFakeNarrationService(device: SimulatedDevice): NarrationService {
  return {
    async narrate({ storyId, pageIndex, language }) {
      beginFakeRequest(device);
      const page = loadStoryPages(storyId)[pageIndex];
      if (!page) throw new ApiError('not_found');
      if (!FAKE_VOICE.voiceLanguages.includes(language)) throw new ApiError('language_unsupported');

      const wav = createSilentWav(FAKE_NARRATION_DURATION_MS);
      return {
        text: page.text[language],
        voiceName: FAKE_VOICE.voiceName,
        wavBase64: encodeBase64(wav),
      };
    },
  };
}
