import { expect, it } from 'vitest';
import { isHeirRelevant } from './relevant-heirs';

it.each([
  ['fullBrother', { son: 1 }, false],
  ['fullBrother', { father: 1 }, false],
  ['fullBrother', { father: 1, mother: 1 }, true],
  ['fathersMother', { father: 1 }, true],
  ['fullUncle', { husband: 1, fullSister: 1 }, false],
  ['paternalBrother', { husband: 1, fullSister: 1 }, true],
  ['wife', { husband: 1 }, false],
])('finds the relevance of %s beside %o to be %s', (heir, counts, isRelevant) => {
  expect(isHeirRelevant(heir, counts)).toBe(isRelevant);
});
