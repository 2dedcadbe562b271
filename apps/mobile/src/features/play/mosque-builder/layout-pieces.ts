import {
  findMergedCell,
  listColumns,
  mergeCells,
  type MergedCell,
  type Region,
} from './merge-cells';
import {
  COLUMN_COUNT,
  getCell,
  getCellIndex,
  getCellPosition,
  isMasonry,
  ROW_COUNT,
  type MosqueGrid,
  type PaintColor,
  type Variant,
} from './mosque-grid';

/** What a piece touches. `roof` is the top cell of a stack of masonry. */
export type NeighborKind = 'sky' | 'ground' | 'masonry' | 'roof' | 'dome' | 'minaret' | 'support';

/** Everything that determines one drawing. All fields are primitive, so `memo` can compare them. */
export interface Piece extends Region {
  /** A `support` is the open arch that fills an empty cell under a part, in that part's colour. */
  variant: Variant | 'support';
  color: PaintColor;
  above: NeighborKind;
  below: NeighborKind;
  left: NeighborKind;
  right: NeighborKind;
}

const SUPPORT = { variant: 'support', columnSpan: 1, rowSpan: 1 } as const;

/** The object that covers `cellIndex`, or else the one that the support in that cell carries. */
export function findCoveringOrCarriedObject(
  mergedCells: MergedCell[],
  cellIndex: number,
): MergedCell | undefined {
  if (cellIndex < 0) return undefined;
  return (
    findMergedCell(mergedCells, cellIndex) ??
    findCoveringOrCarriedObject(mergedCells, cellIndex - COLUMN_COUNT)
  );
}

function classifyCell(
  grid: MosqueGrid,
  mergedCells: MergedCell[],
  cellIndex: number,
): NeighborKind {
  const { column, row } = getCellPosition(cellIndex);
  const part = findMergedCell(mergedCells, cellIndex)?.part;
  if (part === 'dome' || part === 'minaret') return part;
  if (part) return isMasonry(getCell(grid, column, row - 1)) ? 'masonry' : 'roof';
  return findCoveringOrCarriedObject(mergedCells, cellIndex) ? 'support' : 'sky';
}

export function layoutPieces(grid: MosqueGrid): Piece[] {
  const mergedCells = mergeCells(grid);
  const neighbors = grid.map((_, cellIndex) => classifyCell(grid, mergedCells, cellIndex));
  const supports = neighbors.flatMap((neighbor, cellIndex) => {
    const color = findCoveringOrCarriedObject(mergedCells, cellIndex)?.color;
    return neighbor === 'support' && color
      ? { ...SUPPORT, ...getCellPosition(cellIndex), color }
      : [];
  });

  function getNeighbor(column: number, row: number): NeighborKind {
    if (row === ROW_COUNT) return 'ground';
    const cellIndex = getCellIndex(column, row);
    return cellIndex === undefined ? 'sky' : (neighbors[cellIndex] ?? 'sky');
  }

  function findNeighborAbove(region: Region): NeighborKind {
    const candidates = listColumns(region).map((column) =>
      getNeighbor(column, region.row - region.rowSpan),
    );
    return candidates.find((neighbor) => neighbor !== 'sky') ?? 'sky';
  }

  return [...supports, ...mergedCells].map(
    ({ variant, color, column, row, columnSpan, rowSpan }) => ({
      variant,
      color,
      column,
      row,
      columnSpan,
      rowSpan,
      above: findNeighborAbove({ column, row, columnSpan, rowSpan }),
      below: getNeighbor(column, row + 1),
      left: getNeighbor(column - 1, row),
      right: getNeighbor(column + columnSpan, row),
    }),
  );
}
