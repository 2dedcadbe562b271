import { fileURLToPath } from 'node:url';
import cors from '@fastify/cors';
import { parseServerConfig } from '../src/config';
import { createMetrics } from '../src/metrics/metrics';
import { getModelProviderName } from '../src/models/model-config';
import { parseRateLimits } from '../src/rate-limits/rate-limit-config';
import { prepareServer, startServer } from '../src/start-server';
import { exitOnStartupError } from '../src/startup-error';
import { createDevModels } from './create-dev-models';
import { createFakePurchaseVerifiers } from './fakes/purchase-verifiers';
import { prepareDevDatabase } from './local-database';

async function runDevServer(): Promise<void> {
  const environment = {
    HOST: 'localhost',
    CORPUS_DIRECTORY: fileURLToPath(new URL('../../../.corpus', import.meta.url)),
    ...process.env,
    DATABASE_URL: await prepareDevDatabase(),
  };
  const config = parseServerConfig(environment);
  const metrics = createMetrics();
  const server = await prepareServer({
    config,
    metrics,
    rateLimits: parseRateLimits(environment),
    models: createDevModels(environment, metrics),
    modelProviderName: getModelProviderName(environment) || 'Development server (no model)',
    purchaseVerifiers: createFakePurchaseVerifiers(),
  });
  // Only the browser preview needs CORS.
  await server.register(cors, {
    origin: /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/,
    exposedHeaders: ['retry-after'],
  });
  await startServer(server, config);
}

await runDevServer().catch(exitOnStartupError);
