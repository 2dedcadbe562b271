import { computeStarCount, deductPenalty } from './scoring';

it.each([
  [0, 1000],
  [250, 750],
  [5000, 100],
])('turns a penalty of %i into a score of %i', (penalty, expectedScore) => {
  expect(deductPenalty(penalty)).toBe(expectedScore);
});

it.each([
  [0, 0],
  [100, 1],
  [549, 1],
  [550, 2],
  [799, 2],
  [800, 3],
])('awards a score of %i with %i stars', (score, expectedStarCount) => {
  expect(computeStarCount(score)).toBe(expectedStarCount);
});
