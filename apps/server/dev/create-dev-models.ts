import {
  parseModelConfig,
  type Environment,
  type ModelConfig,
  type ModelPrefix,
} from '../src/config';
import { createOpenAiChatModel } from '../src/models/chat-model';
import { createOpenAiImageModel } from '../src/models/image-model';
import { createOpenAiSpeechModel } from '../src/models/speech-model';
import { createOpenAiTranscriptionModel } from '../src/models/transcription-model';
import { createOpenAiVisionModel } from '../src/models/vision-model';
import type { Models } from '../src/server-context';
import { createFakeChatModel } from './fakes/chat-model';
import { createFakeImageModel } from './fakes/image-model';
import { createFakeSpeechModel } from './fakes/speech-model';
import { createFakeTranscriptionModel } from './fakes/transcription-model';
import { createFakeVisionModel } from './fakes/vision-model';

/** The real adapter for each model whose base URL is set, and a fake for the rest. */
export function createDevModels(environment: Environment): Models {
  function selectModel<Model>(
    prefix: ModelPrefix,
    createAdapter: (config: ModelConfig) => Model,
    createFake: () => Model,
  ): Model {
    if (!environment[`${prefix}_MODEL_BASE_URL`]) return createFake();
    // A local model server needs no key.
    const variables = { [`${prefix}_MODEL_API_KEY`]: 'unused', ...environment };
    return createAdapter(parseModelConfig(prefix, variables));
  }

  return {
    chat: selectModel('CHAT', createOpenAiChatModel, createFakeChatModel),
    vision: selectModel('VISION', createOpenAiVisionModel, createFakeVisionModel),
    image: selectModel('IMAGE', createOpenAiImageModel, createFakeImageModel),
    transcription: selectModel(
      'TRANSCRIPTION',
      createOpenAiTranscriptionModel,
      createFakeTranscriptionModel,
    ),
    speech: selectModel('SPEECH', createOpenAiSpeechModel, createFakeSpeechModel),
  };
}
