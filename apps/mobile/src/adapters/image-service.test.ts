import type { ImageEvent } from '@companion/contracts/images';
import type { ApiClient } from './http/api-client';
import { createImageService } from './image-service';

function generateImage(lastEvent: ImageEvent | undefined) {
  const apiClient = { requestEvents: async () => lastEvent } as unknown as ApiClient;
  const request = { prompt: 'Ottoman tiles', style: 'geometric' } as const;
  return createImageService(apiClient).generateImage(request, new AbortController().signal);
}

it.each<[ImageEvent, object]>([
  [
    { event: 'image', data: { imageBase64: 'AAAA' } },
    { status: 'generated', imageBase64: 'AAAA' },
  ],
  [
    { event: 'refusal', data: { reason: 'people' } },
    { status: 'refused', reason: 'people' },
  ],
])('converts the event %j to its outcome', async (event, expectedOutcome) => {
  expect(await generateImage(event)).toEqual(expectedOutcome);
});

it('rejects a stream that ends without an event', async () => {
  await expect(generateImage(undefined)).rejects.toMatchObject({ code: 'server_error' });
});
