import { SCHOOLS } from '@companion/contracts/school';
import { areDivisionsEqual, computeShares } from './compute-shares';
import { getMaxCount, hasAnyHeir, type Heir, type HeirCounts } from './heirs';

/** These men, even with no residue to take, remove the sixth of a sister who is entered after them. */
const SISTER_BY_HEIR: Partial<Record<Heir, Heir>> = {
  sonsSon: 'sonsDaughter',
  paternalBrother: 'paternalSister',
};

function changesAnyDivision(heir: Heir, counts: HeirCounts): boolean {
  // Some rules, such as the mother's sixth, need two siblings.
  const countsWithHeir = { ...counts, [heir]: Math.min(2, getMaxCount(heir)) };
  return SCHOOLS.some(
    (school) =>
      !areDivisionsEqual(computeShares(counts, school), computeShares(countsWithHeir, school)),
  );
}

/** Whether `heir` is already entered, or could inherit or change another's share in any school. */
export function isHeirRelevant(heir: Heir, counts: HeirCounts): boolean {
  if (counts[heir]) return true;
  if (heir === 'husband' || heir === 'wife') return !hasAnyHeir(counts, ['husband', 'wife']);
  const sister = SISTER_BY_HEIR[heir];
  return (
    changesAnyDivision(heir, counts) ||
    (sister !== undefined && changesAnyDivision(heir, { ...counts, [sister]: 1 }))
  );
}
