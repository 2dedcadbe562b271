import { randomUUID } from 'node:crypto';
import Fastify from 'fastify';
import { afterAll, beforeEach, describe, expect, it, vi } from 'vitest';
import { createFakeImageModel } from '../../dev/fakes/image-model';
import { CHAT_REQUEST } from '../../dev/harness/chat-fixtures';
import { startTestServer } from '../../test/test-server';
import { ApiError } from '../http/api-error';
import { limitRoutes } from './limit-routes';

const IMAGE_REQUEST = { prompt: 'Ottoman tiles', style: 'geometric' };
const generateImage = vi.fn(createFakeImageModel().generateImage);

const { database, post, close } = await startTestServer({
  environment: {
    IMAGE_INSTALL_LIMIT: '1',
    IMAGE_IP_LIMIT: '3',
    IMAGE_IP_DAILY_LIMIT: '1',
    IMAGE_DAILY_BUDGET: '2',
    VISION_DAILY_BUDGET: '1',
    TRUSTED_PROXIES: '127.0.0.1',
  },
  models: { image: { generateImage } },
});
beforeEach(async () => {
  generateImage.mockReset();
  await database.deleteFrom('rate_limits').execute();
});
afterAll(close);

/** Resolves to the status once the response has ended. */
async function sendRequest({
  path = '/v1/images',
  body = IMAGE_REQUEST,
  installId = randomUUID(),
  address = '192.0.2.1',
} = {}) {
  const response = await post(path, body, {
    headers: { 'x-install-id': installId, 'x-forwarded-for': address },
  });
  await response.text();
  return response.status;
}

async function readSpentBudget() {
  const counter = await database
    .selectFrom('rate_limits')
    .select('points')
    .where('key', 'like', '%:budget')
    .executeTakeFirst();
  return counter?.points ?? 0;
}

it('refuses to register a route without a capability', () => {
  const scope = Fastify();
  limitRoutes(scope, { createQuota: vi.fn() });

  expect(() => scope.get('/free', () => '')).toThrow('route /free must set config.capability');
});

describe('the daily budget', () => {
  it('is charged for a generated image', async () => {
    await sendRequest();

    expect(await readSpentBudget()).toBe(1);
  });

  it.each([
    ['an empty body', '/v1/vision', {}],
    [
      'a file that is no image',
      '/v1/vision',
      { task: 'translate', language: 'en', imageBase64: 'AAAA' },
    ],
    ['a library answer', '/v1/chat', { ...CHAT_REQUEST, skipTopicAnswer: false }],
    ['a prompt that the rules refuse', '/v1/images', { ...IMAGE_REQUEST, prompt: 'A man praying' }],
  ])('is not charged for %s', async (_title, path, body) => {
    await sendRequest({ path, body });

    expect(await readSpentBudget()).toBe(0);
  });

  it.each([
    ['the same IPv6 /48', '2001:db8:1:2::1', 429],
    ['another network', '2001:db8:2:1::1', 200],
  ])('after one network has used its share answers %s', async (_title, address, expectedStatus) => {
    await sendRequest({ address: '2001:db8:1:1::1' });

    expect(await sendRequest({ address })).toBe(expectedStatus);
  });
});

describe('a model failure', () => {
  beforeEach(() => {
    generateImage.mockRejectedValue(new ApiError('model_error', 'model request failed'));
  });

  it('spends no budget', async () => {
    await sendRequest();

    expect(await readSpentBudget()).toBe(0);
  });

  it('does not count against the install', async () => {
    const installId = randomUUID();
    await sendRequest({ installId });

    expect(await sendRequest({ installId })).toBe(200);
  });

  it('counts against the address, so that retries are bounded', async () => {
    for (let count = 0; count < 3; count++) await sendRequest();

    expect(await sendRequest()).toBe(429);
  });
});
