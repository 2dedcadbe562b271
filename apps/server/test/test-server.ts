import { createDevModels } from '../dev/create-dev-models';
import { createFakePurchaseVerifiers } from '../dev/fakes/purchase-verifiers';
import { parseServerConfig } from '../src/config';
import { createServer } from '../src/create-server';
import type { Database } from '../src/database/database';
import type { Environment } from '../src/environment';
import { createMetrics, type Metrics } from '../src/metrics/metrics';
import type { Models } from '../src/models/model-factories';
import { parseRateLimits } from '../src/rate-limits/rate-limit-config';
import type { Server } from '../src/http/server-type';
import type { ServerContext } from '../src/server-context';
import { postJson, type PostOptions } from '../dev/harness/http-client';
import {
  createTestDatabase,
  EMPTY_CORPUS_DIRECTORY,
  openSharedCorpus,
} from '../dev/harness/test-database';

interface TestServerOptions extends Partial<Pick<ServerContext, 'corpus' | 'purchaseVerifiers'>> {
  /** As in production, such as `{ CHAT_INSTALL_LIMIT: '1' }`. Unconfigured models are fakes. */
  environment?: Environment;
  models?: Partial<Models>;
}

export interface TestServer {
  server: Server;
  /** http://127.0.0.1:PORT */
  url: string;
  database: Database;
  corpus: ServerContext['corpus'];
  logLines: string[];
  metrics: Metrics;
  /** Posts JSON with a new install ID, unless `options.headers` has one. */
  post: (path: string, body: unknown, options?: PostOptions) => Promise<Response>;
  close: () => Promise<void>;
}

/** Building its indexes takes seconds, so it stays open for every server of this worker. */
let sharedCorpusPromise: ReturnType<typeof openSharedCorpus> | undefined;

/** The real routes on a loopback port, with a database of their own. */
export async function startTestServer(options: TestServerOptions = {}): Promise<TestServer> {
  sharedCorpusPromise ??= openSharedCorpus();
  const [testDatabase, sharedCorpus] = await Promise.all([
    createTestDatabase(),
    sharedCorpusPromise,
  ]);
  const { database, pool } = testDatabase;
  const environment = {
    DATABASE_URL: testDatabase.url,
    CORPUS_DIRECTORY: EMPTY_CORPUS_DIRECTORY,
    ...options.environment,
  };
  const corpus = options.corpus ?? sharedCorpus.corpus;
  const logLines: string[] = [];
  const metrics = createMetrics();
  const server = await createServer({
    metrics,
    config: parseServerConfig(environment),
    rateLimits: parseRateLimits(environment),
    database,
    pool,
    corpus,
    models: { ...createDevModels(environment, metrics), ...options.models },
    modelProviderName: 'Test provider',
    purchaseVerifiers: options.purchaseVerifiers ?? createFakePurchaseVerifiers(),
    logStream: { write: (line) => logLines.push(line) },
  });
  const url = await server.listen({
    host: '127.0.0.1',
    port: 0,
    listenTextResolver: () => 'listening',
  });
  return {
    server,
    url,
    database,
    corpus,
    logLines,
    metrics,
    post: (path, body, postOptions) => postJson(`${url}${path}`, body, postOptions),
    async close() {
      const closing = server.close();
      server.server.closeAllConnections();
      for (const client of server.websocketServer.clients) client.terminate();
      await closing;
      await testDatabase.close();
    },
  };
}
