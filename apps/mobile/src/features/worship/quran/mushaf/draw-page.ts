import type {
  GlyphOutlines,
  MushafLine,
  MushafWord,
  ShapedText,
} from '@companion/scripture/mushaf-format';
import { SIDE_MARGIN } from './page-geometry';

/** A horizontal extent on the page, in font units from its left edge. */
export interface VerseExtent {
  verseId: number;
  left: number;
  width: number;
}

export interface DrawnWord extends VerseExtent, Pick<MushafWord, 'wordIndex'> {
  /** Relative to the left end of the line's baseline, before `scaleX`. */
  path: string;
}

export interface DrawnVerseLine {
  kind: 'verses';
  scaleX: number;
  words: DrawnWord[];
  /** The part of the line that each verse takes. */
  segments: VerseExtent[];
}

export type DrawnLine = { kind: 'title' | 'basmala'; path: string } | DrawnVerseLine;

/** An outline is relative to its first point, so placing a glyph transforms no coordinates. */
function createPath({ x, glyphs }: ShapedText, outlines: GlyphOutlines): string {
  const paths = glyphs.map(([glyphId, glyphX, glyphY]) => {
    const outline = outlines[glyphId];
    if (!outline) throw new RangeError(`outlines has no glyph ${glyphId}`);
    const [startX, startY, commands] = outline;
    return `M${x + glyphX + startX} ${glyphY + startY}${commands}`;
  });
  return paths.join('');
}

/** `words` run from right to left. */
function listSegments(words: DrawnWord[]): VerseExtent[] {
  const segmentsByVerseId = new Map<number, VerseExtent>();
  for (const word of words) {
    const { verseId, left } = word;
    const segment = segmentsByVerseId.get(verseId) ?? word;
    segmentsByVerseId.set(verseId, { verseId, left, width: segment.left + segment.width - left });
  }
  return [...segmentsByVerseId.values()];
}

export function drawPage(lines: MushafLine[], outlines: GlyphOutlines): DrawnLine[] {
  return lines.map((line) => {
    if (line.kind !== 'verses') return { kind: line.kind, path: createPath(line.text, outlines) };
    const words = line.words.map((word) => ({
      verseId: word.verseId,
      wordIndex: word.wordIndex,
      left: SIDE_MARGIN + word.x * line.scaleX,
      width: word.width * line.scaleX,
      path: createPath(word, outlines),
    }));
    return { kind: 'verses', scaleX: line.scaleX, words, segments: listSegments(words) };
  });
}
