import type { LabelReading } from '@companion/contracts/vision';
import {
  getSampleLabel,
  getSampleParagraphs,
  getSampleText,
  SAMPLE_PHOTO_IDS,
  type SamplePhotoId,
} from '@companion/sample-photos/sample-content';
import { getSamplePhoto } from '@companion/sample-photos/sample-photos';
import sharp from 'sharp';
import { ModelRefusalError } from '../../src/models/model-refusal-error';
import type { VisionModel } from '../../src/models/vision-model';

const THUMBNAIL_SIDE = 32;
/** In grey levels; an estimate. The route re-encodes an upload, which changes its pixels. */
const MAX_PIXEL_DIFFERENCE = 4;

const EMPTY_LABEL: LabelReading = {
  transcription: '',
  englishTranslation: '',
  productName: null,
  isComplete: false,
  isLegible: false,
  ingredients: [],
};

/** Transcribes the sample photos and refuses every other image. */
export function createFakeVisionModel(): VisionModel {
  return {
    translateImage: async (jpeg, language) =>
      getSampleParagraphs(await identifySample(jpeg)).map((paragraph) => ({
        text: paragraph.text,
        isHadith: false,
        translation: 'translation' in paragraph ? paragraph.translation[language] : '',
      })),
    translateTexts: (texts) => Promise.resolve(texts),
    readLabel: async (jpeg) => getSampleLabel(await identifySample(jpeg)) ?? EMPTY_LABEL,
    describeImage: async (jpeg) => ({
      description: '',
      transcription: getSampleText(await identifySample(jpeg)),
      englishTranslation: '',
    }),
  };
}

async function identifySample(jpeg: Buffer): Promise<SamplePhotoId> {
  const thumbnail = await createThumbnail(jpeg);
  for (const id of SAMPLE_PHOTO_IDS) {
    const sampleThumbnail = await createThumbnail(Buffer.from(getSamplePhoto(id).base64, 'base64'));
    const isSameImage = sampleThumbnail.every(
      (level, index) => Math.abs(level - thumbnail.readUInt8(index)) <= MAX_PIXEL_DIFFERENCE,
    );
    if (isSameImage) return id;
  }
  throw new ModelRefusalError(
    'No vision model is connected, so only the sample photos can be read.',
  );
}

function createThumbnail(jpeg: Buffer): Promise<Buffer> {
  return sharp(jpeg)
    .resize(THUMBNAIL_SIDE, THUMBNAIL_SIDE, { fit: 'fill' })
    .greyscale()
    .raw()
    .toBuffer();
}
