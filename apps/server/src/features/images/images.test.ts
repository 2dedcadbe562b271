import { MAX_IMAGE_PROMPT_LENGTH } from '@companion/contracts/images';
import sharp from 'sharp';
import { afterAll, beforeAll, beforeEach, describe, expect, it, vi } from 'vitest';
import { readEvents } from '../../../dev/harness/http-client';
import { respondWithCompletion } from '../../../dev/harness/mock-chat-completion';
import {
  respondWithJson,
  startMockModelServer,
  type MockModelServer,
} from '../../../dev/harness/mock-model-server';
import { startTestServer, type TestServer } from '../../../test/test-server';
import { createOpenAiImageModel } from '../../models/image-model';

const REVIEW_PATH = '/chat/completions';
const GENERATION_PATH = '/images/generations';
const review = { verdict: 'allowed', colors: ['green', 'gold'], pattern: 'zellige mosaic' };
const request = { prompt: 'Ottoman tiles', style: 'geometric' };
const png = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'teal' } })
  .png()
  .toBuffer();

let modelServer: MockModelServer;
let server: TestServer;

beforeAll(async () => {
  modelServer = await startMockModelServer();
  server = await startTestServer({ environment: modelServer.getEnvironment('CHAT', 'IMAGE') });
});
afterAll(() => Promise.all([server.close(), modelServer.close()]));

beforeEach(() => {
  modelServer.requests.length = 0;
  modelServer.handle(REVIEW_PATH, respondWithCompletion(review));
  modelServer.handle(
    GENERATION_PATH,
    respondWithJson({ data: [{ b64_json: png.toString('base64') }] }),
  );
});

async function requestImage(overrides: object = {}) {
  const events = await readEvents(await server.post('/v1/images', { ...request, ...overrides }));
  return events.at(-1);
}

function findGenerationRequest() {
  return modelServer.requests.find(({ path }) => path === GENERATION_PATH);
}

describe('POST /v1/images', () => {
  it('returns a 1024-pixel square JPEG', async () => {
    const { imageBase64 } = (await requestImage())?.data as { imageBase64: string };

    const metadata = await sharp(Buffer.from(imageBase64, 'base64')).metadata();
    expect(metadata).toMatchObject({ format: 'jpeg', width: 1024, height: 1024 });
  });

  it('sends the prompt as a quoted subject and forbids lettering', async () => {
    await requestImage({ prompt: 'Blue "Iznik"\ntiles' });

    expect(findGenerationRequest()?.body.prompt).toContain(
      '"Blue \\"Iznik\\"\\ntiles".\nInclude no text',
    );
  });

  it('gives a calligraphy background only the palette and pattern of the prompt', async () => {
    await requestImage({ prompt: 'A green racing car', style: 'calligraphy' });

    const modelPrompt = findGenerationRequest()?.body.prompt;
    expect(modelPrompt).toContain('abstract Islamic ornament of zellige mosaic in green, gold');
    expect(modelPrompt).not.toContain('racing');
  });

  it('refuses by the rules without calling a model', async () => {
    const event = await requestImage({ prompt: 'Le prophète dans le désert' });

    expect(event).toEqual({ event: 'refusal', data: { reason: 'sacred_figure' } });
    expect(modelServer.requests).toEqual([]);
  });

  it('refuses by the review without generating', async () => {
    modelServer.handle(REVIEW_PATH, respondWithCompletion({ ...review, verdict: 'people' }));

    const event = await requestImage({ prompt: 'A potter at his wheel' });

    expect(event).toEqual({ event: 'refusal', data: { reason: 'people' } });
    expect(findGenerationRequest()).toBeUndefined();
  });

  it('generates nothing when the review is malformed', async () => {
    modelServer.handle(REVIEW_PATH, respondWithCompletion({ ...review, pattern: 'a racing car' }));

    const event = await requestImage();

    expect(event).toMatchObject({ event: 'error', data: { code: 'model_error' } });
    expect(findGenerationRequest()).toBeUndefined();
  });

  it.each(['moderation_blocked', 'content_policy_violation'])(
    'turns %s into a refusal',
    async (code) => {
      modelServer.handle(GENERATION_PATH, respondWithJson({ error: { code } }, 400));

      expect(await requestImage()).toEqual({ event: 'refusal', data: { reason: 'inappropriate' } });
    },
  );

  it.each([
    ['status 500', respondWithJson({ error: {} }, 500)],
    ['a URL instead of data', respondWithJson({ data: [{ url: '/image.png' }] })],
    ['bytes that are no image', respondWithJson({ data: [{ b64_json: 'AAAA' }] })],
  ])('reports %s as model_error', async (_response, handler) => {
    modelServer.handle(GENERATION_PATH, handler);

    expect(await requestImage()).toMatchObject({ event: 'error', data: { code: 'model_error' } });
  });

  it('aborts the generation when the client disconnects', async () => {
    modelServer.handle(GENERATION_PATH, () => undefined);
    const abortController = new AbortController();
    await server.post('/v1/images', request, { signal: abortController.signal });
    const generationRequest = await vi.waitUntil(findGenerationRequest, { timeout: 20_000 });

    abortController.abort();

    expect(await generationRequest.wasAborted).toBe(true);
  });

  it.each([
    ['a blank prompt', { prompt: '  ' }],
    ['an oversized prompt', { prompt: 'a'.repeat(MAX_IMAGE_PROMPT_LENGTH + 1) }],
    ['an unknown style', { style: 'portrait' }],
  ])('answers %s with 400', async (_defect, overrides) => {
    expect((await server.post('/v1/images', { ...request, ...overrides })).status).toBe(400);
  });
});

describe('createOpenAiImageModel', () => {
  it.each([
    ['gpt-image-1', undefined],
    ['stable-diffusion', 'b64_json'],
  ])('calls %s with response_format %s', async (name, expectedFormat) => {
    const model = createOpenAiImageModel({ ...modelServer.config, name });

    await model.generateImage('A star', new AbortController().signal);

    expect(findGenerationRequest()?.body.response_format).toBe(expectedFormat);
  });
});

it('passes on a model’s own refusal verbatim', async () => {
  const text = 'I can’t help with that request.';
  modelServer.handle(REVIEW_PATH, respondWithCompletion(text, { isRefusal: true }));

  const events = await readEvents(await server.post('/v1/images', request));

  expect(events).toEqual([{ event: 'refusal', data: { reason: 'inappropriate', text } }]);
});

it('generates a calligraphy background without a review when the prompt is empty', async () => {
  await requestImage({ style: 'calligraphy', prompt: '' });

  expect(modelServer.requests.map(({ path }) => path)).toEqual([GENERATION_PATH]);
});
