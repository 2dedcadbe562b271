import type { ModelConfig } from './model-config';
import { applyExtraBody, createOpenAiClient, toModelError } from './openai-client';
import { rewriteWavHeader } from './wav';

interface SpeechRequest {
  /** At most 4,096 characters. The model infers the language. */
  text: string;
  voiceName: string;
}

export interface SpeechModel {
  /** Differs between models and settings that may speak the same text differently. */
  cacheKey: string;
  /** Returns a WAV file at the model's own sample rate. Throws an ApiError. */
  synthesizeSpeech(request: SpeechRequest, signal: AbortSignal): Promise<Buffer>;
}

export function createOpenAiSpeechModel(config: ModelConfig): SpeechModel {
  const client = createOpenAiClient(config);
  return {
    cacheKey: JSON.stringify([config.name, config.extraBody]),
    async synthesizeSpeech({ text, voiceName }, signal) {
      try {
        const response = await client.audio.speech.create(
          applyExtraBody(
            { model: config.name, input: text, voice: voiceName, response_format: 'wav' },
            config,
          ),
          { signal },
        );
        return rewriteWavHeader(new Uint8Array(await response.arrayBuffer()));
      } catch (error) {
        throw toModelError(error);
      }
    },
  };
}
