import { quoteCheckSchema } from '@companion/contracts/quote-check';
import { serverInfoSchema } from '@companion/contracts/server-info';
import type { AiService } from '../ports/ai-service';
import { createCallService } from './call-service';
import { createChatService } from './chat-service';
import type { ApiClient } from './http/api-client';
import { createImageService } from './image-service';
import { createNarrationService } from './narration-service';
import { createVisionService } from './vision-service';

export function createAiService(apiClient: ApiClient): AiService {
  return {
    ...createChatService(apiClient),
    ...createImageService(apiClient),
    ...createCallService(apiClient),
    ...createNarrationService(apiClient),
    vision: createVisionService(apiClient),
    checkQuote: (body, signal) =>
      apiClient.requestJson({ path: '/v1/quote-check', body, signal }, quoteCheckSchema),
    getServerInfo: (signal) => apiClient.requestJson({ path: '/info', signal }, serverInfoSchema),
    async sendReport(body, signal) {
      await apiClient.requestBytes({ path: '/v1/reports', body, signal });
    },
  };
}
