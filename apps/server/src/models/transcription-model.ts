import type { Language } from '@companion/contracts/language';
import { toFile } from 'openai';
import type { ModelConfig } from './model-config';
import { applyExtraBody, createOpenAiClient, toModelError } from './openai-client';

interface TranscriptionRequest {
  wav: Buffer;
  language: Language;
}

export interface TranscriptionModel {
  /** Throws an ApiError. */
  transcribeSpeech(request: TranscriptionRequest, signal: AbortSignal): Promise<string>;
}

export function createOpenAiTranscriptionModel(config: ModelConfig): TranscriptionModel {
  const client = createOpenAiClient(config);
  return {
    async transcribeSpeech({ wav, language }, signal) {
      try {
        const file = await toFile(wav, 'utterance.wav', { type: 'audio/wav' });
        const { text } = await client.audio.transcriptions.create(
          applyExtraBody({ model: config.name, file, language, response_format: 'json' }, config),
          { signal },
        );
        return text.trim();
      } catch (error) {
        throw toModelError(error);
      }
    },
  };
}
