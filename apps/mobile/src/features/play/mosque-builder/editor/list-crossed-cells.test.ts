import { listCrossedCells } from './list-crossed-cells';

it.each([
  ['a point', { x: 5, y: 5 }, [0]],
  ['a horizontal line', { x: 45, y: 5 }, [0, 1, 2, 3, 4]],
  ['a vertical line', { x: 5, y: 25 }, [0, 7, 14]],
  ['a line that leaves the grid', { x: 500, y: 5 }, [0, 1, 2, 3, 4, 5, 6]],
])('lists the cells of %s', (_description, end, expectedIndexes) => {
  expect(listCrossedCells({ x: 5, y: 5 }, end, 10)).toEqual(expectedIndexes);
});
