import { getSampleText, SAMPLE_PHOTO_IDS } from '@companion/sample-photos/sample-content';
import { getSamplePhoto } from '@companion/sample-photos/sample-photos';
import sharp from 'sharp';
import { expect, it } from 'vitest';
import { prepareImage } from '../../src/features/vision/prepare-image';
import { ModelRefusalError } from '../../src/models/model-refusal-error';
import { createFakeVisionModel } from './vision-model';

const { signal } = new AbortController();

it.each(SAMPLE_PHOTO_IDS)('transcribes the %s sample after the route re-encodes it', async (id) => {
  const jpeg = await prepareImage(Buffer.from(getSamplePhoto(id).base64, 'base64'));

  const { transcription } = await createFakeVisionModel().describeImage(jpeg, signal);

  expect(transcription).toBe(getSampleText(id));
});

it('refuses an image that is not a sample', async () => {
  const jpeg = await sharp(Buffer.from(getSamplePhoto('verse').base64, 'base64'))
    .negate()
    .toBuffer();

  await expect(createFakeVisionModel().describeImage(jpeg, signal)).rejects.toThrow(
    ModelRefusalError,
  );
});
