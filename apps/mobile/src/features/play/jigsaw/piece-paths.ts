import type { RandomSource } from '../../../ports/random-source';
import { getCell, listCellIndexes, PICTURE_SIZE, type GridSize } from './grid';

/** Width of the square that holds a piece with its tabs and outline, in cells. */
export const PIECE_EXTENT = 1.54;

/** 1 is a tab, -1 the socket that takes it, and 0 the straight border of the picture. */
type EdgeDirection = number;

/**
 * Cubic Bézier points of an edge as [along, outward], in cells. The curve is symmetric, so
 * neighbours that trace it in opposite directions meet exactly.
 */
const EDGE_POINTS = [
  [0.2, 0],
  [0.5, -0.07],
  [0.41, 0.07],
  [0.26, 0.3],
  [0.74, 0.3],
  [0.59, 0.07],
  [0.5, -0.07],
  [0.8, 0],
  [1, 0],
] as const;

type Corner = [column: number, row: number];

function createEdgePath(
  [startX, startY]: Corner,
  [endX, endY]: Corner,
  direction: EdgeDirection,
  cellSize: number,
): string {
  const [deltaX, deltaY] = [endX - startX, endY - startY];
  const points = EDGE_POINTS.map(([along, outward]) => {
    const x = startX + deltaX * along + deltaY * outward * direction;
    const y = startY + deltaY * along - deltaX * outward * direction;
    return `${(x * cellSize).toFixed(2)},${(y * cellSize).toFixed(2)}`;
  });
  return `C${points.join(' ')}`;
}

/** Cuts the picture at random. Each outline runs clockwise from its top-left corner, in SVG units. */
export function createPiecePaths(gridSize: GridSize, randomSource: RandomSource): string[] {
  const cellSize = PICTURE_SIZE / gridSize;
  const pickDirection = (): EdgeDirection => (randomSource() < 0.5 ? 1 : -1);
  const cells = listCellIndexes(gridSize).map((cellIndex) => {
    const { row, column } = getCell(cellIndex, gridSize);
    const right = column === gridSize - 1 ? 0 : pickDirection();
    const bottom = row === gridSize - 1 ? 0 : pickDirection();
    return { row, column, right, bottom };
  });

  return cells.map(({ row, column, right, bottom }, cellIndex) => {
    const top = -(cells[cellIndex - gridSize]?.bottom ?? 0);
    // In column 0 the previous cell ends the row above, so its right edge is straight.
    const left = -(cells[cellIndex - 1]?.right ?? 0);
    return [
      `M${column * cellSize},${row * cellSize}`,
      createEdgePath([column, row], [column + 1, row], top, cellSize),
      createEdgePath([column + 1, row], [column + 1, row + 1], right, cellSize),
      createEdgePath([column + 1, row + 1], [column, row + 1], bottom, cellSize),
      createEdgePath([column, row + 1], [column, row], left, cellSize),
      'Z',
    ].join('');
  });
}

export function getPieceViewBox(pieceIndex: number, gridSize: GridSize): string {
  const { row, column } = getCell(pieceIndex, gridSize);
  const margin = (PIECE_EXTENT - 1) / 2;
  return [column - margin, row - margin, PIECE_EXTENT, PIECE_EXTENT]
    .map((cellCount) => (cellCount * PICTURE_SIZE) / gridSize)
    .join(' ');
}
