import { localizedTextSchema } from '@companion/contracts/language';
import { labelReadingSchema, type LabelReading } from '@companion/contracts/vision';
import { getQuranEvidence } from '@companion/scripture/quran-text';
import { quranRefSchema } from '@companion/scripture/source-ref';
import { z } from 'zod';
import labels from '../content/labels.json';
import pages from '../content/pages.json';

export type SamplePhotoId = keyof typeof pages | keyof typeof labels | 'blurred-page';

export const SAMPLE_PHOTO_IDS = [
  ...Object.keys(pages),
  'blurred-page',
  ...Object.keys(labels),
] as SamplePhotoId[];

const paragraphSchema = z.union([
  z
    .object({ ref: quranRefSchema })
    .transform(({ ref }) => ({ ref, text: getQuranEvidence(ref, 'en').arabicText })),
  z.object({ text: z.string(), translation: localizedTextSchema }),
]);
const pagesSchema = z.record(z.string(), z.array(paragraphSchema));
const labelsSchema = z.record(z.string(), labelReadingSchema);

/** Empty unless the sample is a legible page. */
export function getSampleParagraphs(id: SamplePhotoId): z.infer<typeof paragraphSchema>[] {
  return pagesSchema.parse(pages)[id] ?? [];
}

/** Undefined unless the sample is a food label. */
export function getSampleLabel(id: SamplePhotoId): LabelReading | undefined {
  return labelsSchema.parse(labels)[id];
}

/** Empty when the sample has no legible text. */
export function getSampleText(id: SamplePhotoId): string {
  const paragraphTexts = getSampleParagraphs(id).map(({ text }) => text);
  return getSampleLabel(id)?.transcription ?? paragraphTexts.join('\n');
}
