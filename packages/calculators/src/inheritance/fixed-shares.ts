import { Fraction, ONE } from '../fractions';
import {
  countHeirs,
  DESCENDANTS,
  FULL_SIBLINGS,
  GRANDMOTHERS,
  hasAnyHeir,
  MATERNAL_SIBLINGS,
  PATERNAL_SIBLINGS,
  SIBLINGS,
  type Heir,
  type HeirCounts,
} from './heirs';
import { divideEqually, sumShares, type Share } from './share';

export const THIRD = new Fraction(1, 3);
export const SIXTH = new Fraction(1, 6);

/** Half for one daughter or sister, and two thirds for several. */
export function getWomensFraction(count: number): Fraction {
  return count === 1 ? new Fraction(1, 2) : new Fraction(2, 3);
}

function listSpouseShares(heirs: HeirCounts): Share[] {
  const hasDescendant = hasAnyHeir(heirs, DESCENDANTS);
  if (heirs.husband)
    return [{ heir: 'husband', fraction: new Fraction(1, hasDescendant ? 4 : 2), rule: 'husband' }];
  if (heirs.wife)
    return [{ heir: 'wife', fraction: new Fraction(1, hasDescendant ? 8 : 4), rule: 'wife' }];
  return [];
}

/** Siblings reduce the mother's share even when they are excluded, so this takes all relatives. */
function listMotherShares(relatives: HeirCounts): Share[] {
  if (!relatives.mother) return [];
  if (hasAnyHeir(relatives, DESCENDANTS) || countHeirs(relatives, SIBLINGS) >= 2) {
    return [{ heir: 'mother', fraction: SIXTH, rule: 'motherSixth' }];
  }
  if (relatives.father && hasAnyHeir(relatives, ['husband', 'wife'])) {
    const fraction = ONE.sub(sumShares(listSpouseShares(relatives))).div(3);
    return [{ heir: 'mother', fraction, rule: 'umar' }];
  }
  return [{ heir: 'mother', fraction: THIRD, rule: 'motherThird' }];
}

/**
 * Daughters and son's daughters, or full and paternal sisters. A woman beside her brother has no
 * fixed share, because she shares the residue with him.
 */
function listWomensShares(
  heirs: HeirCounts,
  degrees: (readonly [brother: Heir, sister: Heir])[],
  rule: 'daughters' | 'sisters',
): Share[] {
  return degrees
    .filter(([brother, sister]) => heirs[sister] && !heirs[brother])
    .map(([, heir], index) =>
      index === 0
        ? { heir, fraction: getWomensFraction(countHeirs(heirs, [heir])), rule }
        : { heir, fraction: SIXTH, rule: 'completingSixth' },
    );
}

/** The fixed shares that do not depend on how the father's line inherits. `heirs` omits the excluded. */
export function listPrimaryShares(heirs: HeirCounts, relatives: HeirCounts): Share[] {
  const maternalFraction = countHeirs(heirs, MATERNAL_SIBLINGS) === 1 ? SIXTH : THIRD;
  const grandmotherRule =
    heirs.father && heirs.fathersMother ? 'grandmotherWithFather' : 'grandmother';
  return [
    ...listSpouseShares(heirs),
    ...listMotherShares(relatives),
    ...divideEqually(SIXTH, GRANDMOTHERS, heirs, grandmotherRule),
    ...listWomensShares(
      heirs,
      [
        ['son', 'daughter'],
        ['sonsSon', 'sonsDaughter'],
      ],
      'daughters',
    ),
    ...divideEqually(maternalFraction, MATERNAL_SIBLINGS, heirs, 'maternalSiblings'),
  ];
}

/** The father or grandfather has a fixed share only beside descendants, and sisters only without them. */
export function listFathersLineShares(heirs: HeirCounts): Share[] {
  return hasAnyHeir(heirs, DESCENDANTS)
    ? divideEqually(SIXTH, ['father', 'fathersFather'], heirs, 'fatherSixth')
    : listWomensShares(heirs, [FULL_SIBLINGS, PATERNAL_SIBLINGS], 'sisters');
}
