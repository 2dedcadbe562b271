import * as harfbuzz from 'harfbuzzjs';

/** In em. `top` and `bottom` are measured from the centre of the line, `side` beyond the advance. */
interface InkExtent {
  top: number;
  bottom: number;
  side: number;
}

/** Returns a function that shapes right-to-left text as a phone does and measures its ink. */
export function createInkMeter(fontData: Uint8Array): (text: string) => InkExtent {
  const face = new harfbuzz.Face(new harfbuzz.Blob(fontData));
  const font = new harfbuzz.Font(face);
  const buffer = new harfbuzz.Buffer();
  const { ascender, descender } = font.hExtents();
  // React Native adds half of the leading above the ascender and half below the descender.
  const lineCenter = (ascender + descender) / 2;

  return (text) => {
    buffer.reset();
    buffer.addText(text);
    buffer.guessSegmentProperties();
    harfbuzz.shape(font, buffer);

    const ink = { top: lineCenter, bottom: lineCenter, left: 0, right: 0 };
    let advance = 0;
    for (const glyph of buffer.getGlyphInfosAndPositions()) {
      const { codepoint: glyphId, xOffset = 0, yOffset = 0, xAdvance = 0 } = glyph;
      const extents = font.glyphExtents(glyphId);
      if (extents) {
        const left = advance + xOffset + extents.xBearing;
        const top = yOffset + extents.yBearing;
        ink.top = Math.max(ink.top, top);
        ink.bottom = Math.min(ink.bottom, top + extents.height);
        ink.left = Math.min(ink.left, left);
        ink.right = Math.max(ink.right, left + extents.width);
      }
      advance += xAdvance;
    }
    return {
      top: (ink.top - lineCenter) / face.upem,
      bottom: (lineCenter - ink.bottom) / face.upem,
      side: Math.max(-ink.left, ink.right - advance) / face.upem,
    };
  };
}
