import {
  assertRequiredVariables,
  getModelProviderName,
  parseModelConfig,
  parseServerConfig,
} from './config';
import { listMissingCorpusFiles } from './corpus';
import { createPurchaseVerifiers } from './features/purchases/create-purchase-verifiers';
import { createOpenAiChatModel } from './models/chat-model';
import { createOpenAiImageModel } from './models/image-model';
import { createOpenAiSpeechModel } from './models/speech-model';
import { createOpenAiTranscriptionModel } from './models/transcription-model';
import { createOpenAiVisionModel } from './models/vision-model';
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
  const models = {
    chat: createOpenAiChatModel(parseModelConfig('CHAT', environment)),
    vision: createOpenAiVisionModel(parseModelConfig('VISION', environment)),
    image: createOpenAiImageModel(parseModelConfig('IMAGE', environment)),
    transcription: createOpenAiTranscriptionModel(parseModelConfig('TRANSCRIPTION', environment)),
    speech: createOpenAiSpeechModel(parseModelConfig('SPEECH', environment)),
  };
  const purchaseVerifiers = createPurchaseVerifiers(environment);
  assertCorpusIsComplete(config.corpusDirectory);

  const server = await prepareServer({
    config,
    rateLimits,
    models,
    modelProviderName: getModelProviderName(environment),
    purchaseVerifiers,
  });
  if (!config.hashSecret) server.log.warn('HASH_SECRET is unset: the hash key is in the database');
  await startServer(server, config);
}

await runProductionServer().catch(exitOnStartupError);
