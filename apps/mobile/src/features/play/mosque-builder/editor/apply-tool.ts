import { findCoveringOrCarriedObject } from '../layout-pieces';
import { containsCell, findMergedCell, mergeCells, type Region } from '../merge-cells';
import { getCellPosition, type Cell, type MosqueGrid, type PaintColor } from '../mosque-grid';

export type Tool =
  { kind: 'build'; cell: Cell } | { kind: 'paint'; color: PaintColor } | { kind: 'erase' };

/** Replaces every cell of the object in `region`, such as a wide dome. */
function updateObject(
  grid: MosqueGrid,
  region: Region | undefined,
  updateCell: (cell: Cell) => Cell | null,
): MosqueGrid {
  if (!region) return grid;
  return grid.map((cell, index) => {
    const { column, row } = getCellPosition(index);
    return cell && containsCell(region, column, row) ? updateCell(cell) : cell;
  });
}

function paintObject(grid: MosqueGrid, cellIndex: number, color: PaintColor): MosqueGrid {
  const region = findCoveringOrCarriedObject(mergeCells(grid), cellIndex);
  return updateObject(grid, region, (cell) => ({ ...cell, color }));
}

function computeGrid(grid: MosqueGrid, cellIndex: number, tool: Tool): MosqueGrid {
  switch (tool.kind) {
    case 'build': {
      const builtGrid = grid.map((cell, index) => (index === cellIndex ? tool.cell : cell));
      return paintObject(builtGrid, cellIndex, tool.cell.color);
    }
    case 'paint':
      return paintObject(grid, cellIndex, tool.color);
    case 'erase':
      return updateObject(grid, findMergedCell(mergeCells(grid), cellIndex), () => null);
  }
}

/** Returns `grid` itself when `tool` changes no cell. */
export function applyTool(grid: MosqueGrid, cellIndex: number, tool: Tool): MosqueGrid {
  const nextGrid = computeGrid(grid, cellIndex, tool);
  const hasChanged = nextGrid.some(
    (cell, index) => cell?.variant !== grid[index]?.variant || cell?.color !== grid[index]?.color,
  );
  return hasChanged ? nextGrid : grid;
}
