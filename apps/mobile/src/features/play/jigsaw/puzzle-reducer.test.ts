import fc from 'fast-check';
import seedrandom from 'seedrandom';
import { GRID_SIZES, listCellIndexes } from './grid';
import { computeScore, createPuzzle, isPuzzleComplete, reducePuzzle } from './puzzle-reducer';

const puzzle = createPuzzle(3, 3, seedrandom('puzzle'));

function placePiece(state, pieceIndex, cellIndex = pieceIndex) {
  return reducePuzzle(state, { type: 'placePiece', move: { pieceIndex, cellIndex } });
}

it('can be completed after any sequence of actions', () => {
  const index = fc.nat(24);
  const action = fc.record({
    type: fc.constantFrom('selectPiece', 'placePiece', 'rotateTray'),
    pieceIndex: index,
    move: fc
      .tuple(index, fc.nat(1))
      .map(([pieceIndex, offset]) => ({ pieceIndex, cellIndex: pieceIndex + offset })),
  });
  const property = fc.property(
    fc.constantFrom(...GRID_SIZES),
    fc.constantFrom(3, 6),
    fc.string(),
    fc.array(action, { maxLength: 200, size: 'max' }),
    (gridSize, slotCount, seed, actions) => {
      let state = actions.reduce(reducePuzzle, createPuzzle(gridSize, slotCount, seedrandom(seed)));

      for (let count = state.placedIndexes.length; count < gridSize ** 2; count += 1) {
        state = placePiece(state, state.tray.find(Number.isInteger));
      }

      expect(isPuzzleComplete(state)).toBe(true);
      expect(new Set(state.placedIndexes)).toEqual(new Set(listCellIndexes(gridSize)));
    },
  );
  fc.assert(property, { seed: 9, numRuns: 300 });
});

it('refills only the slot of a placed piece', () => {
  const { tray } = placePiece(puzzle, puzzle.tray[1]);

  expect(tray).toEqual([puzzle.tray[0], puzzle.queue[0], puzzle.tray[2]]);
});

it('counts a wrong cell as a mistake and keeps the piece in the tray', () => {
  const state = placePiece(puzzle, puzzle.tray[0], puzzle.tray[1]);

  expect(state).toMatchObject({ tray: puzzle.tray, placedIndexes: [], mistakeCount: 1 });
});

it('ignores a second placement of the same piece', () => {
  const state = placePiece(puzzle, puzzle.tray[0]);

  expect(placePiece(state, puzzle.tray[0])).toBe(state);
});

it('shows every piece as the tray rotates', () => {
  const secondState = reducePuzzle(puzzle, { type: 'rotateTray' });
  const thirdState = reducePuzzle(secondState, { type: 'rotateTray' });

  expect([...puzzle.tray, ...secondState.tray, ...thirdState.tray].sort()).toEqual(
    listCellIndexes(3),
  );
});

it('clears the selection when the tray rotates', () => {
  const state = reducePuzzle(puzzle, { type: 'selectPiece', pieceIndex: puzzle.tray[0] });

  expect(reducePuzzle(state, { type: 'rotateTray' }).selectedIndex).toBeUndefined();
});

it.each([
  [3, 0, 30, 870],
  [3, 2, 30, 830],
  [5, 0, 200, 2300],
  [3, 50, 3600, 180],
])(
  'scores size %i with %i mistakes in %i s as %i',
  (gridSize, mistakeCount, seconds, expectedScore) => {
    expect(computeScore({ ...puzzle, gridSize, mistakeCount }, seconds)).toBe(expectedScore);
  },
);
