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
 * verse's lines in Amiri Quran against the frame's width.
 */
const SIZES = [
  { frame: 'star', lineCount: 1, maxLineLength: 13, scale: 1.6 },
  { frame: 'star', lineCount: 2, maxLineLength: 15, scale: 1.4 },
  { frame: 'star', lineCount: 3, maxLineLength: 19, scale: 1.05 },
  { frame: 'panel', lineCount: 4, maxLineLength: 25, scale: 1.25 },
  { frame: 'panel', lineCount: 5, maxLineLength: 31, scale: 1.03 },
  { frame: 'panel', lineCount: 6, maxLineLength: 37, scale: 0.88 },
  { frame: 'panel', lineCount: 7, maxLineLength: 44, scale: 0.8 },
] as const;

const PAUSE_MARK_PATTERN = /[\u06d6-\u06dc]$/;
/** A short particle, "and not" or "except". A line that ended with one would break its clause. */
const PARTICLE_PATTERN = /^(..|ولا|الا)$/;

/** Joins each particle to the word after it. */
function groupWords(words: string[]): string[] {
  return words
    .map((word) => {
      const isParticle =
        PARTICLE_PATTERN.test(normalizeArabic(word)) && !PAUSE_MARK_PATTERN.test(word);
      return word + (isParticle ? ' ' : '\n');
    })
    .join('')
    .trimEnd()
    .split('\n');
}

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

/** Breaks `words` into lines of similar length. Returns undefined when they fit no size. */
export function layOutWords(words: string[]): CalligraphyLayout | undefined {
  const groups = groupWords(words);
  const size = SIZES.find(({ lineCount, maxLineLength }) => {
    const lines = wrapWords(groups, maxLineLength);
    return lines.length <= lineCount && lines.every((line) => measureLine(line) <= maxLineLength);
  });
  if (!size) return undefined;
  let lineLength = 1;
  while (wrapWords(groups, lineLength).length > size.lineCount) lineLength += 1;
  return { frame: size.frame, scale: size.scale, lines: wrapWords(groups, lineLength) };
}
