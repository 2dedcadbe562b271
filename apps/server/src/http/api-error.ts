import type { ErrorBody, ErrorCode } from '@companion/contracts/errors';

const STATUS_CODES: Record<ErrorCode, number> = {
  invalid_request: 400,
  payload_too_large: 413,
  invalid_image: 400,
  not_found: 404,
  rate_limited: 429,
  language_unsupported: 400,
  purchase_rejected: 422,
  purchase_pending: 409,
  purchase_settled: 409,
  store_unavailable: 503,
  model_error: 502,
  timeout: 504,
  server_error: 500,
};

interface ApiErrorOptions extends ErrorOptions {
  statusCode?: number;
  retryAfterSeconds?: number;
}

/**
 * An error whose code and message are sent to the client. `cause` is never sent. From status 429
 * upward the message is also logged, so it must then hold no client input and no model output.
 */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly statusCode: number;
  readonly retryAfterSeconds: number | undefined;

  constructor(code: ErrorCode, message: string, options: ApiErrorOptions = {}) {
    super(message, options);
    this.code = code;
    this.statusCode = options.statusCode ?? STATUS_CODES[code];
    this.retryAfterSeconds = options.retryAfterSeconds;
  }
}

export function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  return new ApiError('server_error', 'internal server error', { cause: error });
}

export function toErrorBody(error: unknown): ErrorBody {
  const { code, message } = toApiError(error);
  return { code, message };
}

export function createDatabaseError(cause: unknown): ApiError {
  return new ApiError('server_error', 'database is unavailable', { statusCode: 503, cause });
}
