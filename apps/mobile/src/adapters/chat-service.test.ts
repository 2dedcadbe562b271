import { createFakeAnswer } from '../../dev/fakes/chat-service';
import { createChatService } from './chat-service';
import { createApiClient } from './http/api-client';

const INSTALL_ID = '7b1f6c1e-0000-4000-8000-000000000001';
const answer = createFakeAnswer('en');

function formatEvent(event, data) {
  return `event: ${event}\ndata: ${JSON.stringify(data)}\n\n`;
}

/** Answers with a body that delivers each chunk after `intervalMs`, and fails once aborted. */
function mockStream(chunks, intervalMs = 0) {
  global.fetch = jest.fn(async (_url, { signal }) => {
    const pendingChunks = chunks.map((chunk) => new Uint8Array(Buffer.from(chunk)));
    const read = () =>
      new Promise((resolve, reject) => {
        signal.onabort = () => reject(new Error('aborted'));
        const value = pendingChunks.shift();
        setTimeout(() => resolve({ done: !value, value }), intervalMs);
      });
    return { ok: true, status: 200, body: { getReader: () => ({ read }) } };
  });
}

/** Resolves to the reply or to the error. */
async function sendQuestion(options = {}) {
  const apiClient = createApiClient('https://api.example/', { getInstallId: () => INSTALL_ID });
  const outcome = createChatService(apiClient)
    .chat(
      { question: 'Question', history: [], language: 'en', school: 'all' },
      {
        signal: new AbortController().signal,
        onSources: jest.fn(),
        onSummaryDelta: jest.fn(),
        ...options,
      },
    )
    .catch((error) => error);
  await jest.runAllTimersAsync();
  return outcome;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('posts to /v1/chat with the install ID', async () => {
  mockStream([formatEvent('answer', answer)]);

  await sendQuestion();

  expect(fetch.mock.calls[0]).toMatchObject([
    'https://api.example/v1/chat',
    { method: 'POST', headers: { 'x-install-id': INSTALL_ID } },
  ]);
});

it('decodes characters whose bytes are split across chunks', async () => {
  const onSummaryDelta = jest.fn();
  const bytes = Buffer.from(formatEvent('summary_delta', { text: 'وضو' }));
  mockStream([...Array.from(bytes, (byte) => [byte]), formatEvent('answer', answer)]);

  await sendQuestion({ onSummaryDelta });

  expect(onSummaryDelta.mock.calls).toEqual([['وضو']]);
});

it('ignores unknown events before and after the answer', async () => {
  mockStream([
    'event: added_later\ndata: not JSON\n\n',
    formatEvent('answer', answer),
    formatEvent('usage', {}),
  ]);

  expect(await sendQuestion()).toEqual({ kind: 'answer', answer });
});

it('times out after 30 s of silence', async () => {
  mockStream([formatEvent('answer', answer)], 30_001);

  expect(await sendQuestion()).toMatchObject({ code: 'timeout' });
});

it('times out when the response body ignores the abort signal', async () => {
  const read = () => new Promise(() => undefined);
  global.fetch = async () => ({ ok: true, status: 200, body: { getReader: () => ({ read }) } });

  expect(await sendQuestion()).toMatchObject({ code: 'timeout' });
});

it('waits longer than 30 s while heartbeats arrive', async () => {
  mockStream([': heartbeat\n\n', ': heartbeat\n\n', formatEvent('answer', answer)], 20_000);

  expect(await sendQuestion()).toEqual({ kind: 'answer', answer });
});

it.each([
  [
    'an error event',
    formatEvent('error', { code: 'model_error', message: 'failed' }),
    'model_error',
  ],
  ['no final event', formatEvent('summary_delta', { text: 'Partial' }), 'server_error'],
  ['an answer that violates the contract', formatEvent('answer', { summary: 1 }), 'server_error'],
])('rejects a stream with %s', async (_case, body, expectedCode) => {
  mockStream([body]);

  expect(await sendQuestion()).toMatchObject({ code: expectedCode });
});

it.each([
  [429, 'rate_limited'],
  [502, 'server_error'],
])('maps status %i from a proxy to %s', async (status, expectedCode) => {
  global.fetch = async () => ({
    ok: false,
    headers: new Headers(),
    status,
    json: async () => JSON.parse('<html>'),
  });

  expect(await sendQuestion()).toMatchObject({ code: expectedCode });
});

it('reports a network failure as unreachable', async () => {
  global.fetch = () => Promise.reject(new TypeError('fetch failed'));

  expect(await sendQuestion()).toMatchObject({ code: 'unreachable' });
});
