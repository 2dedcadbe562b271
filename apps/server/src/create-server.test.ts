import { randomUUID } from 'node:crypto';
import { afterAll, describe, expect, it } from 'vitest';
import { startTestServer } from '../test/test-server';

const { server, logLines, close } = await startTestServer({
  environment: { VOICE_NAME: 'test-voice', VOICE_LANGUAGES: 'en' },
});
afterAll(close);

const HEADERS = { 'x-install-id': randomUUID(), 'content-type': 'application/json' };

describe('createServer', () => {
  it('reports its health', async () => {
    expect((await server.inject('/health')).statusCode).toBe(200);
  });

  it('names the provider and voice without an install ID', async () => {
    expect((await server.inject('/info')).json()).toEqual({
      modelProviderName: 'Test provider',
      voiceName: 'test-voice',
      voiceLanguages: ['en'],
    });
  });

  it('describes the chat request and its events in OpenAPI', async () => {
    const { paths } = (await server.inject('/openapi.json')).json<{
      paths: Record<string, unknown>;
    }>();

    expect(JSON.stringify(paths['/v1/chat'])).toMatch(/"maxLength":2000.*summary_delta/);
  });

  describe.each([
    [
      'an invalid install ID',
      '/v1/chat',
      { ...HEADERS, 'x-install-id': 'MARKER' },
      400,
      'invalid_request',
    ],
    ['malformed JSON', '/v1/chat', HEADERS, 400, 'invalid_request'],
    [
      'an unknown media type',
      '/v1/chat',
      { ...HEADERS, 'content-type': 'MARKER/MARKER' },
      415,
      'invalid_request',
    ],
    ['an unknown path', '/v1/MARKER', { 'content-type': 'text/plain' }, 404, 'not_found'],
    ['a malformed path', '/v1/MARKER%', HEADERS, 400, 'invalid_request'],
  ])('given %s', (_title, url, headers, statusCode, code) => {
    const sendRequest = () => server.inject({ method: 'POST', url, headers, body: '{MARKER' });

    it('answers with an error body', async () => {
      const response = await sendRequest();

      expect(response.statusCode).toBe(statusCode);
      expect(response.json()).toEqual({ code, message: expect.any(String) });
    });

    it('logs none of the input', async () => {
      await sendRequest();

      expect(logLines.join('')).not.toMatch(/MARKER/i);
    });
  });
});
