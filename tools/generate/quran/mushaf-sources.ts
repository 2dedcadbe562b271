import type { MushafScript } from '@companion/scripture/mushaf-format';
import { END_OF_VERSE_MARK } from '@companion/scripture/verse-words';
import { z } from 'zod';
import {
  listMissingFiles,
  readCorpusFile,
} from '../../../apps/server/src/corpus/import/corpus-files';

export const MUSHAF_FILES = {
  madani: {
    text: 'mushaf/madina-corpus.json',
    layout: 'mushaf/madina-layout-v2.json',
    font: 'mushaf/DigitalKhattV2.ttf',
  },
  indopak: {
    text: 'mushaf/indopak-corpus.json',
    layout: 'mushaf/indopak-layout.json',
    font: 'mushaf/DigitalKhattIndoPak.ttf',
  },
};

const textSchema = z.object({
  titles: z.array(z.string()),
  basmalas: z.array(z.string().nullable()),
  words: z.array(z.string()),
});

/** Word numbers are inclusive and count from 1. Only a line that is narrower than the page has a width. */
const lineSchema = z.union([
  z
    .tuple([z.enum(['surah_name', 'basmallah']), z.int()], z.int())
    .transform(([kind, surahNumber]) => ({ kind, surahNumber })),
  z.tuple([z.int(), z.int()], z.int()).transform(([firstWord, lastWord, width]) => ({
    kind: 'verses' as const,
    firstWord,
    lastWord,
    width,
  })),
]);

const layoutSchema = z.object({ pages: z.array(z.array(lineSchema)) });

export interface SourceWord {
  text: string;
  verseId: number;
  /** Absent for the end-of-verse marker. */
  wordIndex?: number;
}

export type SourceLine =
  | { kind: 'title' | 'basmala'; text: string }
  | { kind: 'verses'; words: SourceWord[]; width?: number };

export function hasMushafFiles(script: MushafScript, corpusDirectory: string): boolean {
  return listMissingFiles(corpusDirectory, Object.values(MUSHAF_FILES[script])).length === 0;
}

function numberWords(texts: string[]): SourceWord[] {
  let verseId = 1;
  let wordIndex = 0;
  return texts.map((text) => {
    if (!text.includes(END_OF_VERSE_MARK)) return { text, verseId, wordIndex: wordIndex++ };
    wordIndex = 0;
    return { text, verseId: verseId++ };
  });
}

export function readMushafPages(script: MushafScript, corpusDirectory: string): SourceLine[][] {
  const files = MUSHAF_FILES[script];
  const { titles, basmalas, words } = readCorpusFile(corpusDirectory, files.text, textSchema);
  const { pages } = readCorpusFile(corpusDirectory, files.layout, layoutSchema);
  const numberedWords = numberWords(words);

  function resolveLine(line: z.infer<typeof lineSchema>): SourceLine {
    if (line.kind === 'verses') {
      const lineWords = numberedWords.slice(line.firstWord - 1, line.lastWord);
      return { kind: 'verses', words: lineWords, width: line.width };
    }
    const isTitle = line.kind === 'surah_name';
    const text = (isTitle ? titles : basmalas)[line.surahNumber - 1];
    if (!text) throw new Error(`${files.text} has no ${line.kind} for surah ${line.surahNumber}`);
    return { kind: isTitle ? 'title' : 'basmala', text };
  }

  return pages.map((lines) => lines.map(resolveLine));
}

export function listPageWords(lines: SourceLine[]): SourceWord[] {
  return lines.flatMap((line) => (line.kind === 'verses' ? line.words : []));
}
