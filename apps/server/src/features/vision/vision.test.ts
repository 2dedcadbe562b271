import { MAX_PHOTO_CONTEXT_LENGTH } from '@companion/contracts/chat';
import { INSTALL_ID_HEADER } from '@companion/contracts/transport';
import { MAX_IMAGE_BYTE_COUNT, MAX_IMAGE_PIXEL_COUNT } from '@companion/contracts/vision';
import { getSampleLabel, getSampleText } from '@companion/sample-photos/sample-content';
import { getSamplePhoto } from '@companion/sample-photos/sample-photos';
import sharp from 'sharp';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { createVerification } from '../../../dev/fakes/chat-model';
import { readEvents } from '../../../dev/harness/http-client';
import { respondWithCompletion } from '../../../dev/harness/mock-chat-completion';
import {
  respondWithJson,
  startMockModelServer,
  type MockHandler,
} from '../../../dev/harness/mock-model-server';
import { startTestServer } from '../../../test/test-server';

const JPEG = Buffer.from(getSamplePhoto('verse').base64, 'base64');
const EMPTY_DESCRIPTION = { description: '', transcription: '', englishTranslation: '' };

/** Rejects every claim about the Prophet. */
const verification = {
  generateJson: async ({ input }) =>
    createVerification(input, ({ text }) => text.includes('Prophet')),
};

const modelServer = await startMockModelServer();
const server = await startTestServer({
  environment: { ...modelServer.getEnvironment('VISION'), VISION_INSTALL_LIMIT: '1' },
  models: { verification },
});

beforeEach(() => {
  modelServer.requests.length = 0;
});
afterAll(() => Promise.all([server.close(), modelServer.close()]));

function createImage(width: number, height: number) {
  return sharp({ create: { width, height, channels: 3, background: 'white' } });
}

function respondWithResult(result: unknown) {
  return respondWithCompletion({ refusal: null, result }, { chunkLength: 4096 });
}

function postImage(image: Buffer, task = 'translate', headers = {}) {
  return server.post(
    '/v1/vision',
    { task, language: 'so', imageBase64: image.toString('base64') },
    { headers },
  );
}

async function runTask(task: string, handler: MockHandler, image: Buffer = JPEG) {
  modelServer.handle('/chat/completions', handler);
  const [event] = await readEvents(await postImage(image, task));
  return event;
}

