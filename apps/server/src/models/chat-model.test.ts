import { afterAll, describe, expect, it } from 'vitest';
import { z } from 'zod';
import { respondWithCompletion } from '../../dev/harness/mock-chat-completion';
import { startMockModelServer, type MockHandler } from '../../dev/harness/mock-model-server';
import { createOpenAiChatModel } from './chat-model';

const modelServer = await startMockModelServer();
afterAll(() => modelServer.close());

function generateJson(handler: MockHandler, overrides = {}) {
  modelServer.handle('/chat/completions', handler);
  return createOpenAiChatModel({ ...modelServer.config, ...overrides }).generateJson(
    { name: 'test', instructions: 'Count.', input: {}, schema: z.object({ count: z.number() }) },
    new AbortController().signal,
  );
}

describe('createOpenAiChatModel', () => {
  it('returns the parsed output', async () => {
    expect(await generateJson(respondWithCompletion({ count: 3 }))).toEqual({ count: 3 });
  });

  it('caps the output tokens and asks the provider not to store the request', async () => {
    await generateJson(respondWithCompletion({ count: 3 }));

    expect(modelServer.requests.at(-1)?.body).toMatchObject({
      max_completion_tokens: 8192,
      store: false,
    });
  });

  it('adds the fields of extraBody', async () => {
    await generateJson(respondWithCompletion({ count: 3 }), {
      extraBody: { reasoning_effort: 'low' },
    });

    expect(modelServer.requests.at(-1)?.body).toMatchObject({ reasoning_effort: 'low' });
  });

  it('removes a field whose value in extraBody is null', async () => {
    await generateJson(respondWithCompletion({ count: 3 }), { extraBody: { store: null } });

    expect(modelServer.requests.at(-1)?.body).not.toHaveProperty('store');
  });

  it('closes the connection when the output is not JSON', async () => {
    const output = generateJson(respondWithCompletion('Sure!', { ending: 'stall' }));

    await expect(output).rejects.toMatchObject({ code: 'model_error' });
    expect(await modelServer.requests.at(-1)?.wasAborted).toBe(true);
  });

  it('does not wait for the provider’s Retry-After', async () => {
    const output = generateJson((_request, response) =>
      response.writeHead(429, { 'retry-after': 3600 }).end(),
    );

    await expect(output).rejects.toMatchObject({ code: 'rate_limited' });
  });

  it.each<[string, MockHandler]>([
    ['never responds', () => undefined],
    ['stalls mid-stream', respondWithCompletion('{"count"', { ending: 'stall' })],
  ])('times out when the server %s', async (_title, handler) => {
    await expect(generateJson(handler, { timeoutMs: 100 })).rejects.toMatchObject({
      code: 'timeout',
    });
  });
});
