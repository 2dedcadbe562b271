import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { ApiError, toApiError, toErrorBody } from './api-error';

const MAX_MESSAGE_LENGTH = 500;

function translateError(error: FastifyError, request: FastifyRequest): ApiError {
  const { code, statusCode = 500 } = error;
  const message = error.message.slice(0, MAX_MESSAGE_LENGTH);
  if (error instanceof ApiError || statusCode >= 500) return toApiError(error);
  if (code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    const { bodyLimit } = request.routeOptions;
    return new ApiError('payload_too_large', `body must be <= ${bodyLimit} bytes`);
  }
  if (statusCode === 413) return new ApiError('payload_too_large', message);
  return new ApiError('invalid_request', message, { statusCode });
}

export function handleError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply {
  const apiError = translateError(error, request);
  if (apiError.statusCode >= 500) request.log.error({ err: error }, 'request failed');
  if (apiError.retryAfterSeconds !== undefined) {
    reply.header('retry-after', apiError.retryAfterSeconds);
  }
  reply.errorCode = apiError.code;
  return reply.code(apiError.statusCode).send(toErrorBody(apiError));
}
