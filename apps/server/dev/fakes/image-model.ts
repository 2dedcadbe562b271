import { createHash } from 'node:crypto';
import sharp from 'sharp';
import type { ImageModel } from '../../src/models/image-model';

const STAR_POINTS =
  '50,0 65,15 85,15 85,35 100,50 85,65 85,85 65,85 50,100 35,85 15,85 15,65 0,50 15,35 15,15 35,15';

function drawStarPattern(hue: number): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024" viewBox="0 0 400 400">
    <pattern id="stars" width="100" height="100" patternUnits="userSpaceOnUse">
      <rect width="100" height="100" fill="hsl(${hue}, 55%, 18%)"/>
      <polygon points="${STAR_POINTS}" fill="hsl(${hue}, 50%, 36%)" stroke="#E2B35C" stroke-width="2"/>
      <polygon points="${STAR_POINTS}" fill="#E2B35C" transform="translate(32 32) scale(0.36)"/>
    </pattern>
    <rect width="400" height="400" fill="url(#stars)"/>
  </svg>`;
}

/** Draws a star pattern whose hue depends on the prompt. */
export function createFakeImageModel(): ImageModel {
  return {
    generateImage(prompt) {
      const hue = createHash('sha256').update(prompt).digest().readUInt16BE() % 360;
      return sharp(Buffer.from(drawStarPattern(hue)))
        .png()
        .toBuffer();
    },
  };
}
