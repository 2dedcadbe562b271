import type { RandomSource } from '../../../ports/random-source';
import { shuffleItems } from '../common';
import { DIFFERENCE_COUNT, type ObjectChange, type Scene, type SceneObject } from './scene-schema';

const SHRINK_RATIO = 0.58;

export interface Difference {
  objectIndex: number;
  change: ObjectChange;
}

/** Selects `DIFFERENCE_COUNT` objects of `scene`, and one change for each. */
export function selectDifferences(scene: Scene, randomSource: RandomSource): Difference[] {
  const candidates = scene.objects.flatMap(({ changes }, objectIndex) => {
    const [change] = shuffleItems(changes, randomSource);
    return change ? [{ objectIndex, change }] : [];
  });
  return shuffleItems(candidates, randomSource).slice(0, DIFFERENCE_COUNT);
}

export function findChange(
  differences: readonly Difference[],
  objectIndex: number,
): ObjectChange | undefined {
  return differences.find((difference) => difference.objectIndex === objectIndex)?.change;
}

/** Returns undefined when `change` removes the object. */
export function applyChange(object: SceneObject, change: ObjectChange): SceneObject | undefined {
  switch (change.kind) {
    case 'remove':
      return undefined;
    case 'mirror':
      return { ...object, isMirrored: !object.isMirrored };
    case 'shrink':
      return { ...object, scale: object.scale * SHRINK_RATIO };
    case 'replace':
      return { ...object, motif: change.motif };
  }
}
