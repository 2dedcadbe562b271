import type { Language } from '@companion/contracts/language';
import { z } from 'zod';
import bn from './content/words-bn.json';
import en from './content/words-en.json';
import fr from './content/words-fr.json';
import ms from './content/words-ms.json';
import so from './content/words-so.json';
import ur from './content/words-ur.json';

export const LEVELS = [1, 2, 3] as const;
export type Level = (typeof LEVELS)[number];

const wordSchema = z
  .strictObject({
    text: z.string().regex(/^[\p{L}\p{M}]+$/u),
    level: z.literal(LEVELS),
    clue: z.string().min(1),
  })
  .transform((word) => ({ ...word, id: word.text }));
export type ScrambleWord = z.infer<typeof wordSchema>;

const CONTENT_BY_LANGUAGE: Record<Language, unknown> = { en, ur, bn, ms, so, fr };

export function listWords(language: Language): ScrambleWord[] {
  return wordSchema.array().parse(CONTENT_BY_LANGUAGE[language]);
}
