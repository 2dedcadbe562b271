import { LINE_WIDTH } from '@companion/scripture/mushaf-format';

const MIN_WORD_GAP = 100;

interface JustifiedLine {
  scaleX: number;
  /** The left edge of each word before `scaleX`. The first word is the rightmost. */
  offsets: number[];
}

/** Fills `width`, centred on the page, by widening the gaps. Only a line wider than the page is compressed. */
export function justifyLine(wordWidths: number[], width = LINE_WIDTH): JustifiedLine {
  const textWidth = wordWidths.reduce((sum, wordWidth) => sum + wordWidth, 0);
  const gapCount = wordWidths.length - 1;
  const gap = gapCount === 0 ? 0 : Math.max(MIN_WORD_GAP, (width - textWidth) / gapCount);
  const naturalWidth = textWidth + gap * gapCount;
  let rightEdge = Math.max(naturalWidth, (LINE_WIDTH + naturalWidth) / 2);
  const offsets = wordWidths.map((wordWidth) => {
    const leftEdge = rightEdge - wordWidth;
    rightEdge = leftEdge - gap;
    return Math.round(leftEdge);
  });
  return { scaleX: Number(Math.min(1, LINE_WIDTH / naturalWidth).toFixed(4)), offsets };
}
