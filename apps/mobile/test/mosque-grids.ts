import fc from 'fast-check';
import { getCollection } from '../src/database/collection-definition';
import { PLOTS } from '../src/features/play/mosque-builder/city-plan';
import { mosqueCollection } from '../src/features/play/mosque-builder/collections';
import {
  EMPTY_GRID,
  PAINT_COLORS,
  PART_VARIANTS,
  PARTS,
} from '../src/features/play/mosque-builder/mosque-grid';
import { parseGrid } from '../src/features/play/mosque-builder/templates';

const LEGEND = {
  W: { part: 'wall', variant: 'plaster', color: 'sand' },
  A: { part: 'arch', variant: 'door', color: 'sand' },
  D: { part: 'dome', variant: 'onion', color: 'turquoise' },
  R: { part: 'dome', variant: 'round', color: 'turquoise' },
  M: { part: 'minaret', variant: 'pencil', color: 'ivory' },
} as const;

/** `bottomRows` use the symbols of LEGEND. The rows above them are empty. */
export function createGrid(...bottomRows: string[]) {
  const cells = parseGrid(bottomRows, LEGEND);
  return [...EMPTY_GRID.slice(cells.length), ...cells];
}

/** One cell of each variant. */
export const ALL_CELLS = PARTS.flatMap((part) =>
  PART_VARIANTS[part].map((variant) => ({ part, variant, color: 'sand' })),
);

const cellArbitrary = fc
  .tuple(fc.constantFrom(...ALL_CELLS), fc.constantFrom(...PAINT_COLORS))
  .map(([cell, color]) => ({ ...cell, color }));

/** Favours empty cells and one dome and arch, so that merges are common. */
export const gridArbitrary = fc.array(
  fc.oneof(fc.constant(null), fc.constantFrom(LEGEND.D, LEGEND.D, LEGEND.A), cellArbitrary),
  { minLength: EMPTY_GRID.length, maxLength: EMPTY_GRID.length },
);

export const cellIndexArbitrary = fc.nat(EMPTY_GRID.length - 1);

/** Puts `mosque-0`, named "Mosque 0", on the first plot, and so on. */
export async function seedCity(database, mosqueCount: number) {
  await getCollection(database, mosqueCollection).bulkInsert(
    PLOTS.slice(0, mosqueCount).map((plot, index) => ({
      ...plot,
      id: `mosque-${index}`,
      name: `Mosque ${index}`,
      grid: createGrid('M.DDD.M', 'MWWWWWM', 'MWWAWWM'),
      updatedAt: new Date(index).toISOString(),
    })),
  );
}
