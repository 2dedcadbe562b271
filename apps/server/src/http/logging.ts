import { errorCodeSchema } from '@companion/contracts/errors';
import type { FastifyServerOptions } from 'fastify';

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

/** The stack without its header, which repeats the possibly multi-line message. */
function getStackFrames({ stack = '', message }: Error): string {
  return stack
    .replace(message, '')
    .split('\n')
    .filter((line) => /^ {4}at .*:\d+:\d+\)?$/.test(line))
    .join('\n');
}

/** Omits every message: model clients, parsers and PostgreSQL all echo their input in them. */
function serializeError(error: unknown, depth = 0): SerializedError {
  if (!(error instanceof Error)) return { type: typeof error, message: '', stack: '' };
  const { code, status } = error as { code?: unknown; status?: unknown };
  const hasCause = error.cause !== undefined && depth < MAX_CAUSE_DEPTH;
  return {
    type: error.constructor.name,
    message: '',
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
