import {
  LINE_WIDTH,
  type GlyphOutline,
  type GlyphOutlines,
  type MushafLine,
  type PositionedGlyph,
  type ShapedText,
} from '@companion/scripture/mushaf-format';
import * as harfbuzz from 'harfbuzzjs';
import svgPath from 'svgpath';
import { justifyLine } from './justify-line';
import type { SourceLine } from './mushaf-sources';

const FIRST_POINT_PATTERN = /^M(-?\d+) ?(-?\d+)(.+)$/;

interface ShapedMushaf {
  outlines: GlyphOutlines;
  pages: MushafLine[][];
}

/** Returns undefined for a glyph without ink. */
function readOutline(font: harfbuzz.Font, glyphId: number): GlyphOutline | undefined {
  const path = svgPath(font.glyphToPath(glyphId)).scale(1, -1).round(0).rel().toString();
  if (path === '') return undefined;
  const [, startX, startY, commands] = FIRST_POINT_PATTERN.exec(path) ?? [];
  if (!commands) throw new Error(`The path of glyph ${glyphId} must start with a point: ${path}`);
  return [Number(startX), Number(startY), commands];
}

/** Shapes ahead of time, because CoreText misplaces the marks of these fonts and native text clips them. */
export function shapeMushaf(pages: SourceLine[][], fontData: Uint8Array): ShapedMushaf {
  const font = new harfbuzz.Font(new harfbuzz.Face(new harfbuzz.Blob(fontData)));
  const buffer = new harfbuzz.Buffer();
  const outlines: GlyphOutlines = {};
  const shapesByText = new Map<string, Omit<ShapedText, 'x'>>();

  function shapeText(text: string): Omit<ShapedText, 'x'> {
    buffer.reset();
    buffer.addText(text);
    buffer.setDirection(harfbuzz.Direction.RTL);
    buffer.setScript('Arab');
    buffer.setLanguage('ar');
    harfbuzz.shape(font, buffer);

    const glyphs: PositionedGlyph[] = [];
    let width = 0;
    for (const glyph of buffer.getGlyphInfosAndPositions()) {
      const { codepoint: glyphId, xOffset = 0, yOffset = 0, xAdvance = 0 } = glyph;
      if (glyphId === 0) throw new Error(`The font lacks a character of "${text}"`);
      const outline = outlines[glyphId] ?? readOutline(font, glyphId);
      if (outline) {
        outlines[glyphId] = outline;
        glyphs.push([glyphId, width + xOffset, -yOffset]);
      }
      width += xAdvance;
    }
    return { width, glyphs };
  }

  function getShape(text: string): Omit<ShapedText, 'x'> {
    const shape = shapesByText.get(text) ?? shapeText(text);
    shapesByText.set(text, shape);
    return shape;
  }

  function shapeLine(line: SourceLine): MushafLine {
    if (line.kind !== 'verses') {
      const shape = getShape(line.text);
      return { kind: line.kind, text: { ...shape, x: Math.round((LINE_WIDTH - shape.width) / 2) } };
    }
    const words = line.words.map(({ text, ...word }) => ({ ...word, ...getShape(text) }));
    const wordWidths = words.map(({ width }) => width);
    const { scaleX, offsets } = justifyLine(wordWidths, line.width);
    return {
      kind: 'verses',
      scaleX,
      words: words.map((word, index) => ({ ...word, x: offsets[index] ?? 0 })),
    };
  }

  return { pages: pages.map((lines) => lines.map(shapeLine)), outlines };
}
