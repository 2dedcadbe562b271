import Fastify from 'fastify';
import {
  serializerCompiler,
  validatorCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';
import type { DatabaseConnection } from './database/database';
import { createKeyedHashFunction } from './database/keyed-hash';
import { registerStatusRoutes } from './features/status/routes';
import { ApiError } from './http/api-error';
import { handleError } from './http/handle-error';
import { createLoggerOptions, type LogStream } from './http/logging';
import { registerOpenApi } from './http/open-api';
import { registerWebSockets } from './http/web-sockets';
import { recordRequests } from './metrics/record-requests';
import { registerBudgetGauge } from './rate-limits/budget-gauge';
import { registerCounterCleanup } from './rate-limits/counter-cleanup';
import { createMemoryBudget } from './rate-limits/memory-budget';
import type { RateLimits } from './rate-limits/rate-limit-config';
import { createRateLimiter } from './rate-limits/rate-limiter';
import type { Server } from './http/server-type';
import type { ServerContext } from './server-context';
import { registerV1Routes } from './v1-routes';

interface ServerDependencies
  extends
    DatabaseConnection,
    Omit<ServerContext, 'rateLimiter' | 'mediaMemory' | 'computeKeyedHash'> {
  rateLimits: RateLimits;
  /** Defaults to standard output. */
  logStream?: LogStream;
}

/** Fits the longest valid chat request with every character escaped as \uXXXX. */
const MAX_BODY_BYTES = 384 * 1024;
/** The time to receive a whole request; an upload on a slow network needs most of it. */
const REQUEST_TIMEOUT_MS = 120_000;
/** Closes a stalled upload or download, which would hold its memory. Heartbeats keep a stream open. */
const SOCKET_IDLE_TIMEOUT_MS = 30_000;

export async function createServer(dependencies: ServerDependencies): Promise<Server> {
  const { pool, rateLimits, logStream, ...sharedDependencies } = dependencies;
  const { config, database, metrics } = sharedDependencies;
  const computeKeyedHash = await createKeyedHashFunction(database, config.hashSecret);
  const rateLimiter = createRateLimiter(pool, rateLimits, computeKeyedHash);
  const mediaMemory = createMemoryBudget(config.mediaMemoryBytes);
  const context: ServerContext = {
    ...sharedDependencies,
    computeKeyedHash,
    rateLimiter,
    mediaMemory,
  };

  const server: Server = Fastify({
    logger: createLoggerOptions(config.logLevel, logStream),
    trustProxy: config.trustedProxies.length > 0 && config.trustedProxies,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    connectionTimeout: SOCKET_IDLE_TIMEOUT_MS,
    frameworkErrors: (error, request, reply) => void handleError(error, request, reply),
  }).withTypeProvider<ZodTypeProvider>();
  server.setValidatorCompiler(validatorCompiler);
  server.setSerializerCompiler(serializerCompiler);
  server.setErrorHandler(handleError);
  server.setNotFoundHandler(() => {
    throw new ApiError('not_found', 'no route matches the method and path');
  });

  await registerOpenApi(server);
  await registerWebSockets(server, MAX_BODY_BYTES);
  registerCounterCleanup(server, database);
  registerBudgetGauge(metrics.registry, database, rateLimits);
  recordRequests(server, metrics);

  await server.register(registerStatusRoutes, context);
  await server.register(registerV1Routes, { prefix: '/v1', context });
  return server;
}
