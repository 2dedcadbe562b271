import { errorCodeSchema } from '@companion/contracts/errors';
import type { FastifyServerOptions } from 'fastify';
import { APIError as ProviderError } from 'openai';
import { ApiError } from './api-error';

export interface LogStream {
  write(line: string): void;
}

interface SerializedError {
  [key: string]: unknown;
  type: string;
  message: string;
  stack: string;
}

const MAX_CAUSE_DEPTH = 3;
/** Node's, Fastify's and PostgreSQL's error codes. A model server's `code` is free text. */
const SYSTEM_CODE_PATTERN = /^(E[A-Z]{3,12}|(ERR|FST|UND)_[A-Z_]{1,40}|[0-9][0-9A-Z]{4})$/;
/** Known values of `code` and `type` in the errors of OpenAI and llama.cpp. */
const PROVIDER_CODES = [
  'authentication_error',
  'billing_hard_limit_reached',
  'content_policy_violation',
  'context_length_exceeded',
  'exceed_context_size_error',
  'insufficient_quota',
  'invalid_api_key',
  'invalid_request_error',
  'model_not_found',
  'moderation_blocked',
  'not_supported_error',
  'rate_limit_exceeded',
  'unavailable_error',
  'unknown_parameter',
  'unsupported_parameter',
  'unsupported_value',
];

/** The stack without its header, which repeats the possibly multi-line message. */
function getStackFrames({ stack = '', message }: Error): string {
  return stack
    .replace(message, '')
    .split('\n')
    .filter((line) => /^ {4}at .*:\d+:\d+\)?$/.test(line))
    .join('\n');
}

/** Model clients, parsers, PostgreSQL and validation errors all echo their input in messages. */
function getLoggableMessage(error: Error): string {
  return error instanceof ApiError && error.statusCode >= 429 ? error.message : '';
}

function findProviderCode(error: Error): string | undefined {
  if (!(error instanceof ProviderError)) return undefined;
  return [error.code, error.type].map(String).find((code) => PROVIDER_CODES.includes(code));
}

function serializeError(error: unknown, depth = 0): SerializedError {
  if (!(error instanceof Error)) return { type: typeof error, message: '', stack: '' };
  const { code, status } = error as { code?: unknown; status?: unknown };
  const hasCause = error.cause !== undefined && depth < MAX_CAUSE_DEPTH;
  return {
    type: error.constructor.name,
    message: getLoggableMessage(error),
    providerCode: findProviderCode(error),
    code: typeof code === 'string' && isLoggableCode(code) ? code : undefined,
    status: typeof status === 'number' ? status : undefined,
    stack: getStackFrames(error),
    cause: hasCause ? serializeError(error.cause, depth + 1) : undefined,
  };
}

function isLoggableCode(code: string): boolean {
  return SYSTEM_CODE_PATTERN.test(code) || errorCodeSchema.safeParse(code).success;
}

/** Requests are logged by route pattern only: no URL, header, body or address. */
export function createLoggerOptions(
  level: string,
  stream: LogStream | undefined,
): FastifyServerOptions['logger'] {
  return {
    level,
    stream,
    // @fastify/websocket logs the URL of an upgrade request to an HTTP route under this key.
    redact: { paths: ['path'], remove: true },
    serializers: {
      req: (request) => ({ method: request.method, route: request.routeOptions.url }),
      res: (reply) => ({ statusCode: reply.statusCode }),
      err: (error) => serializeError(error),
    },
    hooks: {
      // Pino and several Fastify plugins use an error's message as the log message.
      logMethod(parameters, log) {
        const [subject, message]: unknown[] = parameters;
        const error = subject instanceof Error ? subject : (subject as { err?: unknown }).err;
        if (error instanceof Error && (message === undefined || message === error.message)) {
          log.call(this, { err: error }, 'error');
        } else {
          log.apply(this, parameters);
        }
      },
    },
  };
}
