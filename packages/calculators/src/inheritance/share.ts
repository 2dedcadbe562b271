import { sumFractions, type Fraction } from '../fractions';
import { countHeirs, type Heir, type HeirCounts } from './heirs';

export type ShareRule =
  | 'husband'
  | 'wife'
  | 'motherThird'
  | 'motherSixth'
  | 'umar'
  | 'grandmother'
  | 'grandmotherWithFather'
  | 'fatherSixth'
  | 'sixthAndResidue'
  | 'daughters'
  | 'sisters'
  | 'completingSixth'
  | 'maternalSiblings'
  | 'residue'
  | 'childrenResidue'
  | 'siblingsResidue'
  | 'sistersWithDaughters'
  | 'grandfatherWithSiblings'
  | 'siblingsWithGrandfather'
  | 'akdariyya'
  | 'malikiyya'
  | 'mushtaraka';

export interface Share {
  heir: Heir;
  /** Of the net estate, for all heirs of this kind together. */
  fraction: Fraction;
  rule: ShareRule;
}

export function sumShares(shares: Share[]): Fraction {
  return sumFractions(shares.map(({ fraction }) => fraction));
}

export function divideEqually(
  total: Fraction,
  heirs: readonly Heir[],
  counts: HeirCounts,
  rule: ShareRule,
): Share[] {
  return heirs
    .filter((heir) => counts[heir])
    .map((heir) => ({
      heir,
      fraction: total.mul(countHeirs(counts, [heir])).div(countHeirs(counts, heirs)),
      rule,
    }));
}

/** Gives each male twice as much as each female. */
export function divideTwoToOne(
  total: Fraction,
  [male, female]: readonly [Heir, Heir],
  counts: HeirCounts,
  rule: ShareRule,
): Share[] {
  const portionCounts = { [male]: 2 * countHeirs(counts, [male]), [female]: counts[female] };
  return divideEqually(total, [male, female], portionCounts, rule);
}
