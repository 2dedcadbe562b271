import type { Environment } from '../environment';
import type { Metrics } from '../metrics/metrics';
import { createOpenAiChatModel, type ChatModel } from './chat-model';
import { createFallbackChatModel } from './fallback-chat-model';
import { createOpenAiImageModel, type ImageModel } from './image-model';
import { listConfiguredPrefixes, parseModelConfig, type ModelPrefix } from './model-config';
import { createOpenAiSpeechModel, type SpeechModel } from './speech-model';
import type { UsageListener } from './stream-completion';
import { createOpenAiTranscriptionModel, type TranscriptionModel } from './transcription-model';
import { createOpenAiVisionModel, type VisionModel } from './vision-model';

export interface Models {
  chat: ChatModel;
  /** Checks the claims of an answer. It is `chat` unless VERIFICATION_MODEL_BASE_URL is set. */
  verification: ChatModel;
  vision: VisionModel;
  image: ImageModel;
  transcription: TranscriptionModel;
  speech: SpeechModel;
}

type ModelFactories = { [Name in keyof Models]: () => Models[Name] };

/** Each factory reads only its own model's variables, so the dev server can configure a subset. */
export function createModelFactories(environment: Environment, metrics: Metrics): ModelFactories {
  function createUsageListener(prefix: ModelPrefix): UsageListener {
    const model = prefix.toLowerCase();
    return ({ prompt_tokens, completion_tokens }) => {
      metrics.modelTokens.inc({ model, direction: 'input' }, prompt_tokens);
      metrics.modelTokens.inc({ model, direction: 'output' }, completion_tokens);
    };
  }

  function createChatModel(prefix: ModelPrefix): ChatModel {
    return createOpenAiChatModel(
      parseModelConfig(prefix, environment),
      createUsageListener(prefix),
    );
  }

  const prefixes = listConfiguredPrefixes(environment);
  let chatModel: ChatModel | undefined;

  /** Drafting and verification share one instance, and so the fallback model's cooldown. */
  function getChatModel(): ChatModel {
    chatModel ??= prefixes.includes('CHAT_FALLBACK')
      ? createFallbackChatModel(createChatModel('CHAT'), createChatModel('CHAT_FALLBACK'), () =>
          metrics.primaryModelFailures.inc(),
        )
      : createChatModel('CHAT');
    return chatModel;
  }

  return {
    chat: getChatModel,
    verification: () =>
      prefixes.includes('VERIFICATION') ? createChatModel('VERIFICATION') : getChatModel(),
    vision: () =>
      createOpenAiVisionModel(
        parseModelConfig('VISION', environment),
        createUsageListener('VISION'),
      ),
    image: () => createOpenAiImageModel(parseModelConfig('IMAGE', environment)),
    transcription: () =>
      createOpenAiTranscriptionModel(parseModelConfig('TRANSCRIPTION', environment)),
    speech: () => createOpenAiSpeechModel(parseModelConfig('SPEECH', environment)),
  };
}
