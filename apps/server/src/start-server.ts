import closeWithGrace from 'close-with-grace';
import { MAX_DEADLINE_SECONDS, type ServerConfig } from './config';
import { prepareCorpus } from './corpus';
import { assertFilesUnmodified, SERVED_ENTRIES } from './corpus/corpus-manifest';
import { createServer } from './create-server';
import { connectDatabase } from './database/database';
import { migrateDatabase } from './database/migrate';
import { limitQueryDuration } from './database/query-timeout';
import { createMetricsServer } from './metrics/metrics-server';
import type { RateLimits } from './rate-limits/rate-limit-config';
import type { Server } from './http/server-type';
import type { ServerContext } from './server-context';
import { StartupError } from './startup-error';
import { warmUpCaches } from './warm-up';

interface PrepareServerOptions extends Pick<
  ServerContext,
  'config' | 'metrics' | 'models' | 'modelProviderName' | 'purchaseVerifiers'
> {
  rateLimits: RateLimits;
}

/** Longer than the deadline of any HTTP request, and than the time for which calls drain. */
const SHUTDOWN_TIMEOUT_MS = (MAX_DEADLINE_SECONDS + 20) * 1000;
const IDLE_CONNECTION_POLL_MS = 100;

/** Migrates the database, imports the corpus and opens the metrics listener. */
export async function prepareServer(options: PrepareServerOptions): Promise<Server> {
  const { databaseUrl, corpusDirectory, metricsHost, metricsPort } = options.config;
  assertFilesUnmodified(SERVED_ENTRIES, corpusDirectory);
  const { database, pool } = await connectDatabase(databaseUrl);
  await migrateDatabase(database);
  const corpus = await prepareCorpus(database, corpusDirectory);
  // Only now, because a migration or an import may take minutes.
  limitQueryDuration(pool);
  await warmUpCaches(corpus);

  const server = await createServer({ ...options, database, pool, corpus });
  server.addHook('onClose', () => pool.end());
  if (corpus.gradeConflicts) server.log.info(corpus.gradeConflicts, 'imported conflicting grades');
  if (metricsPort !== undefined) {
    const metricsServer = createMetricsServer(options.metrics.registry);
    await metricsServer.listen({ host: metricsHost, port: metricsPort }).catch((error: unknown) => {
      throw toListenError(error, 'METRICS_PORT', metricsPort);
    });
    server.addHook('onClose', () => metricsServer.close());
  }
  return server;
}

function toListenError(error: unknown, variableName: string, port: number): unknown {
  if ((error as NodeJS.ErrnoException).code !== 'EADDRINUSE') return error;
  return new StartupError(`Port ${port} is in use. Set ${variableName} to a free port.`);
}

/** Listens until SIGTERM or SIGINT, then lets open requests finish. */
export async function startServer(server: Server, { host, port }: ServerConfig): Promise<void> {
  try {
    await server.listen({
      host,
      port,
      listenTextResolver: (address) => `listening on port ${new URL(address).port}`,
    });
  } catch (error) {
    throw toListenError(error, 'PORT', port);
  }
  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger: false }, async ({ err, signal }) => {
    if (err) server.log.error({ err }, 'shutting down after an uncaught error');
    else server.log.info({ signal }, 'shutting down');
    // A keep-alive connection whose response ends during the drain would otherwise hold it open.
    setInterval(() => {
      server.server.closeIdleConnections();
    }, IDLE_CONNECTION_POLL_MS).unref();
    await server.close();
  });
}
