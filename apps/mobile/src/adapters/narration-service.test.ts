import { createApiClient } from './http/api-client';
import { createNarrationService } from './narration-service';

const REQUEST = { storyId: 'nuh', pageIndex: 2, language: 'fr' } as const;
const NARRATION = { text: 'Texte', voiceName: 'onyx', wavBase64: 'UklGRgAAAABXQVZF' };
const EVENT_TEXT = `event: narration\ndata: ${JSON.stringify(NARRATION)}\n\n`;

/** The response delivers `bodyText`, and then ends or fails with `streamError`. */
function requestNarration(bodyText: string, streamError?: Error) {
  const read = jest
    .fn(() => (streamError ? Promise.reject(streamError) : Promise.resolve<object>({ done: true })))
    .mockResolvedValueOnce({ done: false, value: new TextEncoder().encode(bodyText) });
  global.fetch = jest.fn().mockResolvedValue({ ok: true, body: { getReader: () => ({ read }) } });
  const apiClient = createApiClient('https://api.example', { getInstallId: () => 'install-id' });
  return createNarrationService(apiClient).narrate(REQUEST, new AbortController().signal);
}

it('posts only the story, page and language', async () => {
  await requestNarration(EVENT_TEXT);

  expect(fetch).toHaveBeenCalledWith(
    'https://api.example/v1/narration',
    expect.objectContaining({ body: JSON.stringify(REQUEST) }),
  );
});

it('returns the narration that follows a heartbeat', async () => {
  expect(await requestNarration(`: heartbeat\n\n${EVENT_TEXT}`)).toEqual(NARRATION);
});

it('rejects a response that ends within the audio', async () => {
  await expect(requestNarration(EVENT_TEXT.slice(0, -8))).rejects.toMatchObject({
    code: 'server_error',
  });
});

it('rejects when the connection fails within the audio', async () => {
  await expect(
    requestNarration(EVENT_TEXT.slice(0, -8), new Error('connection reset')),
  ).rejects.toMatchObject({ code: 'unreachable' });
});
