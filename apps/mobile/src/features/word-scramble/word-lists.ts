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
export type Word = z.infer<typeof wordSchema>;

// Metro evaluates an import on first use, so each function loads only its own language.
const CONTENT_LOADERS: Record<Language, () => unknown> = {
  en: () => en,
  ur: () => ur,
  bn: () => bn,
  ms: () => ms,
  so: () => so,
  fr: () => fr,
};

export function listWords(language: Language): Word[] {
  return wordSchema.array().parse(CONTENT_LOADERS[language]());
}
