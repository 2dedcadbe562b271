import { fileURLToPath } from 'node:url';
import cors from '@fastify/cors';
import { getModelProviderName, parseServerConfig } from '../src/config';
import { parseRateLimits } from '../src/rate-limits/rate-limit-config';
import { prepareServer, startServer } from '../src/start-server';
import { exitOnStartupError } from '../src/startup-error';
import { createDevModels } from './create-dev-models';
import { createFakePurchaseVerifiers } from './fakes/purchase-verifiers';
import { ensureDatabase } from './local-database';

/** Uses the database that DATABASE_URL names, unless that is the maintenance database. */
async function prepareDatabaseUrl(): Promise<string> {
  const databaseUrl = process.env.DATABASE_URL;
  const namesOwnDatabase = databaseUrl && !/\/\/[^/]*(\/(postgres)?)?(\?|$)/.test(databaseUrl);
  return namesOwnDatabase ? databaseUrl : ensureDatabase('companion_dev');
}

async function runDevServer(): Promise<void> {
  const environment = {
    HOST: 'localhost',
    CORPUS_DIRECTORY: fileURLToPath(new URL('../../../.corpus', import.meta.url)),
    ...process.env,
    DATABASE_URL: await prepareDatabaseUrl(),
  };
  const config = parseServerConfig(environment);
  const server = await prepareServer({
    config,
    rateLimits: parseRateLimits(environment),
    models: createDevModels(environment),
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
