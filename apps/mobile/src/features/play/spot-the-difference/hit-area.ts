import { TOUCH_TARGET_SIZE } from '../../../ui';
import { MOTIFS } from '../common';
import { SCENE_SIZE, type SceneObject } from './scene-schema';

/** In scene units, on each side of the object. */
const MARGIN = 3;

/** In density-independent pixels from the picture's top left corner. */
interface HitArea {
  left: number;
  top: number;
  width: number;
  height: number;
}

function clampOffset(offset: number, maxOffset: number): number {
  return Math.min(Math.max(offset, 0), maxOffset);
}

/** Covers the object and its replacements, is at least a touch target, and stays inside the picture. */
export function computeHitArea(object: SceneObject, pictureScale: number): HitArea {
  const replacements = object.changes.flatMap((change) =>
    change.kind === 'replace' ? change.motif : [],
  );
  const motifs = [object.motif, ...replacements].map((name) => MOTIFS[name]);
  const objectWidth = Math.max(...motifs.map((motif) => motif.width)) * object.scale;
  const objectHeight = Math.max(...motifs.map((motif) => motif.height)) * object.scale;

  const width = Math.max((objectWidth + 2 * MARGIN) * pictureScale, TOUCH_TARGET_SIZE);
  const height = Math.max((objectHeight + 2 * MARGIN) * pictureScale, TOUCH_TARGET_SIZE);
  const centerX = object.x * pictureScale;
  const centerY = (object.y - objectHeight / 2) * pictureScale;
  return {
    left: clampOffset(centerX - width / 2, SCENE_SIZE.width * pictureScale - width),
    top: clampOffset(centerY - height / 2, SCENE_SIZE.height * pictureScale - height),
    width,
    height,
  };
}
