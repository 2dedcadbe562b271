import { LINE_WIDTH, LINES_PER_PAGE } from '@companion/scripture/mushaf-format';

// Lengths are in font units.
export const SIDE_MARGIN = 640;
export const PAGE_WIDTH = LINE_WIDTH + 2 * SIDE_MARGIN;
/** From the middle of a line down to its baseline. */
export const BASELINE_OFFSET = 380;
/** Holds the marks that rise above the first line and fall below the last. */
const VERTICAL_MARGIN = 480;
const LINE_HEIGHT = { min: 1800, max: 2200 };

export interface PageGeometry {
  /** Density-independent pixels for each font unit. */
  scale: number;
  height: number;
  lineHeight: number;
}

/** Fits a whole page into an area, and spreads its lines when the area is tall. */
export function computePageGeometry(areaWidth: number, areaHeight: number): PageGeometry {
  const minHeight = LINES_PER_PAGE * LINE_HEIGHT.min + 2 * VERTICAL_MARGIN;
  const scale = Math.min(areaWidth / PAGE_WIDTH, areaHeight / minHeight);
  const height = areaHeight / scale;
  const lineHeight = Math.min(LINE_HEIGHT.max, (height - 2 * VERTICAL_MARGIN) / LINES_PER_PAGE);
  return { scale, height, lineHeight };
}

/** The lines are centred vertically, which matters on the short first and last pages. */
export function getLineTop(
  { height, lineHeight }: PageGeometry,
  lineIndex: number,
  lineCount: number,
): number {
  return height / 2 + (lineIndex - lineCount / 2) * lineHeight;
}
