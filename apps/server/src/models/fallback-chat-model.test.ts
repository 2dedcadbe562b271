import { afterAll, afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { z } from 'zod';
import { respondWithCompletion } from '../../dev/harness/mock-chat-completion';
import { respondWithJson, startMockModelServer } from '../../dev/harness/mock-model-server';
import { createMetrics } from '../metrics/metrics';
import { createModelFactories } from './model-factories';
import { ModelRefusalError } from './model-refusal-error';

const PATH = '/chat/completions';
const REQUEST = {
  name: 'test',
  instructions: '',
  input: {},
  schema: z.object({ model: z.string() }),
};

const primary = await startMockModelServer();
const fallback = await startMockModelServer();
const environment = {
  ...primary.getEnvironment('CHAT'),
  ...fallback.getEnvironment('CHAT_FALLBACK'),
};
fallback.handle(PATH, respondWithCompletion({ model: 'fallback' }));
let chatModel;
let signal;

beforeEach(() => {
  signal = new AbortController().signal;
  chatModel = createModelFactories(environment, createMetrics()).chat();
});
afterEach(() => vi.useRealTimers());
afterAll(() => Promise.all([primary.close(), fallback.close()]));

async function readLastSnapshot() {
  let lastOutput;
  for await (const { output } of chatModel.streamJson(REQUEST, signal)) lastOutput = output;
  return lastOutput;
}

describe.each([
  ['generateJson', () => chatModel.generateJson(REQUEST, signal)],
  ['streamJson', readLastSnapshot],
])('%s', (_method, requestOutput) => {
  it.each([
    ['answers', respondWithCompletion({ model: 'primary' }), 'primary'],
    ['fails', respondWithJson({}, 500), 'fallback'],
    ['is rate limited', respondWithJson({}, 429), 'fallback'],
    ['ignores the schema', respondWithCompletion('Sure!'), 'fallback'],
  ])('selects the model when the primary %s', async (_title, handler, expectedModel) => {
    primary.handle(PATH, handler);

    expect(await requestOutput()).toEqual({ model: expectedModel });
  });

  it('does not repeat a refused request', async () => {
    primary.handle(PATH, respondWithCompletion('No.', { isRefusal: true }));

    await expect(requestOutput()).rejects.toBeInstanceOf(ModelRefusalError);
  });

  it.each([
    [59, 'fallback'],
    [60, 'primary'],
  ])('%i seconds after a failure uses the %s', async (seconds, expectedModel) => {
    vi.useFakeTimers({ toFake: ['Date'] });
    primary.handle(PATH, respondWithJson({}, 500));
    await requestOutput();
    primary.handle(PATH, respondWithCompletion({ model: 'primary' }));

    vi.advanceTimersByTime(seconds * 1000);

    expect(await requestOutput()).toEqual({ model: expectedModel });
  });
});

it('does not continue a partly delivered stream with the fallback', async () => {
  primary.handle(PATH, respondWithCompletion('{"items":[{}', { ending: 'disconnect' }));

  await expect(readLastSnapshot()).rejects.toMatchObject({ code: 'model_error' });
});
