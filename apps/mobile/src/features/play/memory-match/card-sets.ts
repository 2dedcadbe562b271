import { localizedTextSchema } from '@companion/contracts/language';
import { z } from 'zod';
import { illustrationColorSchema, motifNameSchema } from '../common';
import { LETTERS } from '../letters';
import type { CardPair, TextPair } from './card-pair';
import cardSets from './content/card-sets.json';
import { PAIR_COUNT } from './memory-reducer';
import { NAMES_OF_ALLAH } from './names-of-allah';

const TEXT_DECKS = {
  letters: LETTERS.map(({ arabic, name }): TextPair => ({ arabic, label: name })),
  namesOfAllah: NAMES_OF_ALLAH.map(({ arabic, name, meaning }): TextPair => ({
    arabic,
    label: meaning,
    reading: name,
  })),
};

const cardSetSchema = z.object({
  /** Saved with each score, so a set keeps its number. */
  level: z.int().positive(),
  title: localizedTextSchema,
  faceColor: illustrationColorSchema,
  backColor: illustrationColorSchema,
  /** The name of a text deck, or motifs, of which the first two illustrate the set. */
  deck: z.union([
    z.enum(['letters', 'namesOfAllah']),
    z
      .array(motifNameSchema)
      .min(PAIR_COUNT)
      .refine((motifs) => new Set(motifs).size === motifs.length, 'motifs must be unique'),
  ]),
});

export type CardSet = z.infer<typeof cardSetSchema>;

export const CARD_SETS = cardSetSchema.array().parse(cardSets);

/** A round draws `PAIR_COUNT` of them. */
export function listPairs({ deck }: CardSet): readonly CardPair[] {
  return typeof deck === 'string' ? TEXT_DECKS[deck] : deck;
}
