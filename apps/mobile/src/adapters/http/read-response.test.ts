import { readResponse } from './read-response';

/** The base64 form of an 813 KB photo, which takes 34 s at 256 kbit/s. */
const PHOTO_BODY = 'a'.repeat(1_084_000);

/** Resolves to the error, or to undefined. */
async function postBody(body, responseDelayMs) {
  global.fetch = (_url, { signal }) =>
    new Promise((resolve, reject) => {
      signal.onabort = () => reject(new Error('aborted'));
      setTimeout(() => resolve({ ok: true }), responseDelayMs);
    });
  const outcome = readResponse('https://api.example', { body }, jest.fn()).catch((error) => error);
  await jest.runAllTimersAsync();
  return outcome;
}

beforeEach(() => jest.useFakeTimers({ now: 0, advanceTimers: false }));
afterEach(() => jest.useRealTimers());

it('allows for the upload of a photo on a slow connection', async () => {
  expect(await postBody(PHOTO_BODY, 34_000 + 29_000)).toBeUndefined();
});

it.each([
  ['a question', '{}', 30_001],
  ['a photo', PHOTO_BODY, 120_001],
])('times out when %s gets no response', async (_title, body, responseDelayMs) => {
  expect(await postBody(body, responseDelayMs)).toMatchObject({ code: 'timeout' });
});

it.each([
  ['3540', 3_540_000],
  ['not a number', undefined],
])('reads a Retry-After of %s', async (retryAfter, expectedTime) => {
  const headers = new Headers({ 'retry-after': retryAfter });
  global.fetch = async () => ({ ok: false, status: 429, headers, json: async () => ({}) });

  await expect(readResponse('https://api.example', {}, jest.fn())).rejects.toMatchObject({
    code: 'rate_limited',
    retryTime: expectedTime,
  });
});
