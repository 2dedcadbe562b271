import type { ImageRefusal, ImageRequest } from '@companion/contracts/images';

export type ImageOutcome =
  { status: 'generated'; imageBase64: string } | ({ status: 'refused' } & ImageRefusal);

export interface ImageService {
  /** Rejects with an ApiError when the request fails. */
  generateImage(request: ImageRequest, signal: AbortSignal): Promise<ImageOutcome>;
}
