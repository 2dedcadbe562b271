import {
  COLUMN_COUNT,
  getCell,
  getCellPosition,
  ROW_COUNT,
  type Cell,
  type MosqueGrid,
} from './mosque-grid';

/** A rectangle of cells. It extends right from `column` and up from `row`. */
export interface Region {
  column: number;
  row: number;
  columnSpan: number;
  rowSpan: number;
}

export type MergedCell = Cell & Region;

const MAX_ARCH_ROW_SPAN = 3;

/** The symmetric group of domes that a run too long for one dome forms, by run length. */
const DOME_GROUP_SPANS: Record<number, number[]> = {
  4: [1, 2, 1],
  5: [1, 3, 1],
  6: [2, 2, 2],
  7: [2, 3, 2],
};

export function containsCell(region: Region, column: number, row: number): boolean {
  return (
    column >= region.column &&
    column < region.column + region.columnSpan &&
    row <= region.row &&
    row > region.row - region.rowSpan
  );
}

/** Returns the object that is drawn over `cellIndex`. */
export function findMergedCell(
  mergedCells: MergedCell[],
  cellIndex: number,
): MergedCell | undefined {
  const { column, row } = getCellPosition(cellIndex);
  return mergedCells.find((region) => containsCell(region, column, row));
}

export function listColumns({
  column,
  columnSpan,
}: Pick<Region, 'column' | 'columnSpan'>): number[] {
  return Array.from({ length: columnSpan }, (_, offset) => column + offset);
}

/** Returns the first offset from 1 that `isIncluded` rejects, or `maxSpan`. */
function measureSpan(maxSpan: number, isIncluded: (offset: number) => boolean): number {
  let span = 1;
  while (span < maxSpan && isIncluded(span)) span++;
  return span;
}

/** A wide dome rises into the free rows above it. With no such row, it stays as small domes. */
function raiseDome(grid: MosqueGrid, column: number, row: number, columnSpan: number): Region[] {
  const variant = getCell(grid, column, row)?.variant;
  const columns = listColumns({ column, columnSpan });
  const rowSpan = measureSpan(Math.min(columnSpan, row + 1), (offset) =>
    columns
      .map((domeColumn) => getCell(grid, domeColumn, row - offset))
      .every((cell) => !cell || cell.variant === variant),
  );
  if (rowSpan > 1) return [{ column, row, columnSpan, rowSpan }];
  return columns.map((domeColumn) => ({ column: domeColumn, row, columnSpan: 1, rowSpan }));
}

function splitDomeRun(grid: MosqueGrid, column: number, row: number, runLength: number): Region[] {
  const regions: Region[] = [];
  let nextColumn = column;
  for (const columnSpan of DOME_GROUP_SPANS[runLength] ?? [runLength]) {
    regions.push(...raiseDome(grid, nextColumn, row, columnSpan));
    nextColumn += columnSpan;
  }
  return regions;
}

/**
 * Groups the cells into disjoint regions that are each drawn as one object: domes of one variant
 * merge sideways, and arches of one variant merge upwards. Colour has no effect on the regions.
 */
export function mergeCells(grid: MosqueGrid): MergedCell[] {
  const mergedCells: MergedCell[] = [];

  function getUnmergedCell(column: number, row: number): Cell | null {
    const isMerged = mergedCells.some((region) => containsCell(region, column, row));
    return isMerged ? null : getCell(grid, column, row);
  }

  function findRegions({ part, variant }: Cell, column: number, row: number): Region[] {
    if (part === 'dome') {
      const runLength = measureSpan(
        COLUMN_COUNT,
        (offset) => getUnmergedCell(column + offset, row)?.variant === variant,
      );
      return splitDomeRun(grid, column, row, runLength);
    }
    const rowSpan = measureSpan(
      part === 'arch' ? MAX_ARCH_ROW_SPAN : 1,
      (offset) => getCell(grid, column, row - offset)?.variant === variant,
    );
    return [{ column, row, columnSpan: 1, rowSpan }];
  }

  for (let row = ROW_COUNT - 1; row >= 0; row--) {
    for (let column = 0; column < COLUMN_COUNT; column++) {
      const cell = getUnmergedCell(column, row);
      if (!cell) continue;
      for (const region of findRegions(cell, column, row)) {
        mergedCells.push({ ...(getCell(grid, region.column, row) ?? cell), ...region });
      }
    }
  }
  return mergedCells;
}
