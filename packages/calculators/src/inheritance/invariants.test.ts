import { SCHOOLS } from '@companion/contracts/school';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { Fraction, sumFractions } from '../fractions';
import { getRuleSource } from '../rule-sources';
import { areDivisionsEqual, computeShares } from './compute-shares';
import { allocateAmounts } from './estate';
import { findExcluder } from './exclusion';
import { getMaxCount, HEIRS } from './heirs';
import { isHeirRelevant } from './relevant-heirs';
import { sumShares } from './share';

const familyArbitrary = fc
  .array(fc.tuple(fc.constantFrom(...HEIRS), fc.integer({ min: 1, max: 4 })), { maxLength: 9 })
  .map((entries) =>
    Object.fromEntries(entries.map(([heir, count]) => [heir, Math.min(count, getMaxCount(heir))])),
  )
  .filter((family) => !(family.husband && family.wife));

function assertForFamilies(assertion) {
  fc.assert(fc.property(familyArbitrary, fc.constantFrom(...SCHOOLS), assertion), { numRuns: 300 });
}

it('sums the shares and the remainder to one', () => {
  assertForFamilies((family, school) => {
    const { shares, remainder } = computeShares(family, school);

    expect(sumShares(shares).add(remainder).toFraction()).toBe('1');
  });
});

it('leaves a remainder only when there is no blood relative', () => {
  assertForFamilies((family, school) => {
    const hasBloodRelative = Object.keys(family).some(
      (heir) => heir !== 'husband' && heir !== 'wife',
    );

    expect(computeShares(family, school).remainder.equals(0)).toBe(hasBloodRelative);
  });
});

it('gives no share to an excluded heir', () => {
  assertForFamilies((family, school) => {
    const { shares } = computeShares(family, school);

    expect(shares.filter(({ heir }) => findExcluder(heir, family, school))).toEqual([]);
  });
});

it('cites a manual of the school for every share', () => {
  assertForFamilies((family, school) => {
    const { shares } = computeShares(family, school);

    expect(shares.filter(({ rule }) => !getRuleSource(rule).positions[school])).toEqual([]);
  });
});

it('gives the same shares when only the relevant heirs are entered, in order', () => {
  assertForFamilies((family, school) => {
    const enteredCounts = {};
    for (const heir of HEIRS) {
      if (family[heir] && isHeirRelevant(heir, enteredCounts)) enteredCounts[heir] = family[heir];
    }

    expect(
      areDivisionsEqual(computeShares(enteredCounts, school), computeShares(family, school)),
    ).toBe(true);
  });
});

it('allocates whole cents that sum to the estate', () => {
  assertForFamilies((family, school) => {
    const { shares, remainder } = computeShares(family, school);

    const amounts = allocateAmounts(
      new Fraction('1000.01'),
      [...shares.map(({ fraction }) => fraction), remainder],
      2,
    );

    expect(sumFractions(amounts.map((amount) => amount.floor(2))).toString()).toBe('1000.01');
  });
});
