import {
  computePuzzlePoints,
  getPuzzleStatus,
  listPlacedLetters,
  reducePuzzle,
} from './word-puzzle';

const HINT = { type: 'revealLetter' };

function applyActions(...actions) {
  return actions.reduce(reducePuzzle, {
    word: { id: 'MOON', text: 'MOON', level: 1, clue: 'A clue' },
    tiles: ['O', 'N', 'O', 'M'],
    placedIndexes: [],
    lockedCount: 0,
    hintCount: 0,
  });
}

function placeTiles(...tileIndexes) {
  return tileIndexes.map((tileIndex) => ({ type: 'placeTile', tileIndex }));
}

it.each([[[3, 0, 2, 1]], [[3, 2, 0, 1]]])(
  'accepts repeated letters in the order %j',
  (tileIndexes) => {
    expect(getPuzzleStatus(applyActions(...placeTiles(...tileIndexes)))).toBe('solved');
  },
);

it('ignores a tile that is already placed', () => {
  expect(listPlacedLetters(applyActions(...placeTiles(3, 3)))).toEqual(['M']);
});

it('replaces the letters after the correct prefix with a hint', () => {
  expect(listPlacedLetters(applyActions(...placeTiles(3, 0, 1, 2), HINT))).toEqual(['M', 'O', 'O']);
});

it.each([{ type: 'clearLetters' }, { type: 'removeLetter', slotIndex: 0 }])(
  'keeps a hinted letter after $type',
  (action) => {
    expect(listPlacedLetters(applyActions(HINT, action))).toEqual(['M']);
  },
);

it('ignores a hint for a solved word', () => {
  expect(applyActions(...placeTiles(3, 0, 2, 1), HINT).hintCount).toBe(0);
});

it.each([
  [0, 100],
  [1, 75],
  [4, 0],
])('scores a four-letter word with %i hints as %i points', (hintCount, expectedPoints) => {
  expect(computePuzzlePoints(applyActions(...Array(hintCount).fill(HINT)))).toBe(expectedPoints);
});
