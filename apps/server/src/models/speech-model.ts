import type { ModelConfig } from '../config';
import { createOpenAiClient, toModelError } from './openai-client';
import { rewriteWavHeader } from './wav';

interface SpeechRequest {
  /** At most 4,096 characters. The model infers the language. */
  text: string;
  voiceName: string;
}

export interface SpeechModel {
  /** Returns a WAV file at the model's own sample rate. Throws an ApiError. */
  synthesizeSpeech(request: SpeechRequest, signal: AbortSignal): Promise<Buffer>;
}

export function createOpenAiSpeechModel(config: ModelConfig): SpeechModel {
  const client = createOpenAiClient(config);
  return {
    async synthesizeSpeech({ text, voiceName }, signal) {
      try {
        const response = await client.audio.speech.create(
          { model: config.name, input: text, voice: voiceName, response_format: 'wav' },
          { signal },
        );
        return rewriteWavHeader(new Uint8Array(await response.arrayBuffer()));
      } catch (error) {
        throw toModelError(error);
      }
    },
  };
}
