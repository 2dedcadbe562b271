import { narrationEventSchema } from '@companion/contracts/narration';
import { ApiError } from '../ports/api-error';
import type { NarrationService } from '../ports/narration-service';
import type { ApiClient } from './http/api-client';

export function createNarrationService(apiClient: ApiClient): NarrationService {
  return {
    async narrate(body, signal) {
      const lastEvent = await apiClient.requestEvents(
        { path: '/v1/narration', body, signal },
        narrationEventSchema,
      );
      if (!lastEvent) throw new ApiError('server_error', '/v1/narration ended without an event');
      return lastEvent.data;
    },
  };
}
