import { localizedTextSchema } from '@companion/contracts/language';
import { z } from 'zod';
import { illustrationColorSchema, motifNameSchema } from '../common';
import cardSets from './content/card-sets.json';
import { PAIR_COUNT } from './memory-reducer';

const cardSetSchema = z.object({
  /** Saved with each score, so a set keeps its number. */
  level: z.int().positive(),
  title: localizedTextSchema,
  faceColor: illustrationColorSchema,
  backColor: illustrationColorSchema,
  /** A round draws `PAIR_COUNT` of them. The first two illustrate the set. */
  motifs: z
    .array(motifNameSchema)
    .min(PAIR_COUNT)
    .refine((motifs) => new Set(motifs).size === motifs.length, 'motifs must be unique'),
});

export type CardSet = z.infer<typeof cardSetSchema>;

export const CARD_SETS = cardSetSchema.array().parse(cardSets);
