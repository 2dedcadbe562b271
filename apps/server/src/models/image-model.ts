import { BadRequestError } from 'openai';
import type { ModelConfig } from './model-config';
import { ApiError } from '../http/api-error';
import { ModelRefusalError } from './model-refusal-error';
import { applyExtraBody, createOpenAiClient, toModelError } from './openai-client';

export interface ImageModel {
  /** Returns an image file in any format. Throws a ModelRefusalError or an ApiError. */
  generateImage(prompt: string, signal: AbortSignal): Promise<Buffer>;
}

const MODERATION_CODES = ['moderation_blocked', 'content_policy_violation'];

function isModerationError(error: unknown): boolean {
  return error instanceof BadRequestError && MODERATION_CODES.includes(error.code ?? '');
}

export function createOpenAiImageModel(config: ModelConfig): ImageModel {
  const client = createOpenAiClient(config);
  // GPT image models always return base64 and reject the parameter. Other models default to a URL.
  const responseFormat = config.name.includes('gpt-image') ? undefined : 'b64_json';

  return {
    async generateImage(prompt, signal) {
      const { data } = await client.images
        .generate(
          applyExtraBody(
            {
              model: config.name,
              prompt,
              n: 1,
              size: '1024x1024',
              response_format: responseFormat,
            },
            config,
          ),
          { signal },
        )
        .catch((error: unknown) => {
          throw isModerationError(error) ? new ModelRefusalError('') : toModelError(error);
        });
      const imageBase64 = data?.[0]?.b64_json;
      if (!imageBase64) throw new ApiError('model_error', 'model response lacks data[0].b64_json');
      return Buffer.from(imageBase64, 'base64');
    },
  };
}
