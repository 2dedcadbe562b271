import {
  MAX_IMAGE_BYTE_COUNT,
  MAX_IMAGE_PIXEL_COUNT,
  MAX_IMAGE_SIDE,
} from '@companion/contracts/vision';
import sharp from 'sharp';
import { ApiError } from '../../http/api-error';

/** JPEG, PNG and WebP in hexadecimal. No other decoder, such as SVG's, ever sees an upload. */
const FILE_SIGNATURE_PATTERN = /^(?:ffd8ff|89504e47|52494646.{8}57454250)/;
const FILE_SIGNATURE_LENGTH = 12;
/** Optimized coding buffers the whole image, which raised the measured peak by 60 MB. */
const JPEG_OPTIONS = { quality: 88, optimizeCoding: false };

// The operation cache would keep users' images in memory after their request.
sharp.cache(false);

/** Validates an upload and returns it as an upright JPEG without metadata. */
export async function prepareImage(file: Buffer): Promise<Buffer> {
  if (file.length > MAX_IMAGE_BYTE_COUNT) {
    const message = `image must be <= ${MAX_IMAGE_BYTE_COUNT} bytes, received ${file.length}`;
    throw new ApiError('payload_too_large', message);
  }
  if (!FILE_SIGNATURE_PATTERN.test(file.toString('hex', 0, FILE_SIGNATURE_LENGTH))) {
    throw new ApiError('invalid_image', 'image must be a JPEG, PNG or WebP file');
  }

  // Reading the header decodes no pixels, so the limit can be reported with the actual size.
  const image = sharp(file, { limitInputPixels: false });
  const { width, height } = await image.metadata().catch(throwCorruptImageError);
  if (width * height > MAX_IMAGE_PIXEL_COUNT) {
    const message = `image must have <= ${MAX_IMAGE_PIXEL_COUNT} pixels, received ${width}x${height}`;
    throw new ApiError('payload_too_large', message);
  }
  return image
    .autoOrient()
    .resize(MAX_IMAGE_SIDE, MAX_IMAGE_SIDE, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg(JPEG_OPTIONS)
    .toBuffer()
    .catch(throwCorruptImageError);
}

function throwCorruptImageError(cause: unknown): never {
  throw new ApiError('invalid_image', 'image is corrupt or truncated', { cause });
}
