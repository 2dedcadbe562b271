import {
  visionEventSchema,
  type VisionEvent,
  type VisionRequest,
} from '@companion/contracts/vision';
import { ApiError } from '../ports/api-error';
import type { VisionInput, VisionOutcome, VisionService } from '../ports/vision-service';
import type { ApiClient } from './http/api-client';

export function createVisionService(apiClient: ApiClient): VisionService {
  function requestTask(
    task: VisionRequest['task'],
    { photo, language, signal }: VisionInput,
  ): Promise<VisionEvent | undefined> {
    const body: VisionRequest = { task, language, imageBase64: photo.base64 };
    return apiClient.requestEvents({ path: '/v1/vision', body, signal }, visionEventSchema);
  }

  return {
    async translateText(input) {
      const event = await requestTask('translate', input);
      return event?.event === 'translate'
        ? { status: 'read', result: event.data }
        : toUnreadOutcome(event);
    },
    async readIngredients(input) {
      const event = await requestTask('ingredients', input);
      return event?.event === 'ingredients'
        ? { status: 'read', result: event.data }
        : toUnreadOutcome(event);
    },
    async describePhoto(input) {
      const event = await requestTask('describe', input);
      return event?.event === 'describe'
        ? { status: 'read', result: event.data }
        : toUnreadOutcome(event);
    },
  };
}

function toUnreadOutcome(event: VisionEvent | undefined): VisionOutcome<never> {
  if (event?.event === 'no_legible_text') return { status: 'no_legible_text' };
  if (event?.event === 'refusal') return { status: 'refused', text: event.data.text };
  throw new ApiError(
    'server_error',
    `/v1/vision ended with unexpected event ${event?.event ?? 'none'}`,
  );
}
