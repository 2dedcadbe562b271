import fc from 'fast-check';
import { cellIndexArbitrary, createGrid, gridArbitrary } from '../../../../../test/mosque-grids';
import { layoutPieces } from '../layout-pieces';
import { EMPTY_GRID, getCellIndex } from '../mosque-grid';
import { applyTool } from './apply-tool';

const WIDE_DOME = createGrid('DDD....');
const DOME_TIP_INDEX = getCellIndex(1, 3);
const PINK_BRUSH = { kind: 'paint', color: 'pink' } as const;

it('paints a wide dome from a cell that it rises into', () => {
  const grid = applyTool(WIDE_DOME, DOME_TIP_INDEX, PINK_BRUSH);

  expect(grid.flatMap((cell) => cell?.color ?? [])).toEqual(['pink', 'pink', 'pink']);
});

it('paints a support together with the part that it carries', () => {
  const grid = applyTool(createGrid('D......', '.......'), getCellIndex(0, 5), PINK_BRUSH);

  expect(layoutPieces(grid).map(({ color }) => color)).toEqual(['pink', 'pink']);
});

it('erases a wide dome as a whole', () => {
  expect(applyTool(WIDE_DOME, DOME_TIP_INDEX, { kind: 'erase' })).toEqual(EMPTY_GRID);
});

it('returns the same grid when the sky is painted', () => {
  expect(applyTool(WIDE_DOME, 0, PINK_BRUSH)).toBe(WIDE_DOME);
});

it('never changes a part when it paints', () => {
  fc.assert(
    fc.property(gridArbitrary, cellIndexArbitrary, (grid, cellIndex) => {
      const paintedGrid = applyTool(grid, cellIndex, PINK_BRUSH);
      expect(paintedGrid.map((cell) => cell?.variant)).toEqual(grid.map((cell) => cell?.variant));
    }),
    { seed: 1 },
  );
});
