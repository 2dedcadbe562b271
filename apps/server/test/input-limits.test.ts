import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request, type IncomingMessage } from 'node:http';
import { json } from 'node:stream/consumers';
import { CALL_CLOSE_CODES } from '@companion/contracts/calls';
import { afterAll, describe, expect, it, onTestFinished } from 'vitest';
import { connectCallClient } from '../dev/harness/call-client';
import { listRoutes } from './list-routes';
import { startTestServer } from './test-server';

const DEFAULT_BODY_LIMIT = 393_216;
const VISION_BODY_LIMIT = 6_991_532;

const { server, url, post, close } = await startTestServer({
  environment: { VISION_INSTALL_LIMIT: '1' },
});
afterAll(close);

const POST_PATHS = listRoutes(server).flatMap((route) => /^POST (.+)/.exec(route)?.[1] ?? []);

/** Never finishes the body, so any response shows that the server did not wait for all of it. */
async function startUpload(path: string, byteCount: number, headers = {}) {
  const upload = request(`${url}${path}`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', 'x-install-id': randomUUID(), ...headers },
  });
  onTestFinished(() => void upload.destroy());
  upload.write(Buffer.alloc(byteCount, ' '));
  const [response] = (await once(upload, 'response')) as [IncomingMessage];
  // The server now closes the connection under the unfinished upload.
  upload.on('error', () => undefined);
  return { statusCode: response.statusCode, body: await json(response) };
}

describe.each(POST_PATHS)('%s', (path) => {
  const bodyLimit = path === '/v1/vision' ? VISION_BODY_LIMIT : DEFAULT_BODY_LIMIT;
  const expectedResponse = {
    statusCode: 413,
    body: { code: 'payload_too_large', message: `body must be <= ${bodyLimit} bytes` },
  };

  it('refuses an excessive Content-Length without reading the body', async () => {
    const response = await startUpload(path, 1, { 'content-length': bodyLimit + 1 });

    expect(response).toEqual(expectedResponse);
  });

  it('stops reading a body of unstated length at the limit', async () => {
    expect(await startUpload(path, bodyLimit + 1)).toEqual(expectedResponse);
  });
});

it.each([
  ['/v1/chat', 'photoContext', 6000, 'a'.repeat(6001)],
  ['/v1/chat', 'history', 12, Array(100_000).fill({})],
  ['/v1/quote-check', 'text', 2000, 'a'.repeat(2001)],
  ['/v1/images', 'prompt', 500, 'a'.repeat(501)],
  ['/v1/narration', 'storyId', 32, 'a'.repeat(33)],
  ['/v1/purchases', 'purchaseToken', 16_384, 'a'.repeat(16_385)],
  ['/v1/reports', 'refs', 20, Array(21).fill('quran:1:1')],
])('%s refuses %s beyond %i and names the limit', async (path, field, limit, value) => {
  const response = await post(path, { [field]: value });

  expect(response.status).toBe(400);
  expect(await response.text()).toMatch(new RegExp(`${field} .*${limit}`));
});

it('refuses a vision body of many small values without parsing it', async () => {
  const response = await post('/v1/vision', Array(1_000_000).fill({}));

  expect(await response.json()).toMatchObject({ message: 'body must hold <= 16 JSON values' });
});

it('refuses the photo of an install over its rate limit without reading it', async () => {
  const headers = { 'x-install-id': randomUUID() };
  await post('/v1/vision', {}, { headers });

  expect(await startUpload('/v1/vision', 1, headers)).toMatchObject({ statusCode: 429 });
});

it('closes a call whose text frame exceeds the body limit', async () => {
  const { webSocket, closeCode } = await connectCallClient(url);

  webSocket.send(' '.repeat(DEFAULT_BODY_LIMIT + 1));

  expect(await closeCode).toBe(CALL_CLOSE_CODES.frame_too_large);
});

it('refuses headers beyond 16 KiB', async () => {
  const response = await fetch(`${url}/info`, { headers: { cookie: 'a'.repeat(16_385) } });

  expect(response.status).toBe(431);
});
