import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { TafsirComment } from '@companion/scripture/quran-commentary';
import bzip from 'seek-bzip';
import { z } from 'zod';

export const TAFSIR_LANGUAGES = ['en', 'fr'] as const;
type TafsirLanguage = (typeof TAFSIR_LANGUAGES)[number];

/** Keys are "2:255". A string value is the key of the verse that holds a grouped comment. */
const tafsirFileSchema = z.record(
  z.string(),
  z.union([z.string(), z.object({ text: z.string() })]),
);

export function getTafsirFile(language: TafsirLanguage): string {
  return `tafsir/${language}-mukhtasar.json.bz2.b64`;
}

/** Al-Mukhtasar as plain text. */
export function readTafsir(corpusDirectory: string, language: TafsirLanguage): TafsirComment[] {
  const base64 = readFileSync(path.join(corpusDirectory, getTafsirFile(language)), 'utf8');
  const json = bzip.decode(Buffer.from(base64, 'base64')).toString();
  const entries = Object.entries(tafsirFileSchema.parse(JSON.parse(json)));
  const links = entries.filter(([, value]) => typeof value === 'string');
  return entries.flatMap(([key, value]) => {
    if (typeof value === 'string') return [];
    const linkedKeys = links.filter(([, target]) => target === key).map(([linkedKey]) => linkedKey);
    const verseNumbers = [key, ...linkedKeys].map((verseKey) => Number(verseKey.split(':')[1]));
    return {
      surahNumber: Number(key.split(':')[0]),
      firstVerse: Math.min(...verseNumbers),
      lastVerse: Math.max(...verseNumbers),
      text: value.text.replace(/(?:<\/?p>\s*)+/g, '\n').trim(),
    };
  });
}
