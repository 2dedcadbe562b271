import { localizedTextSchema } from '@companion/contracts/language';
import { z } from 'zod';
import { illustrationColorSchema, motifNameSchema, MOTIFS } from '../common';

/** In scene units, which all coordinates of a scene use. */
export const SCENE_SIZE = { width: 360, height: 270 };
export const DIFFERENCE_COUNT = 5;

/** Every kind alters an outline, so no difference depends on colour vision. */
const changeSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.enum(['remove', 'mirror', 'shrink']) }),
  z.object({ kind: z.literal('replace'), motif: motifNameSchema }),
]);

export const sceneObjectSchema = z
  .object({
    motif: motifNameSchema,
    /** `x` and `y` locate the centre of the object's base. */
    x: z.number(),
    y: z.number(),
    scale: z.number().positive(),
    isMirrored: z.boolean().default(false),
    /** A round applies at most one of them. An object without changes is scenery. */
    changes: z.array(changeSchema).default([]),
  })
  .refine(
    ({ motif, changes }) =>
      MOTIFS[motif].isDirectional || changes.every(({ kind }) => kind !== 'mirror'),
    'a mirror change requires a directional motif',
  )
  .refine(
    ({ motif, changes }) =>
      changes.every((change) => change.kind !== 'replace' || change.motif !== motif),
    'a replace change requires a different motif',
  );

const backdropShapeSchema = z.object({
  name: z.string(),
  path: z.string(),
  color: illustrationColorSchema,
  opacity: z.number().min(0).max(1).default(1),
  /** Draws the path as a line instead of filling it. */
  strokeWidth: z.number().positive().optional(),
});

export const sceneSchema = z.object({
  /** Saved with each score, so a scene keeps its number. */
  level: z.int().positive(),
  title: localizedTextSchema,
  skyColors: z.array(illustrationColorSchema).min(2),
  /** `backdrop` and then `objects` are drawn in order, from back to front. */
  backdrop: z.array(backdropShapeSchema),
  objects: z
    .array(sceneObjectSchema)
    .refine(
      (objects) => objects.filter(({ changes }) => changes.length > 0).length > DIFFERENCE_COUNT,
      `more than ${DIFFERENCE_COUNT} objects must have changes`,
    ),
});

export type ObjectChange = z.infer<typeof changeSchema>;
export type SceneObject = z.infer<typeof sceneObjectSchema>;
export type Scene = z.infer<typeof sceneSchema>;
