import Fastify from 'fastify';
import { APIError } from 'openai';
import { expect, it } from 'vitest';
import { toModelError } from '../models/openai-client';
import { ApiError } from './api-error';
import { createLoggerOptions } from './logging';

function logError(error: unknown) {
  const lines: string[] = [];
  const logger = createLoggerOptions('error', { write: (line) => lines.push(line) });
  Fastify({ logger }).log.error({ err: error }, 'request failed');
  return JSON.parse(lines[0]).err;
}

function createProviderError(fields: object) {
  const body = { error: { message: 'MARKER', ...fields } };
  return toModelError(APIError.generate(400, body, undefined, new Headers()));
}

it('keeps the message of a server-side ApiError', () => {
  const error = new ApiError('timeout', 'model sent nothing for 25000 ms');

  expect(logError(error).message).toBe('model sent nothing for 25000 ms');
});

it('omits the message of an ApiError about the client’s input', () => {
  expect(logError(new ApiError('not_found', 'storyId MARKER')).message).toBe('');
});

it.each([
  [{ code: 'model_not_found' }, 'model_not_found'],
  [{ code: 400, type: 'exceed_context_size_error' }, 'exceed_context_size_error'],
])('keeps the known provider code in %o', (fields, expectedCode) => {
  expect(logError(createProviderError(fields)).cause.providerCode).toBe(expectedCode);
});

it('omits a provider’s message and unknown codes', () => {
  const loggedError = logError(createProviderError({ code: 'MARKER', type: 'MARKER' }));

  expect(JSON.stringify(loggedError)).not.toContain('MARKER');
});
