import type { VisionEvent } from '@companion/contracts/vision';
import type { ApiClient } from './http/api-client';
import { createVisionService } from './vision-service';

const INPUT = { photo: { base64: 'AAAA', width: 1, height: 1 }, language: 'so' } as const;

function createService(lastEvent: VisionEvent | undefined) {
  const requestEvents = jest.fn().mockResolvedValue(lastEvent);
  return { requestEvents, service: createVisionService({ requestEvents } as unknown as ApiClient) };
}

it.each([
  ['translateText', 'translate'],
  ['readIngredients', 'ingredients'],
  ['describePhoto', 'describe'],
] as const)('sends %s as the %s task', async (method, task) => {
  const { service, requestEvents } = createService({ event: 'no_legible_text', data: {} });

  await service[method](INPUT);

  expect(requestEvents.mock.lastCall[0]).toEqual({
    path: '/v1/vision',
    body: { task, language: 'so', imageBase64: 'AAAA' },
  });
});

it.each<[VisionEvent, object]>([
  [
    { event: 'describe', data: { photoContext: 'A page' } },
    { status: 'read', result: { photoContext: 'A page' } },
  ],
  [
    { event: 'refusal', data: { text: 'No.' } },
    { status: 'refused', text: 'No.' },
  ],
  [{ event: 'no_legible_text', data: {} }, { status: 'no_legible_text' }],
])('converts the event %j to its outcome', async (event, expectedOutcome) => {
  expect(await createService(event).service.describePhoto(INPUT)).toEqual(expectedOutcome);
});

it('rejects when the stream ends without an event', async () => {
  await expect(createService(undefined).service.translateText(INPUT)).rejects.toMatchObject({
    code: 'server_error',
  });
});
