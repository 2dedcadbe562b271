import { afterAll, expect, it, vi } from 'vitest';
import { z } from 'zod';
import { createFakeChatModel } from '../dev/fakes/chat-model';
import { CHAT_REQUEST } from '../dev/harness/chat-fixtures';
import { createOpenAiChatModel, type ChatModel, type JsonRequest } from '../src/models/chat-model';
import { createOpenAiVisionModel } from '../src/models/vision-model';
import { CONTEXT_TOKEN_COUNT, startLlamaServer } from './llama-server';
import { startTestServer } from './test-server';

const SMALL_REQUEST = {
  name: 'test',
  instructions: 'Answer in JSON.',
  input: {},
  schema: z.object({ text: z.string() }),
};
const { signal } = new AbortController();

/** The requests that the server sends its chat model for a question and for an image. */
async function recordProductRequests(): Promise<JsonRequest<unknown>[]> {
  const requestsByName = new Map<string, JsonRequest<unknown>>();
  const fakeModel = createFakeChatModel();
  const chat: ChatModel = {
    generateJson(request) {
      requestsByName.set(request.name, request);
      return fakeModel.generateJson(request, signal);
    },
    streamJson(request) {
      requestsByName.set(request.name, request);
      return fakeModel.streamJson(request, signal);
    },
  };
  const { post, close } = await startTestServer({ models: { chat, verification: chat } });
  await (await post('/v1/chat', { ...CHAT_REQUEST, photoContext: 'A bed' })).text();
  await (await post('/v1/images', { prompt: 'Ottoman tiles', style: 'geometric' })).text();
  await close();
  return [...requestsByName.values()];
}

const productRequests = await recordProductRequests();
const { config, close } = await startLlamaServer();
afterAll(close);

it('covers every kind of request to the chat model', () => {
  expect(productRequests.map(({ name }) => name)).toEqual([
    'search_plan',
    'answer',
    'verification',
    'image_prompt_review',
  ]);
});

it.each(productRequests)('returns output that satisfies the schema of $name', async (request) => {
  const output = await createOpenAiChatModel(config).generateJson(request, signal);

  expect(request.schema.safeParse(output).success).toBe(true);
});

it('accepts the vision model’s text request', async () => {
  const translations = createOpenAiVisionModel(config).translateTexts(['Exit'], 'fr', signal);

  expect(await translations).toBeInstanceOf(Array);
});

it('reports token usage', async () => {
  const onUsage = vi.fn();

  await createOpenAiChatModel(config, onUsage).generateJson(SMALL_REQUEST, signal);

  expect(onUsage.mock.calls).toMatchObject([
    [{ prompt_tokens: expect.any(Number), completion_tokens: expect.any(Number) }],
  ]);
});

it('stops at max_completion_tokens', async () => {
  const model = createOpenAiChatModel({ ...config, extraBody: { max_completion_tokens: 3 } });

  await expect(model.generateJson(SMALL_REQUEST, signal)).rejects.toThrow('output is incomplete');
});

it('rejects a wrong API key with a code that the log keeps', async () => {
  const model = createOpenAiChatModel({ ...config, apiKey: 'wrong' });

  await expect(model.generateJson(SMALL_REQUEST, signal)).rejects.toMatchObject({
    code: 'model_error',
    cause: { type: 'authentication_error' },
  });
});

it('rejects a prompt beyond its context with a code that the log keeps', async () => {
  const request = { ...SMALL_REQUEST, instructions: 'a'.repeat(CONTEXT_TOKEN_COUNT) };

  await expect(createOpenAiChatModel(config).generateJson(request, signal)).rejects.toMatchObject({
    code: 'model_error',
    cause: { type: 'exceed_context_size_error' },
  });
});
