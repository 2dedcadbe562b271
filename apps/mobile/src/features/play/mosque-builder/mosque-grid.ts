export const COLUMN_COUNT = 7;
export const ROW_COUNT = 6;

export const PARTS = ['wall', 'arch', 'dome', 'minaret'] as const;
export type Part = (typeof PARTS)[number];

export const PART_VARIANTS = {
  wall: ['plaster', 'brick', 'striped', 'tiled'],
  arch: ['door', 'horseshoe', 'scalloped', 'window'],
  dome: ['onion', 'round', 'ribbed', 'tiered'],
  minaret: ['pencil', 'pavilion', 'square', 'spiral'],
} as const;
export type Variant<OfPart extends Part = Part> = (typeof PART_VARIANTS)[OfPart][number];

export const PAINT_COLORS = [
  'ivory',
  'sand',
  'gold',
  'turquoise',
  'green',
  'red',
  'blue',
  'pink',
  'orange',
  'purple',
  'teal',
  'lime',
] as const;
export type PaintColor = (typeof PAINT_COLORS)[number];

export interface Cell {
  part: Part;
  variant: Variant;
  color: PaintColor;
}

/** Row-major from the top left. An empty cell is null. */
export type MosqueGrid = readonly (Cell | null)[];

export const EMPTY_GRID: MosqueGrid = Array.from({ length: COLUMN_COUNT * ROW_COUNT }, () => null);

/** Returns undefined when `column` or `row` is outside the grid. */
export function getCellIndex(column: number, row: number): number | undefined {
  'worklet';
  const isInside = column >= 0 && column < COLUMN_COUNT && row >= 0 && row < ROW_COUNT;
  return isInside ? row * COLUMN_COUNT + column : undefined;
}

export function getCellPosition(cellIndex: number): { column: number; row: number } {
  return { column: cellIndex % COLUMN_COUNT, row: Math.floor(cellIndex / COLUMN_COUNT) };
}

export function getCell(grid: MosqueGrid, column: number, row: number): Cell | null {
  const cellIndex = getCellIndex(column, row);
  return cellIndex === undefined ? null : (grid[cellIndex] ?? null);
}

export function isMasonry(cell: Cell | null): boolean {
  return cell?.part === 'wall' || cell?.part === 'arch';
}

/** A complete mosque has a hall (a wall or an arch) and a skyline (a dome or a minaret). */
export function findMissingSection(grid: MosqueGrid): 'hall' | 'skyline' | undefined {
  if (!grid.some(isMasonry)) return 'hall';
  if (!grid.some((cell) => cell && !isMasonry(cell))) return 'skyline';
  return undefined;
}
