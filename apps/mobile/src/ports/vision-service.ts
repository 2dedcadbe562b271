import type { Language } from '@companion/contracts/language';
import type { LabelReading, PhotoDescription, Translation } from '@companion/contracts/vision';
import type { Photo } from './photos';

export interface VisionInput {
  photo: Photo;
  language: Language;
  signal?: AbortSignal;
}

export type VisionOutcome<Result> =
  | { status: 'read'; result: Result }
  | { status: 'no_legible_text' }
  | { status: 'refused'; text: string };

/** Every method rejects with an ApiError when the request fails. */
export interface VisionService {
  translateText(input: VisionInput): Promise<VisionOutcome<Translation>>;
  readIngredients(input: VisionInput): Promise<VisionOutcome<LabelReading>>;
  describePhoto(input: VisionInput): Promise<VisionOutcome<PhotoDescription>>;
}
