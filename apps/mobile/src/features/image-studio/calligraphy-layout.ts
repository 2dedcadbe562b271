import { normalizeArabic } from '@companion/text/arabic-normalization';

export interface CalligraphyLayout {
  frame: 'star' | 'panel';
  /** Of the verse's font, on a canvas of the reference size. */
  scale: number;
  lines: string[];
}

/** For a preset, whose one or two short lines are broken between its clauses. */
export const STAR_LAYOUT = { frame: 'star', scale: 1.5 } as const;

/**
 * Largest text first. `maxLineLength` is in letters and spaces, and was set by measuring every
 * verse's lines in Amiri Quran against the panel's width.
 */
const PANEL_SIZES = [
  { lineCount: 1, maxLineLength: 13, scale: 2.1 },
  { lineCount: 2, maxLineLength: 15, scale: 1.9 },
  { lineCount: 3, maxLineLength: 19, scale: 1.55 },
  { lineCount: 4, maxLineLength: 25, scale: 1.25 },
  { lineCount: 5, maxLineLength: 31, scale: 1.03 },
  { lineCount: 6, maxLineLength: 37, scale: 0.88 },
  { lineCount: 7, maxLineLength: 42, scale: 0.8 },
];

function measureLine(line: string): number {
  return normalizeArabic(line).length;
}

function wrapWords(words: string[], maxLineLength: number): string[] {
  const lines: string[] = [];
  for (const word of words) {
    const extendedLine = `${lines.at(-1)} ${word}`;
    if (lines.length > 0 && measureLine(extendedLine) <= maxLineLength)
      lines[lines.length - 1] = extendedLine;
    else lines.push(word);
  }
  return lines;
}

/** Breaks `words` into lines of similar length. Returns undefined when they fit no panel size. */
export function layOutWords(words: string[]): CalligraphyLayout | undefined {
  const size = PANEL_SIZES.find(
    ({ lineCount, maxLineLength }) => wrapWords(words, maxLineLength).length <= lineCount,
  );
  if (!size) return undefined;
  let lineLength = 1;
  while (wrapWords(words, lineLength).length > size.lineCount) lineLength += 1;
  return { frame: 'panel', scale: size.scale, lines: wrapWords(words, lineLength) };
}
