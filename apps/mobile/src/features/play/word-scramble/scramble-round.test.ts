import { LANGUAGES } from '@companion/contracts/language';
import fc from 'fast-check';
import seedrandom from 'seedrandom';
import {
  computeSpeedBonus,
  computeWordPoints,
  countStars,
  createScrambleRound,
  getCurrentPuzzle,
  reduceScrambleRound,
} from './scramble-round';
import { splitLetters } from './split-letters';
import { LEVELS, listWords } from './word-lists';

function createRound({ language = 'en', level = 1, seed = 0, seenIds = [] } = {}) {
  const words = listWords(language).filter((word) => word.level === level);
  return createScrambleRound(words, seenIds, seedrandom(String(seed)));
}

function placeLetter(round, letter) {
  const { tiles, placedIndexes } = getCurrentPuzzle(round);
  const tileIndex = tiles.findIndex(
    (tile, index) => tile === letter && !placedIndexes.includes(index),
  );
  return reduceScrambleRound(round, { type: 'placeTile', tileIndex });
}

function solvePuzzle(round, { word }) {
  return reduceScrambleRound(splitLetters(word.text).reduce(placeLetter, round), {
    type: 'advanceWord',
  });
}

function completeRound(round) {
  return round.puzzles.reduce(solvePuzzle, round);
}

it.each(LANGUAGES)('can be completed for every seed and level in %s', (language) => {
  const property = fc.property(fc.integer(), fc.constantFrom(...LEVELS), (seed, level) => {
    const round = completeRound(createRound({ language, level, seed }));

    expect(getCurrentPuzzle(round)).toBeUndefined();
    expect(computeWordPoints(round)).toBe(500 * level);
  });

  fc.assert(property, { seed: 9, numRuns: 100 });
});

it('does not advance past an unsolved word', () => {
  expect(reduceScrambleRound(createRound(), { type: 'advanceWord' }).puzzleIndex).toBe(0);
});

it('selects unseen words first', () => {
  const seenIds = createRound().puzzles.map(({ word }) => word.id);

  const { puzzles } = createRound({ seenIds });

  expect(puzzles.filter(({ word }) => seenIds.includes(word.id))).toEqual([]);
});

it.each([
  [0, 250],
  [150, 125],
  [900, 0],
])('gives 500 word points in %i seconds a bonus of %i', (elapsedSeconds, expectedBonus) => {
  expect(computeSpeedBonus(completeRound(createRound()), elapsedSeconds)).toBe(expectedBonus);
});

it.each([
  [[0, 0], 3],
  [[2, 2], 2],
  [[2, 3], 1],
])('rates the hint counts %j with %i stars', (hintCounts, expectedStarCount) => {
  expect(countStars({ puzzles: hintCounts.map((hintCount) => ({ hintCount })) })).toBe(
    expectedStarCount,
  );
});
