import type { Environment } from '../src/environment';
import type { Metrics } from '../src/metrics/metrics';
import { listConfiguredPrefixes } from '../src/models/model-config';
import { createModelFactories, type Models } from '../src/models/model-factories';
import { createFakeChatModel } from './fakes/chat-model';
import { createFakeImageModel } from './fakes/image-model';
import { createFakeSpeechModel } from './fakes/speech-model';
import { createFakeTranscriptionModel } from './fakes/transcription-model';
import { createFakeVisionModel } from './fakes/vision-model';

/** The real adapter for each model whose base URL is set, and a fake for the rest. */
export function createDevModels(environment: Environment, metrics: Metrics): Models {
  const prefixes = listConfiguredPrefixes(environment);
  // A local model server needs no key.
  const defaultKeys = Object.fromEntries(
    prefixes.map((prefix) => [`${prefix}_MODEL_API_KEY`, 'unused']),
  );
  const factories = createModelFactories({ ...defaultKeys, ...environment }, metrics);
  return {
    chat: prefixes.includes('CHAT') ? factories.chat() : createFakeChatModel(),
    verification:
      prefixes.includes('CHAT') || prefixes.includes('VERIFICATION')
        ? factories.verification()
        : createFakeChatModel(),
    vision: prefixes.includes('VISION') ? factories.vision() : createFakeVisionModel(),
    image: prefixes.includes('IMAGE') ? factories.image() : createFakeImageModel(),
    transcription: prefixes.includes('TRANSCRIPTION')
      ? factories.transcription()
      : createFakeTranscriptionModel(),
    speech: prefixes.includes('SPEECH') ? factories.speech() : createFakeSpeechModel(),
  };
}
