import type { School } from '@companion/contracts/school';
import { ONE, ZERO, type Fraction } from '../fractions';
import { removeExcludedHeirs } from './exclusion';
import { listFathersLineShares, listPrimaryShares, THIRD } from './fixed-shares';
import { listGrandfatherShares } from './grandfather';
import {
  countHeirs,
  FULL_SIBLINGS,
  GRANDMOTHERS,
  hasAnyHeir,
  HEIRS,
  MATERNAL_SIBLINGS,
  PATERNAL_SIBLINGS,
  type Heir,
  type HeirCounts,
} from './heirs';
import { addResidue } from './residue';
import { divideEqually, sumShares, type Share } from './share';

export interface Division {
  /** In the order of `HEIRS`, without heirs who receive nothing. */
  shares: Share[];
  /** Awl reduces shares that exceed the estate, and radd returns a surplus. */
  adjustment?: 'awl' | 'radd';
  /** What no listed heir takes. It may belong to distant kin, whom this does not compute. */
  remainder: Fraction;
}

/** The fixed shares leave nothing for a full brother, although his maternal siblings inherit. */
function isMushtaraka(heirs: HeirCounts): boolean {
  return (
    hasAnyHeir(heirs, ['husband']) &&
    hasAnyHeir(heirs, ['mother', ...GRANDMOTHERS]) &&
    countHeirs(heirs, MATERNAL_SIBLINGS) >= 2 &&
    hasAnyHeir(heirs, ['fullBrother'])
  );
}

function listUnadjustedShares(relatives: HeirCounts, school: School): Share[] {
  const heirs = removeExcludedHeirs(relatives, school);
  const primaryShares = listPrimaryShares(heirs, relatives);

  if (heirs.fathersFather && hasAnyHeir(heirs, [...FULL_SIBLINGS, ...PATERNAL_SIBLINGS])) {
    return [...primaryShares, ...listGrandfatherShares(primaryShares, relatives, school)];
  }
  if ((school === 'maliki' || school === 'shafii') && isMushtaraka(heirs)) {
    return [
      ...primaryShares.filter(({ rule }) => rule !== 'maternalSiblings'),
      ...divideEqually(THIRD, [...FULL_SIBLINGS, ...MATERNAL_SIBLINGS], heirs, 'mushtaraka'),
    ];
  }
  return addResidue([...primaryShares, ...listFathersLineShares(heirs)], heirs);
}

function scaleShare(share: Share, factor: Fraction): Share {
  return { ...share, fraction: share.fraction.mul(factor) };
}

function isSpouseShare({ heir }: Share): boolean {
  return heir === 'husband' || heir === 'wife';
}

/**
 * `relatives` must satisfy `heirCountsSchema`. Radd applies in every school, as later Maliki and
 * Shafi'i jurists rule where there is no sound public treasury.
 */
export function computeShares(relatives: HeirCounts, school: School): Division {
  const shares = listUnadjustedShares(relatives, school)
    .filter(({ fraction }) => fraction.gt(0))
    .sort((left, right) => HEIRS.indexOf(left.heir) - HEIRS.indexOf(right.heir));
  const total = sumShares(shares);

  if (total.gt(1)) {
    return {
      shares: shares.map((share) => scaleShare(share, total.inverse())),
      adjustment: 'awl',
      remainder: ZERO,
    };
  }
  if (total.equals(1) || shares.every(isSpouseShare)) return { shares, remainder: ONE.sub(total) };

  const spouseFraction = sumShares(shares.filter(isSpouseShare));
  const factor = ONE.sub(spouseFraction).div(total.sub(spouseFraction));
  return {
    shares: shares.map((share) => (isSpouseShare(share) ? share : scaleShare(share, factor))),
    adjustment: 'radd',
    remainder: ZERO,
  };
}

export function getHeirFraction({ shares }: Division, heir: Heir): Fraction {
  return shares.find((share) => share.heir === heir)?.fraction ?? ZERO;
}

export function areDivisionsEqual(left: Division, right: Division): boolean {
  return (
    left.shares.length === right.shares.length &&
    left.shares.every(({ heir, fraction }) => fraction.equals(getHeirFraction(right, heir)))
  );
}
