import { afterAll, expect, it } from 'vitest';
import {
  respondWithJson,
  startMockModelServer,
  type MockHandler,
} from '../../dev/harness/mock-model-server';
import { createOpenAiTranscriptionModel } from './transcription-model';
import { encodeWav } from './wav';

const WAV = encodeWav(Int16Array.of(1, -2, 3, -4), 16_000);

const modelServer = await startMockModelServer();
afterAll(() => modelServer.close());

function transcribeSpeech(handler: MockHandler) {
  modelServer.handle('/audio/transcriptions', handler);
  const model = createOpenAiTranscriptionModel(modelServer.config);
  return model.transcribeSpeech({ wav: WAV, language: 'ur' }, new AbortController().signal);
}

it('uploads the WAV file with the language', async () => {
  await transcribeSpeech(respondWithJson({ text: 'Hello' }));

  const rawBody = modelServer.requests.at(-1)?.rawBody;
  expect(rawBody?.includes(WAV)).toBe(true);
  expect(rawBody?.toString()).toContain('name="language"\r\n\r\nur\r\n');
});

it('trims the transcript', async () => {
  expect(await transcribeSpeech(respondWithJson({ text: ' Hello\n' }))).toBe('Hello');
});

it('rejects a response without text', async () => {
  await expect(transcribeSpeech(respondWithJson({}))).rejects.toMatchObject({
    code: 'model_error',
  });
});
