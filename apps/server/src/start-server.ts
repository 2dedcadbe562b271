import closeWithGrace from 'close-with-grace';
import type { ServerConfig } from './config';
import { prepareCorpus } from './corpus';
import { createServer } from './create-server';
import { connectDatabase } from './database/database';
import { migrateDatabase } from './database/migrate';
import type { RateLimits } from './rate-limits/rate-limit-config';
import type { Server } from './http/server-type';
import type { ServerContext } from './server-context';
import { StartupError } from './startup-error';

interface PrepareServerOptions extends Pick<
  ServerContext,
  'config' | 'models' | 'modelProviderName' | 'purchaseVerifiers'
> {
  rateLimits: RateLimits;
}

/** Longer than the deadline of any HTTP request, and than the time for which calls drain. */
const SHUTDOWN_TIMEOUT_MS = 200_000;
const IDLE_CONNECTION_POLL_MS = 100;

/** Connects to the database, migrates it and imports the corpus. */
export async function prepareServer(options: PrepareServerOptions): Promise<Server> {
  const { database, pool } = await connectDatabase(options.config.databaseUrl);
  await migrateDatabase(database);
  const corpus = await prepareCorpus(database, options.config.corpusDirectory);
  const server = await createServer({ ...options, database, pool, corpus });
  server.addHook('onClose', () => pool.end());
  return server;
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
    if ((error as NodeJS.ErrnoException).code !== 'EADDRINUSE') throw error;
    throw new StartupError(`Port ${port} is in use. Set PORT to a free port.`);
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
