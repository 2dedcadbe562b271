import type { IncomingMessage, Server as HttpServer, ServerResponse } from 'node:http';
import type { ErrorCode } from '@companion/contracts/errors';
import type { FastifyBaseLogger, FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';

declare module 'fastify' {
  interface FastifyReply {
    /** The code of the error body or `error` event that this reply sent. */
    errorCode?: ErrorCode;
    /** Runs before an event stream reports a failure, which its status code cannot show. */
    onStreamFailure?: () => Promise<void>;
  }
}

export type Server = FastifyInstance<
  HttpServer,
  IncomingMessage,
  ServerResponse,
  FastifyBaseLogger,
  ZodTypeProvider
>;
