import { parseServerConfig } from './config';
import { listMissingCorpusFiles } from './corpus';
import { createPurchaseVerifiers } from './features/purchases/create-purchase-verifiers';
import { createMetrics } from './metrics/metrics';
import { assertRequiredVariables, getModelProviderName } from './models/model-config';
import { createModelFactories } from './models/model-factories';
import { parseRateLimits } from './rate-limits/rate-limit-config';
import { prepareServer, startServer } from './start-server';
import { exitOnStartupError, StartupError } from './startup-error';

function assertCorpusIsComplete(corpusDirectory: string): void {
  const missingFiles = listMissingCorpusFiles(corpusDirectory);
  if (missingFiles.length === 0) return;
  throw new StartupError(
    `CORPUS_DIRECTORY (${corpusDirectory}) lacks ${missingFiles.join(', ')}. ` +
      'Run "npm run corpus:download", then "npm run build".',
  );
}

async function runProductionServer(): Promise<void> {
  const environment = process.env;
  assertRequiredVariables(environment);
  const config = parseServerConfig(environment);
  const rateLimits = parseRateLimits(environment);
  const metrics = createMetrics();
  const factories = createModelFactories(environment, metrics);
  const models = {
    chat: factories.chat(),
    verification: factories.verification(),
    vision: factories.vision(),
    image: factories.image(),
    transcription: factories.transcription(),
    speech: factories.speech(),
  };
  const purchaseVerifiers = createPurchaseVerifiers(environment);
  assertCorpusIsComplete(config.corpusDirectory);

  const server = await prepareServer({
    config,
    rateLimits,
    metrics,
    models,
    modelProviderName: getModelProviderName(environment),
    purchaseVerifiers,
  });
  if (!config.hashSecret) server.log.warn('HASH_SECRET is unset: the hash key is in the database');
  await startServer(server, config);
}

await runProductionServer().catch(exitOnStartupError);
