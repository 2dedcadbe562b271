import { afterAll, expect, it } from 'vitest';
import {
  respondWithJson,
  startMockModelServer,
  type MockHandler,
} from '../../dev/harness/mock-model-server';
import { createOpenAiSpeechModel } from './speech-model';
import { encodeWav } from './wav';

const WAV = encodeWav(Int16Array.of(1, -2, 3, -4), 24_000);
const RIFF_LENGTH_OFFSET = 4;
const DATA_LENGTH_OFFSET = 40;

const modelServer = await startMockModelServer();
afterAll(() => modelServer.close());

function synthesizeSpeech(handler: MockHandler) {
  modelServer.handle('/audio/speech', handler);
  const model = createOpenAiSpeechModel(modelServer.config);
  return model.synthesizeSpeech(
    { text: 'Hello.', voiceName: 'onyx' },
    new AbortController().signal,
  );
}

it('requests a WAV file in the given voice', async () => {
  await synthesizeSpeech((_request, response) => response.end(WAV));

  expect(modelServer.requests.at(-1)?.body).toEqual({
    model: 'mock-model',
    input: 'Hello.',
    voice: 'onyx',
    response_format: 'wav',
  });
});

it('replaces the placeholder lengths of a streamed WAV file', async () => {
  const streamedWav = Buffer.from(WAV);
  streamedWav.writeUInt32LE(0xffffffff, RIFF_LENGTH_OFFSET);
  streamedWav.writeUInt32LE(0xffffffff, DATA_LENGTH_OFFSET);

  const wav = await synthesizeSpeech((_request, response) => response.end(streamedWav));

  expect(wav).toEqual(WAV);
});

it.each([
  ['a response that is not a WAV file', 200, 'model_error'],
  ['a provider rate limit', 429, 'rate_limited'],
  ['a provider failure', 500, 'model_error'],
])('rejects after %s', async (_description, statusCode, code) => {
  await expect(synthesizeSpeech(respondWithJson({ error: {} }, statusCode))).rejects.toMatchObject({
    code,
  });
});
