import photos from '../generated/photos.json';
import type { SamplePhotoId } from './sample-content';

/** A JPEG that `npm run generate` draws from the sample's content. */
export function getSamplePhoto(id: SamplePhotoId): {
  base64: string;
  width: number;
  height: number;
} {
  return photos[id];
}
