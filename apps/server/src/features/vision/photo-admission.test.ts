import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { getSamplePhoto } from '@companion/sample-photos/sample-photos';
import { afterAll, expect, it, onTestFinished } from 'vitest';
import { startTestServer } from '../../../test/test-server';

/** Reserves 15.6 MB, so two uploads fill a network's half of 64 MB. */
const UPLOAD_BYTE_COUNT = 5_200_000;
const ADDRESS = '192.0.2.1';
const POLL_OPTIONS = { timeout: 20_000 };

const { url, post, close } = await startTestServer({
  environment: { MEDIA_MEMORY_MB: '64', TRUSTED_PROXIES: '127.0.0.1' },
});
afterAll(close);

function startStalledUpload(address: string) {
  const upload = request(`${url}/v1/vision`, {
    method: 'POST',
    headers: {
      'content-type': 'application/json',
      'content-length': UPLOAD_BYTE_COUNT,
      'x-install-id': randomUUID(),
      'x-forwarded-for': address,
    },
  });
  // Destroying an unanswered request emits an error.
  upload.on('error', () => undefined).write('{');
  onTestFinished(() => void upload.destroy());
  return upload;
}

async function waitForFirstResponse(uploads) {
  const [response] = await Promise.any(uploads.map((upload) => once(upload, 'response')));
  return response;
}

async function postPhoto(address: string) {
  const body = { task: 'describe', language: 'en', imageBase64: getSamplePhoto('verse').base64 };
  const response = await post('/v1/vision', body, { headers: { 'x-forwarded-for': address } });
  await response.text();
  return response.status;
}

it('answers 503 with Retry-After, without reading the body, beyond MEDIA_MEMORY_MB', async () => {
  const uploads = [11, 12, 13, 14, 15].map((host) => startStalledUpload(`192.0.2.${host}`));

  const response = await waitForFirstResponse(uploads);

  expect([response.statusCode, response.headers['retry-after']]).toEqual([503, '5']);
});

it('serves another network while one has filled its share', async () => {
  await waitForFirstResponse([ADDRESS, ADDRESS, ADDRESS].map(startStalledUpload));

  await expect.poll(() => postPhoto('192.0.2.2'), POLL_OPTIONS).toBe(200);
});

it('releases the memory of abandoned uploads', async () => {
  const uploads = [ADDRESS, ADDRESS, ADDRESS].map(startStalledUpload);
  await waitForFirstResponse(uploads);

  for (const upload of uploads) upload.destroy();

  await expect.poll(() => postPhoto(ADDRESS), POLL_OPTIONS).toBe(200);
});
