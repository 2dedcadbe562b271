import OpenAI, { APIConnectionTimeoutError, RateLimitError } from 'openai';
import type { ModelConfig } from './model-config';
import { ApiError } from '../http/api-error';

const PROVIDER_RETRY_AFTER_SECONDS = 10;

/** The client's timeout does not cover a stalled stream, so pass a signal with every request. */
export function createOpenAiClient({ baseUrl, apiKey, timeoutMs }: ModelConfig): OpenAI {
  return new OpenAI({
    baseURL: baseUrl,
    apiKey,
    timeout: timeoutMs,
    // Before a retry the client sleeps for any Retry-After and ignores the signal. The app retries.
    maxRetries: 0,
    // Overrides OPENAI_LOG, which would print request bodies.
    logLevel: 'off',
  });
}

export function applyExtraBody<const Body extends object>(
  body: Body,
  { extraBody }: ModelConfig,
): Body {
  const entries = Object.entries({ ...body, ...extraBody });
  return Object.fromEntries(entries.filter(([, value]) => value !== null)) as Body;
}

/** Replaces a model client's error, whose message may echo the user's input. */
export function toModelError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof RateLimitError) {
    return new ApiError('rate_limited', 'model provider rate limit exceeded', {
      cause: error,
      retryAfterSeconds: PROVIDER_RETRY_AFTER_SECONDS,
    });
  }
  if (error instanceof APIConnectionTimeoutError) {
    return new ApiError('timeout', 'model request timed out', { cause: error });
  }
  return new ApiError('model_error', 'model request failed', { cause: error });
}
