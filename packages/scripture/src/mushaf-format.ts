// The format of the generated mushaf assets. Lengths are in font units, 1,000 to the em.

export const MUSHAF_SCRIPTS = ['madani', 'indopak'] as const;
export type MushafScript = (typeof MUSHAF_SCRIPTS)[number];

export const LINES_PER_PAGE = 15;
export const LINE_WIDTH = 16_200;
export const PAGES_PER_FILE = 10;

/** The first point, relative to the glyph's origin, and the relative SVG commands after it. */
export type GlyphOutline = [startX: number, startY: number, commands: string];
export type GlyphOutlines = Record<number, GlyphOutline>;

/** `x` is from the word's left edge and `y` is downwards from the baseline. */
export type PositionedGlyph = [glyphId: number, x: number, y: number];

export interface ShapedText {
  /** From the line's left edge, before the line's `scaleX`. */
  x: number;
  width: number;
  glyphs: PositionedGlyph[];
}

export interface MushafWord extends ShapedText {
  verseId: number;
  /** From 0 within the verse. Absent for the end-of-verse marker. */
  wordIndex?: number;
}

export type MushafLine =
  | { kind: 'title' | 'basmala'; text: ShapedText }
  | { kind: 'verses'; scaleX: number; words: MushafWord[] };
