import type { AiService } from '../../src/ports/ai-service';
import { beginFakeRequest, type SimulatedDevice } from '../simulated-device';
import { createFakeCallService } from './call-service';
import { createFakeChatService } from './chat-service';
import { createFakeImageService } from './image-service';
import { createFakeNarrationService, FAKE_VOICE } from './narration-service';
import { checkSampleQuote } from './quote-check';
import { createFakeVisionService } from './vision-service';

export const FAKE_MODEL_PROVIDER_NAME = 'Sample Model Provider';

export function createFakeAiService(device: SimulatedDevice): AiService {
  return {
    ...createFakeChatService(device),
    ...createFakeImageService(device),
    ...createFakeCallService(device),
    ...createFakeNarrationService(device),
    vision: createFakeVisionService(device),
    async checkQuote(request) {
      beginFakeRequest(device);
      return checkSampleQuote(request);
    },
    getServerInfo: async () => ({
      modelProviderName: FAKE_MODEL_PROVIDER_NAME,
      ...FAKE_VOICE,
    }),
    async sendReport() {
      beginFakeRequest(device);
    },
  };
}
