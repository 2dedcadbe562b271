import type { School } from '@companion/contracts/school';
import { Fraction, getMaximum, getMinimum, ONE, ZERO } from '../fractions';
import { getWomensFraction, SIXTH } from './fixed-shares';
import {
  countHeirs,
  DESCENDANTS,
  FULL_SIBLINGS,
  GRANDMOTHERS,
  hasAnyHeir,
  MATERNAL_SIBLINGS,
  PATERNAL_SIBLINGS,
  SIBLINGS,
  type HeirCounts,
} from './heirs';
import { divideTwoToOne, sumShares, type Share } from './share';

/** A husband, a mother and one full or paternal sister. */
function isAkdariyya(relatives: HeirCounts): boolean {
  return (
    countHeirs(relatives, ['husband', 'mother']) === 2 &&
    !hasAnyHeir(relatives, DESCENDANTS) &&
    countHeirs(relatives, SIBLINGS) === 1 &&
    hasAnyHeir(relatives, ['fullSister', 'paternalSister'])
  );
}

/**
 * Al-Malikiyya and its counterpart with a full brother: without the grandfather, the maternal
 * siblings whom he excludes would have left no residue for the brothers.
 */
function isMalikiyya(relatives: HeirCounts): boolean {
  return (
    hasAnyHeir(relatives, ['husband']) &&
    hasAnyHeir(relatives, ['mother', ...GRANDMOTHERS]) &&
    !hasAnyHeir(relatives, DESCENDANTS) &&
    countHeirs(relatives, MATERNAL_SIBLINGS) >= 2 &&
    hasAnyHeir(
      relatives,
      relatives.fullSister ? ['fullBrother'] : ['fullBrother', 'paternalBrother'],
    )
  );
}

/** Paternal siblings keep only what exceeds the fixed share of full sisters. */
function divideAmongSiblings(total: Fraction, relatives: HeirCounts): Share[] {
  const rule = 'siblingsWithGrandfather';
  if (relatives.fullBrother) return divideTwoToOne(total, FULL_SIBLINGS, relatives, rule);
  const fullSistersFraction = relatives.fullSister
    ? getMinimum(total, getWomensFraction(relatives.fullSister))
    : ZERO;
  return [
    { heir: 'fullSister', fraction: fullSistersFraction, rule },
    ...divideTwoToOne(total.sub(fullSistersFraction), PATERNAL_SIBLINGS, relatives, rule),
  ];
}

/**
 * The shares of a grandfather and of full or paternal siblings, by Zayd ibn Thabit's method, which
 * all schools but the Hanafi follow. They are before awl, and some may be zero.
 */
export function listGrandfatherShares(
  primaryShares: Share[],
  relatives: HeirCounts,
  school: School,
): Share[] {
  if (isAkdariyya(relatives)) {
    const sister = relatives.fullSister ? 'fullSister' : 'paternalSister';
    return divideTwoToOne(
      SIXTH.add(new Fraction(1, 2)),
      ['fathersFather', sister],
      relatives,
      'akdariyya',
    );
  }

  const residue = ONE.sub(sumShares(primaryShares));
  if (school === 'maliki' && isMalikiyya(relatives)) {
    return [{ heir: 'fathersFather', fraction: residue, rule: 'malikiyya' }];
  }

  // Paternal siblings are counted against the grandfather even when full siblings exclude them.
  const portionCount =
    2 * countHeirs(relatives, ['fathersFather', 'fullBrother', 'paternalBrother']) +
    countHeirs(relatives, ['fullSister', 'paternalSister']);
  const fraction = getMaximum(SIXTH, residue.div(3), residue.mul(2).div(portionCount));
  return [
    { heir: 'fathersFather', fraction, rule: 'grandfatherWithSiblings' },
    ...divideAmongSiblings(getMaximum(ZERO, residue.sub(fraction)), relatives),
  ];
}
