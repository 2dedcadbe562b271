import { createRequire } from 'node:module';
import {
  getSampleLabel,
  getSampleText,
  SAMPLE_PHOTO_IDS,
  type SamplePhotoId,
} from '@companion/sample-photos/sample-content';
import sharp from 'sharp';
import { resolveRepositoryPath } from '../../repository-paths';
import type { GenerateStep } from '../generate-step';

const require = createRequire(import.meta.url);
const FONT_PATH =
  require.resolve('@expo-google-fonts/amiri-quran/400Regular/AmiriQuran_400Regular.ttf');
const WIDTH = 800;
const HEIGHT = 560;
const ILLEGIBLE_BLUR_SIGMA = 12;

function drawBackground(color: string): Buffer {
  return Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">
    <rect width="100%" height="100%" fill="${color}"/>
    <rect x="24" y="24" width="${WIDTH - 48}" height="${HEIGHT - 48}" rx="10" fill="#fdf8ea"/>
    <rect x="40" y="40" width="${WIDTH - 80}" height="${HEIGHT - 80}" fill="none" stroke="${color}" stroke-width="2"/>
  </svg>`);
}

async function drawPhoto(id: SamplePhotoId): Promise<Buffer> {
  if (id === 'blurred-page') {
    return sharp(await drawPhoto('leaflet'))
      .blur(ILLEGIBLE_BLUR_SIGMA)
      .toBuffer();
  }
  const label = getSampleLabel(id);
  const markup = label
    ? `<big>${label.productName}</big>\n${label.transcription}`
    : getSampleText(id);
  const text = {
    text: markup,
    font: 'Amiri Quran 36',
    fontfile: FONT_PATH,
    width: WIDTH - 140,
    align: 'centre',
    rgba: true,
  } as const;
  return sharp(drawBackground(label ? '#b4532a' : '#3f6b57'))
    .composite([{ input: { text } }])
    .jpeg()
    .toBuffer();
}

export const step: GenerateStep = {
  modulePath: import.meta.filename,
  outputDirectory: resolveRepositoryPath('packages/sample-photos/generated'),
  inputPaths: [FONT_PATH],
  async createFiles() {
    const photos: Record<string, object> = {};
    for (const id of SAMPLE_PHOTO_IDS) {
      const jpeg = await drawPhoto(id);
      photos[id] = { base64: jpeg.toString('base64'), width: WIDTH, height: HEIGHT };
    }
    return { 'photos.json': JSON.stringify(photos) };
  },
};
