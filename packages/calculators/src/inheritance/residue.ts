import { ONE, type Fraction } from '../fractions';
import {
  DESCENDANTS,
  FULL_SIBLINGS,
  hasAnyHeir,
  PATERNAL_SIBLINGS,
  REMOTE_AGNATES,
  type HeirCounts,
} from './heirs';
import { divideEqually, divideTwoToOne, sumShares, type Share } from './share';

function listResidueShares(residue: Fraction, heirs: HeirCounts): Share[] {
  for (const [male, female] of [
    ['son', 'daughter'],
    ['sonsSon', 'sonsDaughter'],
  ] as const) {
    if (heirs[male])
      return divideTwoToOne(
        residue,
        [male, female],
        heirs,
        heirs[female] ? 'childrenResidue' : 'residue',
      );
  }
  for (const [male, female] of [FULL_SIBLINGS, PATERNAL_SIBLINGS]) {
    if (heirs[male])
      return divideTwoToOne(
        residue,
        [male, female],
        heirs,
        heirs[female] ? 'siblingsResidue' : 'residue',
      );
    if (heirs[female] && hasAnyHeir(heirs, DESCENDANTS)) {
      return [{ heir: female, fraction: residue, rule: 'sistersWithDaughters' }];
    }
  }
  // Exclusion leaves at most one of these kinds.
  return divideEqually(residue, ['father', 'fathersFather', ...REMOTE_AGNATES], heirs, 'residue');
}

/** Gives what `fixedShares` leave to the nearest residuary among `heirs`, which omits the excluded. */
export function addResidue(fixedShares: Share[], heirs: HeirCounts): Share[] {
  const residue = ONE.sub(sumShares(fixedShares));
  if (residue.lte(0)) return fixedShares;

  const residueShares = listResidueShares(residue, heirs);
  const fathersSixth = fixedShares.find(({ heir }) => heir === residueShares[0]?.heir);
  if (!fathersSixth) return [...fixedShares, ...residueShares];
  return fixedShares.map((share) =>
    share === fathersSixth
      ? { ...share, fraction: share.fraction.add(residue), rule: 'sixthAndResidue' }
      : share,
  );
}
