import type { ErrorCode } from '@companion/contracts/errors';

/** The server's codes, and the failures that the device detects itself. */
export type ApiErrorCode = ErrorCode | 'offline' | 'unreachable' | 'consent_required';

export class ApiError extends Error {
  readonly code: ApiErrorCode;

  constructor(code: ApiErrorCode, message: string = code) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
  }
}
