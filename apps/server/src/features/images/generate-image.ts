import { findPromptViolation } from '@companion/moderation/image-prompt-rules';
import type { ImageEvent, ImageRefusalReason, ImageRequest } from '@companion/contracts/images';
import sharp from 'sharp';
import { ModelRefusalError } from '../../models/chat-model';
import type { Models } from '../../models/model-factories';
import { toModelError } from '../../models/openai-client';
import { buildImagePrompt } from './build-image-prompt';
import { reviewPrompt } from './review-prompt';

const IMAGE_SIDE_PIXELS = 1024;
const JPEG_QUALITY = 90;

function createRefusal(reason: ImageRefusalReason, text?: string): ImageEvent {
  return { event: 'refusal', data: { reason, text } };
}

/** Throws when `image` does not decode, so that a corrupt file is never charged for. */
function encodeSquareJpeg(image: Buffer): Promise<Buffer> {
  return sharp(image)
    .resize(IMAGE_SIDE_PIXELS, IMAGE_SIDE_PIXELS)
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer();
}

/** Fails closed: no image is generated unless both the rules and the review allow the prompt. */
export async function generateImage(
  models: Models,
  request: ImageRequest,
  signal: AbortSignal,
): Promise<ImageEvent> {
  const violation = findPromptViolation(request.prompt);
  if (violation) return createRefusal(violation);

  try {
    const review = await reviewPrompt(models.chat, request.prompt, signal);
    if (review.verdict !== 'allowed') return createRefusal(review.verdict);

    const image = await models.image.generateImage(buildImagePrompt(request, review), signal);
    const jpeg = await encodeSquareJpeg(image);
    return { event: 'image', data: { imageBase64: jpeg.toString('base64') } };
  } catch (error) {
    if (!(error instanceof ModelRefusalError)) throw toModelError(error);
    return createRefusal('inappropriate', error.text.trim() || undefined);
  }
}
