import type { Footprint } from '../../../../ui/artwork/architecture-paths';
import type { Piece } from '../layout-pieces';

/** The side of a grid cell in drawing units. */
export const CELL_UNITS = 100;

/** In drawing order. `body` and `accent` follow the piece's colour; the others are constant. */
export const FILL_ROLES = ['body', 'light', 'accent', 'shade', 'opening', 'wood', 'gold'] as const;
export type FillRole = (typeof FILL_ROLES)[number];

/** Returns a clockwise path, so that overlapping outlines in one SVG path leave no holes. */
export type Outline = (footprint: Footprint) => string;

export interface Shape {
  fillRole: FillRole;
  outline: Outline;
  /** Distance of the shape's centre to the right of the piece's centre. Defaults to 0. */
  x?: number;
  /** Height of the shape's base above the piece's base. */
  y: number;
  width: number;
  height: number;
}

export type DrawPiece = (piece: Piece) => Shape[];

export function repeatAtOffsets(
  xOffsets: number[],
  { fillRole, outline, y, width, height }: Shape,
): Shape[] {
  return xOffsets.map((x) => ({ fillRole, outline, x, y, width, height }));
}
