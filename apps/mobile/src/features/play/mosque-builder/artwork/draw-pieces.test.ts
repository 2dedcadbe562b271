import fc from 'fast-check';
import { ALL_CELLS, gridArbitrary } from '../../../../../test/mosque-grids';
import { EMPTY_GRID } from '../mosque-grid';
import { drawMosque } from './draw-pieces';

it('draws every variant differently', () => {
  const drawings = ALL_CELLS.map((cell) =>
    JSON.stringify(drawMosque([...EMPTY_GRID.slice(1), cell])),
  );

  expect(new Set(drawings).size).toBe(16);
});

it('needs two paths for each colour and at most six more, whatever the number of parts', () => {
  fc.assert(
    fc.property(gridArbitrary, (grid) => {
      const colorCount = new Set(grid.flatMap((cell) => cell?.color ?? [])).size;
      expect(drawMosque(grid).length).toBeLessThanOrEqual(2 * colorCount + 6);
    }),
    { seed: 1 },
  );
});

it('writes only path commands and finite decimal numbers', () => {
  fc.assert(
    fc.property(gridArbitrary, (grid) =>
      drawMosque(grid).every(({ path }) => /^[MLHVCQZlhva\d .-]+$/.test(path)),
    ),
    { seed: 1 },
  );
});
