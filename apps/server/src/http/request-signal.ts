import type { FastifyReply } from 'fastify';
import { ApiError } from './api-error';

/**
 * Aborts when the response closes, which includes a client disconnect, or with a `timeout`
 * ApiError as its reason after `deadlineMs`.
 */
export function createRequestSignal(reply: FastifyReply, deadlineMs: number): AbortSignal {
  if (reply.raw.destroyed) return AbortSignal.abort();
  const abortController = new AbortController();
  const deadlineTimer = setTimeout(() => {
    abortController.abort(new ApiError('timeout', `request exceeded ${deadlineMs} ms`));
  }, deadlineMs);
  reply.raw.once('close', () => {
    clearTimeout(deadlineTimer);
    abortController.abort();
  });
  return abortController.signal;
}