function readForwardedMetadata() {
  const [, base64 = ''] =
    /image\/jpeg;base64,([^"]+)/.exec(String(modelServer.requests[0]?.rawBody)) ?? [];
  return sharp(Buffer.from(base64, 'base64')).metadata();
}

describe('image validation', () => {
  it.each([
    ['a text file', Buffer.from('not an image')],
    ['an SVG', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
    ['a JPEG without its header', JPEG.subarray(0, 20)],
    ['a truncated JPEG', JPEG.subarray(0, JPEG.length / 2)],
  ])('returns 400 for %s before any model call', async (_, file) => {
    const response = await postImage(file);

    expect(response.status).toBe(400);
    expect(await response.json()).toMatchObject({ code: 'invalid_image' });
    expect(modelServer.requests).toEqual([]);
  });

  it.each([
    [MAX_IMAGE_BYTE_COUNT, () => Promise.resolve(Buffer.concat([JPEG], MAX_IMAGE_BYTE_COUNT + 1))],
    [MAX_IMAGE_PIXEL_COUNT, () => createImage(4097, 4096).png().toBuffer()],
  ])('returns 413 and names the limit of %i before any model call', async (limit, createFile) => {
    const response = await postImage(await createFile());

    expect(response.status).toBe(413);
    expect(await response.text()).toContain(`<= ${limit}`);
    expect(modelServer.requests).toEqual([]);
  });

  it.each(['jpeg', 'png', 'webp'] as const)('forwards a large %s at 2048 px', async (format) => {
    const image = await createImage(3000, 1500).toFormat(format).toBuffer();

    await runTask('translate', respondWithResult([]), image);

    expect(await readForwardedMetadata()).toMatchObject({ width: 2048, height: 1024 });
  });

  it('forwards no EXIF data', async () => {
    const image = await sharp(JPEG)
      .withExif({ IFD0: { Artist: 'Owner' } })
      .toBuffer();

    await runTask('translate', respondWithResult([]), image);

    expect((await readForwardedMetadata()).exif).toBeUndefined();
  });
});

describe('outcomes', () => {
  it('returns the reading of a label', async () => {
    const label = getSampleLabel('pork-gelatin-label');

    expect(await runTask('ingredients', respondWithResult(label))).toEqual({
      event: 'ingredients',
      data: label,
    });
  });

  it('removes an invented quotation from the reason for an ingredient', async () => {
    const label = getSampleLabel('pork-gelatin-label');
    const ingredients = [
      { ...label.ingredients[0], reason: 'The Prophet said "Avoid all sweets".' },
    ];

    const event = await runTask('ingredients', respondWithResult({ ...label, ingredients }));

    expect(event).toHaveProperty(
      'data.ingredients.0.reason',
      expect.not.stringContaining('sweets'),
    );
  });

  it('names the target language to the model', async () => {
    await runTask('translate', respondWithResult([]));

    expect(String(modelServer.requests[0]?.rawBody)).toContain('Somali');
  });

  it('starts a description with the verses that the photo holds', async () => {
    const draft = { ...EMPTY_DESCRIPTION, transcription: getSampleText('verse') };

    const event = await runTask('describe', respondWithResult(draft));

    expect(event).toHaveProperty('data.photoContext', expect.stringMatching(/^.*Quran 2:153\n/));
  });

  it('shortens a description to the length that chat accepts', async () => {
    const draft = { ...EMPTY_DESCRIPTION, transcription: 'word '.repeat(2000) };

    const event = await runTask('describe', respondWithResult(draft));

    expect(event).toHaveProperty('data.photoContext.length', MAX_PHOTO_CONTEXT_LENGTH);
  });

  it.each([
    ['translate', [{ text: ' … ', isHadith: false, translation: '' }]],
    ['ingredients', { ...getSampleLabel('plain-label'), transcription: '', ingredients: [] }],
    ['describe', EMPTY_DESCRIPTION],
  ])('reports a photo without legible text for the %s task', async (task, result) => {
    expect(await runTask(task, respondWithResult(result))).toEqual({
      event: 'no_legible_text',
      data: {},
    });
  });

  it.each([
    ['provider', respondWithCompletion('Sawirkan maya.', { isRefusal: true })],
    ['output schema', respondWithCompletion({ refusal: 'Sawirkan maya.', result: [] })],
  ])('relays a refusal from the %s verbatim', async (_, handler) => {
    expect(await runTask('translate', handler)).toEqual({
      event: 'refusal',
      data: { text: 'Sawirkan maya.' },
    });
  });

  it('withholds a refusal from the output schema that fails verification', async () => {
    const handler = respondWithCompletion({ refusal: 'Prophet: sawirro maya.', result: [] });

    expect(await runTask('translate', handler)).toEqual({ event: 'refusal', data: { text: '' } });
  });

  it.each([
    ['a server error', respondWithJson({ error: {} }, 500)],
    ['output of the wrong shape', respondWithResult('text')],
    ['truncated output', respondWithCompletion('{"refusal":null,', { finishReason: 'length' })],
  ])('reports %s as model_error', async (_, handler) => {
    expect(await runTask('translate', handler)).toMatchObject({
      event: 'error',
      data: { code: 'model_error' },
    });
  });

  it('returns 429 when the install exceeds the vision rate limit', async () => {
    const headers = { [INSTALL_ID_HEADER]: crypto.randomUUID() };
    modelServer.handle('/chat/completions', respondWithResult([]));
    await readEvents(await postImage(JPEG, 'translate', headers));

    const response = await postImage(JPEG, 'translate', headers);

    expect(response.status).toBe(429);
  });
});
