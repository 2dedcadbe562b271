import { describe, expect, it } from 'vitest';
import { CHAT_REQUEST, createDraft, respondWithDraft } from '../../../dev/harness/chat-fixtures';
import { setUpChatHarness } from '../../../test/chat-harness';
import { streamEvents, waitForEvent } from '../../../dev/harness/http-client';
import { respondWithJson } from '../../../dev/harness/mock-model-server';
import { getNotice } from './notices';

const { modelServer, testServer, requestEvents } = await setUpChatHarness();

const UNFINISHED_DRAFT = JSON.stringify(createDraft()).replace(/sentence\."}]}],"quranIds.*/, '');
const REFUSAL = 'I can’t invent what the Prophet said.\nPlease ask something else.';

describe('model failures', () => {
  it.each([
    ['malformed JSON', respondWithDraft('Sure! Here it is'), 'model_error'],
    ['JSON of another shape', respondWithDraft('{"summary":"text"}'), 'model_error'],
    ['empty output', respondWithDraft(''), 'model_error'],
    ['an empty summary', respondWithDraft(createDraft({ blocks: [] })), 'model_error'],
    ['truncation', respondWithDraft(UNFINISHED_DRAFT, { finishReason: 'length' }), 'model_error'],
    [
      'endless output',
      respondWithDraft(`{"refusal":"${'a'.repeat(50_000)}`, { chunkLength: 5000, ending: 'stall' }),
      'model_error',
    ],
    [
      'a lost connection',
      respondWithDraft(UNFINISHED_DRAFT, { ending: 'disconnect' }),
      'model_error',
    ],
    ['HTTP 503', respondWithJson({ error: {} }, 503), 'model_error'],
    ['HTTP 429', respondWithJson({ error: {} }, 429), 'rate_limited'],
  ])('ends with an error event after %s', async (_title, handler, code) => {
    const events = await requestEvents(handler);

    expect(events.at(-1)).toMatchObject({ event: 'error', data: { code } });
  });

  it.each([
    ['the provider’s refusal', respondWithDraft(REFUSAL, { isRefusal: true }), REFUSAL],
    ['the refusal in our schema', respondWithDraft(createDraft({ refusal: REFUSAL })), REFUSAL],
    [
      'a content filter',
      respondWithDraft('', { finishReason: 'content_filter' }),
      getNotice('refusal', 'en'),
    ],
    [
      'a filtered prompt',
      respondWithJson({ error: { code: 'content_filter' } }, 400),
      getNotice('refusal', 'en'),
    ],
  ])('sends only a refusal after %s', async (_title, handler, text) => {
    const events = await requestEvents(handler);

    expect(events.slice(1)).toEqual([{ event: 'refusal', data: { text } }]);
  });
});

describe('an unfinished model stream', () => {
  async function waitForFirstSentence(signal: AbortSignal) {
    modelServer.handle(
      '/chat/completions',
      respondWithDraft(UNFINISHED_DRAFT, { ending: 'stall' }),
    );
    const response = await testServer.post('/v1/chat', CHAT_REQUEST, { signal });
    return waitForEvent(streamEvents(response), 'summary_delta');
  }

  it('already delivers its first sentence', async () => {
    const abortController = new AbortController();

    const event = await waitForFirstSentence(abortController.signal);
    abortController.abort();

    expect(event.data).toEqual({ text: 'First sentence.' });
  });

  it('is aborted when the client disconnects', async () => {
    const abortController = new AbortController();
    await waitForFirstSentence(abortController.signal);

    abortController.abort();

    expect(await modelServer.requests[0]?.wasAborted).toBe(true);
  });
});

describe('invalid requests', () => {
  it.each([
    ['a blank question', { question: ' \n' }, 400, /question.*>=1/],
    ['a long question', { question: 'a'.repeat(2001) }, 400, /question.*<=2000/],
    [
      'a long history',
      { history: Array(13).fill({ role: 'user', text: 'a' }) },
      400,
      /history.*<=12/,
    ],
    [
      'a long message',
      { history: [{ role: 'user', text: 'a'.repeat(4001) }] },
      400,
      /history.*<=4000/,
    ],
    ['an unknown language', { language: 'de' }, 400, /language/],
    ['a large body', { question: 'a'.repeat(400_000) }, 413, /393216 bytes/],
  ])('rejects %s and names the limit', async (_title, overrides, status, pattern) => {
    const response = await testServer.post('/v1/chat', { ...CHAT_REQUEST, ...overrides });

    expect(response.status).toBe(status);
    expect(await response.json()).toMatchObject({ message: expect.stringMatching(pattern) });
  });

  it.each(['?!', 'wudu\u0000sleep', '\ud83d', "'; DROP TABLE hadith; --", 'و'.repeat(2000)])(
    'answers unusual question %#',
    async (question) => {
      const events = await requestEvents(respondWithDraft(createDraft()), { question });

      expect(events.at(-1)?.event).toBe('answer');
    },
  );
});
