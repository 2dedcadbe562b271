export const GRID_SIZES = [3, 4, 5] as const;
export type GridSize = (typeof GRID_SIZES)[number];

/** Width and height of every picture, in SVG units. */
export const PICTURE_SIZE = 300;
export const PICTURE_VIEW_BOX = `0 0 ${PICTURE_SIZE} ${PICTURE_SIZE}`;

type Cell = Record<'row' | 'column', number>;

/** Cells are indexed row by row. A piece has the index of the cell that it belongs in. */
export function listCellIndexes(gridSize: GridSize): number[] {
  return Array.from({ length: gridSize ** 2 }, (_, index) => index);
}

export function getCell(cellIndex: number, gridSize: GridSize): Cell {
  return { row: Math.floor(cellIndex / gridSize), column: cellIndex % gridSize };
}

/** The row and column counted from 1, for labels. */
export function getCellNumbers(cellIndex: number, gridSize: GridSize): Cell {
  const { row, column } = getCell(cellIndex, gridSize);
  return { row: row + 1, column: column + 1 };
}
