import { randomUUID } from 'node:crypto';
import { INSTALL_ID_HEADER } from '@companion/contracts/transport';
import { loadStoryPages } from '@companion/stories/story-pages';
import { afterAll, beforeAll, beforeEach, describe, expect, it, vi } from 'vitest';
import { readEvents } from '../../../dev/harness/http-client';
import { startTestServer, type TestServer } from '../../../test/test-server';
import { ApiError } from '../../http/api-error';
import { encodeWav } from '../../models/wav';

const REQUEST = { storyId: 'muhammad', pageIndex: 0, language: 'en' };
const WAV = encodeWav(Int16Array.of(1, 2, 3), 24_000);
const synthesizeSpeech = vi.fn();
const speechModel = { cacheKey: '', synthesizeSpeech };

let testServer: TestServer;
beforeAll(async () => {
  testServer = await startTestServer({
    environment: { VOICE_NAME: 'fable', VOICE_LANGUAGES: 'en,ur', NARRATION_INSTALL_LIMIT: '1' },
    models: { speech: speechModel },
  });
});
beforeEach(async () => {
  speechModel.cacheKey = 'first-model';
  await testServer.database.deleteFrom('narration_clips').execute();
  synthesizeSpeech.mockReset().mockResolvedValue(WAV);
});
afterAll(() => testServer.close());

function postNarration(fields = {}, options = {}) {
  return testServer.post('/v1/narration', { ...REQUEST, ...fields }, options);
}

describe('POST /v1/narration', () => {
  it('returns the audio with its text and voice', async () => {
    const events = await readEvents(await postNarration({ pageIndex: 1, language: 'ur' }));

    const text = loadStoryPages('muhammad')[1].text.ur;
    expect(events).toEqual([
      { event: 'narration', data: { text, voiceName: 'fable', wavBase64: WAV.toString('base64') } },
    ]);
  });

  it('does not cache a clip without samples', async () => {
    synthesizeSpeech.mockResolvedValueOnce(encodeWav(new Int16Array(), 24_000));
    await readEvents(await postNarration());

    const [event] = await readEvents(await postNarration());

    expect(event).toMatchObject({ data: { wavBase64: WAV.toString('base64') } });
  });

  it('sends the model the page with its honorifics written out', async () => {
    await readEvents(await postNarration());

    expect(synthesizeSpeech.mock.calls[0][0]).toEqual({
      text: expect.stringContaining('named Muhammad (peace and blessings be upon him).'),
      voiceName: 'fable',
    });
  });

  it('synthesizes a page once for concurrent users', async () => {
    const results = await Promise.all([1, 2, 3].map(async () => readEvents(await postNarration())));

    expect(results).toMatchObject(Array(3).fill([{ data: { wavBase64: WAV.toString('base64') } }]));
    expect(synthesizeSpeech).toHaveBeenCalledOnce();
  });

  it('synthesizes a page again for another model', async () => {
    await readEvents(await postNarration());

    speechModel.cacheKey = 'second-model';
    await readEvents(await postNarration());

    expect(synthesizeSpeech).toHaveBeenCalledTimes(2);
  });

  it.each([
    ['text from the client', { text: 'Say this' }, 400, 'invalid_request'],
    ['a negative pageIndex', { pageIndex: -1 }, 400, 'invalid_request'],
    ['a language without a voice', { language: 'so' }, 400, 'language_unsupported'],
    ['an unknown storyId', { storyId: 'constructor' }, 404, 'not_found'],
    ['a pageIndex beyond the story', { pageIndex: 10 }, 404, 'not_found'],
  ])('rejects %s without calling the model', async (_title, fields, expectedStatus, code) => {
    const response = await postNarration(fields);

    expect(response.status).toBe(expectedStatus);
    expect(await response.json()).toMatchObject({ code });
    expect(synthesizeSpeech).not.toHaveBeenCalled();
  });

  it('returns 429 when the install exceeds the narration rate limit', async () => {
    const options = { headers: { [INSTALL_ID_HEADER]: randomUUID() } };
    await readEvents(await postNarration({}, options));

    const response = await postNarration({}, options);

    expect(response.status).toBe(429);
  });

  it('ends with an error event when the model fails', async () => {
    synthesizeSpeech.mockRejectedValue(new ApiError('model_error', 'model returned 500'));

    const events = await readEvents(await postNarration());

    expect(events).toMatchObject([{ event: 'error', data: { code: 'model_error' } }]);
  });

  it('aborts synthesis when the client disconnects', async () => {
    synthesizeSpeech.mockImplementation(
      (_request, signal) =>
        new Promise((_resolve, reject) => signal.addEventListener('abort', reject)),
    );
    const abortController = new AbortController();
    await postNarration({}, { signal: abortController.signal });
    await vi.waitFor(() => expect(synthesizeSpeech).toHaveBeenCalled());

    abortController.abort();

    await vi.waitFor(() => expect(synthesizeSpeech.mock.calls[0][1].aborted).toBe(true));
  });
});
