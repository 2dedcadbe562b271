import type { ErrorCode } from '@companion/contracts/errors';

/** The server's codes, and the failures that the device detects itself. */
export type ApiErrorCode = ErrorCode | 'offline' | 'unreachable' | 'consent_required';

export class ApiError extends Error {
  readonly code: ApiErrorCode;
  /** When a limit ends, in epoch milliseconds, if the server said so. */
  readonly retryTime: number | undefined;

  constructor(code: ApiErrorCode, message: string = code, retryAfterSeconds?: number) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.retryTime = retryAfterSeconds ? Date.now() + retryAfterSeconds * 1000 : undefined;
  }
}

export function getRetryTime(error: unknown): number | undefined {
  return error instanceof ApiError ? error.retryTime : undefined;
}
