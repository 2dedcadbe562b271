import { layoutPieces, type Piece } from '../layout-pieces';
import { COLUMN_COUNT, ROW_COUNT, type MosqueGrid } from '../mosque-grid';
import { ARCHES } from './arches';
import { DOMES } from './domes';
import { MINARETS } from './minarets';
import { getFill } from './palette';
import { CELL_UNITS, FILL_ROLES, type DrawPiece, type FillRole } from './shape';
import { drawSupport, WALLS } from './walls';

export const MOSQUE_WIDTH = COLUMN_COUNT * CELL_UNITS;
export const MOSQUE_HEIGHT = ROW_COUNT * CELL_UNITS;

/** One SVG path that holds every shape of one fillRole and fill. */
export interface Layer {
  key: string;
  fillRole: FillRole;
  fill: string;
  path: string;
}

const DRAW_FUNCTIONS: Record<Piece['variant'], DrawPiece> = {
  ...WALLS,
  ...ARCHES,
  ...DOMES,
  ...MINARETS,
  support: drawSupport,
};

/**
 * Returns the layers in drawing order, in the coordinates of the whole grid. Each SVG element is a
 * native view, so the element count depends on the number of colours and not on the number of parts.
 */
export function drawPieces(pieces: Piece[]): Layer[] {
  const layers = new Map<string, Layer>();
  for (const piece of pieces) {
    const centerX = (piece.column + piece.columnSpan / 2) * CELL_UNITS;
    const baseY = (piece.row + 1) * CELL_UNITS;
    for (const { fillRole, outline, x = 0, y, width, height } of DRAW_FUNCTIONS[piece.variant](
      piece,
    )) {
      const fill = getFill(fillRole, piece.color);
      const key = fillRole + fill;
      const layer = layers.get(key) ?? { key, fillRole, fill, path: '' };
      layer.path += outline({ x: centerX + x, y: baseY - y, width, height });
      layers.set(key, layer);
    }
  }
  return [...layers.values()].sort(
    (left, right) => FILL_ROLES.indexOf(left.fillRole) - FILL_ROLES.indexOf(right.fillRole),
  );
}

export function drawMosque(grid: MosqueGrid): Layer[] {
  return drawPieces(layoutPieces(grid));
}
