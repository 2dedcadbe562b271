import { createAiService } from '../../src/adapters/ai-service';
import { createApiClient } from '../../src/adapters/http/api-client';
import { createPurchaseVerifier } from '../../src/adapters/purchase-verifier';
import { createViewCapture } from '../../src/adapters/view-capture';
import type { Dependencies } from '../../src/ports/dependencies';
import { createFakeDependencies } from '../create-fake-dependencies';
import { createFakeMicrophone } from '../fakes/microphone';
import type { SimulatedDevice } from '../simulated-device';
import { createBrowserArchiveFiles } from './browser-archive-files';
import {
  createBrowserBundledContent,
  createBrowserCryptography,
  createBrowserDatabaseStorage,
  loadBrowserFileStore,
} from './browser-ports';
import { interceptRequests } from './intercept-requests';
import { loadSampleSpeech } from './load-sample-speech';

export async function createPreviewDependencies(
  device: SimulatedDevice,
  serverUrl: string | undefined,
): Promise<Dependencies> {
  const fakes = createFakeDependencies(device, {
    bundledContent: createBrowserBundledContent(),
    cryptography: createBrowserCryptography(),
    databaseStorage: createBrowserDatabaseStorage(device),
    fileStore: await loadBrowserFileStore(),
    viewCapture: createViewCapture(),
  });
  const dependencies = { ...fakes, archiveFiles: createBrowserArchiveFiles() };
  if (!serverUrl) return dependencies;

  const apiClient = createApiClient(serverUrl, dependencies.installIdentity);
  interceptRequests(apiClient.baseUrl, device);
  return {
    ...dependencies,
    aiService: createAiService(apiClient),
    purchaseVerifier: createPurchaseVerifier(apiClient),
    microphone: createFakeMicrophone(device, loadSampleSpeech),
  };
}
