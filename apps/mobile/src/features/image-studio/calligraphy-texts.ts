import { localizedTextSchema, type LocalizedText } from '@companion/contracts/language';
import { getArabicVerses } from '@companion/scripture/quran-text';
import { parseQuranRef } from '@companion/scripture/source-ref';
import { z } from 'zod';
import entries from './content/calligraphy-texts.json';

const entrySchema = z.strictObject({
  ref: z.string(),
  /** Inclusive and counted from 1. A pause mark counts as a word. */
  excerpt: z
    .strictObject({ firstWord: z.int().positive(), lastWord: z.int().positive() })
    .optional(),
  firstLineWordCount: z.int().positive(),
  /** Our name for the text, not a translation of it. */
  title: localizedTextSchema,
});

export interface CalligraphyText {
  ref: string;
  surahNumber: number;
  verseNumber: number;
  isExcerpt: boolean;
  title: LocalizedText;
  /** The Arabic text on one or two lines, broken between its clauses. */
  lines: string[];
}

function resolveEntry({
  ref,
  excerpt,
  firstLineWordCount,
  title,
}: z.infer<typeof entrySchema>): CalligraphyText {
  const range = parseQuranRef(ref);
  const verse = range && getArabicVerses(range.surahNumber)[range.firstVerse - 1];
  if (!verse) throw new RangeError(`ref must name a verse, received ${ref}`);
  const words = verse.split(' ').slice((excerpt?.firstWord ?? 1) - 1, excerpt?.lastWord);
  const lines = [words.slice(0, firstLineWordCount), words.slice(firstLineWordCount)];
  return {
    ref,
    title,
    surahNumber: range.surahNumber,
    verseNumber: range.firstVerse,
    isExcerpt: excerpt !== undefined,
    lines: lines.map((lineWords) => lineWords.join(' ')).filter((line) => line !== ''),
  };
}

export function listCalligraphyTexts(): CalligraphyText[] {
  return z.array(entrySchema).parse(entries).map(resolveEntry);
}

export function getDefaultCalligraphyText(): CalligraphyText {
  return resolveEntry(entrySchema.parse(entries[0]));
}
