import { localizedTextSchema } from '@companion/contracts/language';
import { sourceRefSchema } from '@companion/scripture/source-ref';
import { z } from 'zod';
import content from './content/names-of-allah.json';

const nameOfAllahSchema = z.strictObject({
  arabic: z.string().min(1),
  /** A verse in which `arabic` names Allah. */
  ref: sourceRefSchema,
  name: localizedTextSchema,
  meaning: localizedTextSchema,
});

export const NAMES_OF_ALLAH = nameOfAllahSchema.array().parse(content);
