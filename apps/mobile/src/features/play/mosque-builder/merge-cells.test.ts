import fc from 'fast-check';
import { createGrid, gridArbitrary } from '../../../../test/mosque-grids';
import { containsCell, mergeCells } from './merge-cells';
import { getCellPosition } from './mosque-grid';

it.each([
  ['...D...', [1]],
  ['..DDD..', [3]],
  ['.DDDDD.', [1, 3, 1]],
  ['DDDDDDD', [2, 3, 2]],
  ['DD.DDR.', [2, 2, 1]],
])('merges the domes %s into widths %j', (row, expectedSpans) => {
  expect(mergeCells(createGrid(row)).map(({ columnSpan }) => columnSpan)).toEqual(expectedSpans);
});

it('keeps domes small when a wall leaves them no headroom', () => {
  const mergedCells = mergeCells(createGrid('W......', 'DD.....'));

  expect(mergedCells.map(({ columnSpan }) => columnSpan)).toEqual([1, 1, 1]);
});

it('merges stacked arches into one tall arch', () => {
  expect(mergeCells(createGrid('A......', 'A......'))).toMatchObject([{ rowSpan: 2 }]);
});

it('draws every built cell in exactly one region', () => {
  fc.assert(
    fc.property(gridArbitrary, (grid) => {
      const regions = mergeCells(grid);
      return grid.every((cell, cellIndex) => {
        const { column, row } = getCellPosition(cellIndex);
        const regionCount = regions.filter((region) => containsCell(region, column, row)).length;
        return cell ? regionCount === 1 : regionCount <= 1;
      });
    }),
    { seed: 1, numRuns: 300 },
  );
});
