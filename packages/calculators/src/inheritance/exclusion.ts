import type { School } from '@companion/contracts/school';
import {
  countHeirs,
  DESCENDANTS,
  hasAnyHeir,
  HEIRS,
  REMOTE_AGNATES,
  type Heir,
  type HeirCounts,
} from './heirs';

/** The relatives who would exclude `heir` in this family, nearest first. */
function listExcluders(heir: Heir, counts: HeirCounts, school: School): readonly Heir[] {
  // Beside a daughter or a son's daughter, a sister takes the residue and excludes as a brother does.
  const areSistersResiduary = hasAnyHeir(counts, ['daughter', 'sonsDaughter']);
  switch (heir) {
    case 'husband':
    case 'wife':
    case 'son':
    case 'daughter':
    case 'father':
    case 'mother':
      return [];
    case 'sonsSon':
      return ['son'];
    case 'sonsDaughter':
      return countHeirs(counts, ['daughter']) >= 2 && !counts.sonsSon
        ? ['son', 'daughter']
        : ['son'];
    case 'fathersFather':
      return ['father'];
    case 'mothersMother':
      return ['mother'];
    case 'fathersMother':
      return school === 'hanbali' ? ['mother'] : ['mother', 'father'];
    case 'maternalBrother':
    case 'maternalSister':
      return [...DESCENDANTS, 'father', 'fathersFather'];
    case 'fullBrother':
    case 'fullSister':
      return school === 'hanafi'
        ? ['son', 'sonsSon', 'father', 'fathersFather']
        : ['son', 'sonsSon', 'father'];
    case 'paternalBrother': {
      const excluders: Heir[] = [...listExcluders('fullBrother', counts, school), 'fullBrother'];
      return areSistersResiduary ? [...excluders, 'fullSister'] : excluders;
    }
    case 'paternalSister': {
      const excluders = listExcluders('paternalBrother', counts, school);
      return countHeirs(counts, ['fullSister']) >= 2 && !counts.paternalBrother
        ? [...excluders, 'fullSister']
        : excluders;
    }
    default: {
      const sisters: Heir[] = areSistersResiduary ? ['fullSister', 'paternalSister'] : [];
      const nearerAgnates = REMOTE_AGNATES.slice(0, REMOTE_AGNATES.indexOf(heir));
      return [
        'son',
        'sonsSon',
        'father',
        'fathersFather',
        'fullBrother',
        ...sisters,
        'paternalBrother',
        ...nearerAgnates,
      ];
    }
  }
}

export function findExcluder(heir: Heir, counts: HeirCounts, school: School): Heir | undefined {
  return listExcluders(heir, counts, school).find((excluder) => counts[excluder]);
}

export function removeExcludedHeirs(counts: HeirCounts, school: School): HeirCounts {
  const heirs = HEIRS.filter((heir) => counts[heir] && !findExcluder(heir, counts, school));
  return Object.fromEntries(heirs.map((heir) => [heir, counts[heir]]));
}

/** For each living relative, every kind of heir whom they exclude, whether entered or not. */
export function listExclusions(
  counts: HeirCounts,
  school: School,
): { excluder: Heir; excludedHeirs: Heir[] }[] {
  return HEIRS.filter((excluder) => counts[excluder])
    .map((excluder) => ({
      excluder,
      excludedHeirs: HEIRS.filter((heir) => findExcluder(heir, counts, school) === excluder),
    }))
    .filter(({ excludedHeirs }) => excludedHeirs.length > 0);
}
