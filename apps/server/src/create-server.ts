import Fastify from 'fastify';
import {
  serializerCompiler,
  validatorCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';
import type { DatabaseConnection } from './database/database';
import { createKeyedHashFunction } from './database/keyed-hash';
import { registerCallRoutes } from './features/calls';
import { registerChatRoutes } from './features/chat';
import { registerImageRoutes } from './features/images';
import { registerNarrationRoutes } from './features/narration';
import { registerPurchaseRoutes } from './features/purchases';
import { registerReportRoutes } from './features/reports';
import { registerStatusRoutes } from './features/status';
import { registerVisionRoutes } from './features/vision';
import { ApiError } from './http/api-error';
import { identifyClient } from './http/client';
import { handleError } from './http/handle-error';
import { createLoggerOptions, type LogStream } from './http/logging';
import { registerOpenApi } from './http/open-api';
import { registerWebSockets } from './http/web-sockets';
import { registerCounterCleanup } from './rate-limits/counter-cleanup';
import type { RateLimits } from './rate-limits/rate-limit-config';
import { createRateLimiter } from './rate-limits/rate-limiter';
import type { Server, ServerContext } from './server-context';

interface ServerDependencies
  extends DatabaseConnection, Omit<ServerContext, 'rateLimiter' | 'computeKeyedHash'> {
  rateLimits: RateLimits;
  /** Defaults to standard output. */
  logStream?: LogStream;
}

type RegisterRoutes = (server: Server, context: ServerContext) => void | Promise<void>;

/** Fits the longest valid chat request with every character escaped as \uXXXX. */
const MAX_BODY_BYTES = 384 * 1024;
/** The time to receive a whole request; an upload on a slow network needs most of it. */
const REQUEST_TIMEOUT_MS = 120_000;

const FEATURES: RegisterRoutes[] = [
  registerStatusRoutes,
  registerChatRoutes,
  registerVisionRoutes,
  registerImageRoutes,
  registerCallRoutes,
  registerNarrationRoutes,
  registerPurchaseRoutes,
  registerReportRoutes,
];

export async function createServer(dependencies: ServerDependencies): Promise<Server> {
  const { pool, rateLimits, logStream, ...sharedDependencies } = dependencies;
  const { config, database } = sharedDependencies;
  const computeKeyedHash = await createKeyedHashFunction(database, config.hashSecret);
  const rateLimiter = createRateLimiter(pool, rateLimits, computeKeyedHash);
  const context: ServerContext = { ...sharedDependencies, computeKeyedHash, rateLimiter };

  const server: Server = Fastify({
    logger: createLoggerOptions(config.logLevel, logStream),
    trustProxy: config.trustedProxies.length > 0 && config.trustedProxies,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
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

  server.addHook('onRequest', (request, _reply, done) => {
    if (request.routeOptions.url?.startsWith('/v1/') && !request.ws) identifyClient(request);
    done();
  });
  for (const registerRoutes of FEATURES) await registerRoutes(server, context);
  return server;
}
