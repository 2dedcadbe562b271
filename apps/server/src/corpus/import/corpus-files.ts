import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';
import type { Language } from '@companion/contracts/language';
import { z } from 'zod';

/** Paths in this module are relative to the corpus directory. */
export const TRANSLATION_FILES: Record<Language, string> = {
  en: 'quranenc/english_saheeh.json',
  ur: 'quranenc/urdu_junagarhi.json',
  bn: 'quranenc/bengali_rwwad.json',
  ms: 'quranenc/malay_basumayyah.json',
  so: 'quranenc/somali_yacob.json',
  fr: 'quranenc/french_rashid.json',
};

export function listMissingFiles(corpusDirectory: string, files: string[]): string[] {
  return files.filter((file) => !existsSync(path.join(corpusDirectory, file)));
}

export function readCorpusFile<Content>(
  corpusDirectory: string,
  file: string,
  schema: z.ZodType<Content>,
): Content {
  const filePath = path.join(corpusDirectory, file);
  try {
    const bytes = readFileSync(filePath);
    const json = (file.endsWith('.gz') ? gunzipSync(bytes) : bytes).toString();
    return schema.parse(JSON.parse(json));
  } catch (error) {
    throw new Error(
      `Corpus file ${filePath} is unreadable or corrupt. Run "npm run corpus:download".`,
      { cause: error },
    );
  }
}

/** The format that the QuranEnc and Tanzil files share, as one array of verses per surah. */
export const verseFileSchema = z
  .record(z.string(), z.array(z.object({ text: z.string(), footnotes: z.string().nullish() })))
  .transform((versesBySurahNumber) => Object.values(versesBySurahNumber));
