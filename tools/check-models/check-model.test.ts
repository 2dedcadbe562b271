import { afterAll, expect, it } from 'vitest';
import {
  COMPLETION_PATH,
  respondWithSpeech,
  SPEECH_PATH,
  TRANSCRIPTION_PATH,
} from '../../apps/server/dev/harness/call-models';
import { respondWithCompletion } from '../../apps/server/dev/harness/mock-chat-completion';
import {
  respondWithJson,
  startMockModelServer,
} from '../../apps/server/dev/harness/mock-model-server';
import { checkModel } from './check-model';

const GENERATION_PATH = '/images/generations';
const IMAGE_BASE64 = btoa('<svg xmlns="http://www.w3.org/2000/svg" width="1" height="1"/>');

const modelServer = await startMockModelServer();
afterAll(modelServer.close);

function respondWithError(statusCode, message) {
  return respondWithJson({ error: { message } }, statusCode);
}

it.each([
  ['CHAT', COMPLETION_PATH, respondWithCompletion({ sum: 5 })],
  ['VISION', COMPLETION_PATH, respondWithCompletion({ color: 'green' })],
  ['IMAGE', GENERATION_PATH, respondWithJson({ data: [{ b64_json: IMAGE_BASE64 }] })],
  ['TRANSCRIPTION', TRANSCRIPTION_PATH, respondWithJson({ text: 'A question' })],
  ['SPEECH', SPEECH_PATH, respondWithSpeech()],
])('passes a working %s model', async (prefix, path, handler) => {
  modelServer.handle(path, handler);

  expect(await checkModel(prefix, modelServer.getEnvironment(prefix))).toContain(
    `${prefix} (mock-model): ok`,
  );
});

it.each([
  [
    'rejects a field',
    respondWithError(400, 'Unknown name "store"'),
    '"store":null to CHAT_MODEL_EXTRA_BODY',
  ],
  ['rejects the key', respondWithError(401, 'Incorrect key'), 'Check CHAT_MODEL_API_KEY'],
  ['is unknown', respondWithError(404, 'No such model'), 'Check CHAT_MODEL_NAME'],
  ['answers in prose', respondWithCompletion('The sum is 5.'), 'json_schema'],
  ['ignores the schema', respondWithCompletion({ total: 5 }), 'json_schema'],
])('names the fix when the chat model %s', async (_title, handler, expectedText) => {
  modelServer.handle(COMPLETION_PATH, handler);

  await expect(checkModel('CHAT', modelServer.getEnvironment('CHAT'))).rejects.toThrow(
    expectedText,
  );
});

it('names the timeout variable when the chat model is silent', async () => {
  modelServer.handle(COMPLETION_PATH, () => undefined);
  const environment = { ...modelServer.getEnvironment('CHAT'), CHAT_MODEL_TIMEOUT_SECONDS: '0.05' };

  await expect(checkModel('CHAT', environment)).rejects.toThrow('Raise CHAT_MODEL_TIMEOUT_SECONDS');
});

it('reports an image model that returns a URL', async () => {
  modelServer.handle(GENERATION_PATH, respondWithJson({ data: [{ url: 'https://a.example' }] }));

  await expect(checkModel('IMAGE', modelServer.getEnvironment('IMAGE'))).rejects.toThrow(
    'b64_json',
  );
});
