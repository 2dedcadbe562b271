import { findPromptViolation } from '@companion/moderation/image-prompt-rules';
import type { ImageEvent, ImageRefusalReason, ImageRequest } from '@companion/contracts/images';
import sharp from 'sharp';
import { createEmptyContext } from '../../grounding/claim';
import { isSafeRefusal } from '../../grounding/exact-checks';
import { ModelRefusalError } from '../../models/model-refusal-error';
import { toModelError } from '../../models/openai-client';
import type { ServerContext } from '../../server-context';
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
  { corpus, models }: ServerContext,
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
    const text = error.text.trim();
    const isShown = text !== '' && isSafeRefusal(text, createEmptyContext('en'), corpus);
    return createRefusal('inappropriate', isShown ? text : undefined);
  }
}
