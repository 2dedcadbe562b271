import { imageEventSchema } from '@companion/contracts/images';
import { ApiError } from '../ports/api-error';
import type { ImageService } from '../ports/image-service';
import type { ApiClient } from './http/api-client';

export function createImageService(apiClient: ApiClient): ImageService {
  return {
    async generateImage(body, signal) {
      const lastEvent = await apiClient.requestEvents(
        { path: '/v1/images', body, signal },
        imageEventSchema,
      );
      if (lastEvent?.event === 'image') return { status: 'generated', ...lastEvent.data };
      if (lastEvent?.event === 'refusal') return { status: 'refused', ...lastEvent.data };
      throw new ApiError('server_error', '/v1/images ended without an image or refusal event');
    },
  };
}
