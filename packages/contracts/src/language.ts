import { z } from 'zod';

export const LANGUAGES = ['en', 'ur', 'bn', 'ms', 'so', 'fr'] as const;
export const languageSchema = z.enum(LANGUAGES);
export type Language = z.infer<typeof languageSchema>;

/** One text in every app language. */
export const localizedTextSchema = z.record(languageSchema, z.string().min(1));
export type LocalizedText = z.infer<typeof localizedTextSchema>;
