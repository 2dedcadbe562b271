import { z } from 'zod';

export const DESCENDANTS = ['son', 'daughter', 'sonsSon', 'sonsDaughter'] as const;
export const GRANDMOTHERS = ['fathersMother', 'mothersMother'] as const;
export const FULL_SIBLINGS = ['fullBrother', 'fullSister'] as const;
export const PATERNAL_SIBLINGS = ['paternalBrother', 'paternalSister'] as const;
export const MATERNAL_SIBLINGS = ['maternalBrother', 'maternalSister'] as const;
export const SIBLINGS = [...FULL_SIBLINGS, ...PATERNAL_SIBLINGS, ...MATERNAL_SIBLINGS] as const;
/** In order of priority. The uncles are the father's brothers. */
export const REMOTE_AGNATES = [
  'fullBrothersSon',
  'paternalBrothersSon',
  'fullUncle',
  'paternalUncle',
  'fullUnclesSon',
  'paternalUnclesSon',
] as const;

export const HEIR_GROUPS = [
  { name: 'spouse', heirs: ['husband', 'wife'] },
  { name: 'descendants', heirs: DESCENDANTS },
  { name: 'ancestors', heirs: ['father', 'mother', 'fathersFather', ...GRANDMOTHERS] },
  { name: 'siblings', heirs: SIBLINGS },
  { name: 'remoteAgnates', heirs: REMOTE_AGNATES },
] as const;

export type Heir = (typeof HEIR_GROUPS)[number]['heirs'][number];
export const HEIRS = HEIR_GROUPS.flatMap<Heir>(({ heirs }) => heirs);
export type HeirCounts = Partial<Record<Heir, number>>;

const SINGLE_HEIRS: Heir[] = ['husband', 'father', 'mother', 'fathersFather', ...GRANDMOTHERS];

export function getMaxCount(heir: Heir): number {
  if (heir === 'wife') return 4;
  return SINGLE_HEIRS.includes(heir) ? 1 : 99;
}

export function countHeirs(counts: HeirCounts, heirs: readonly Heir[]): number {
  return heirs.reduce((total, heir) => total + (counts[heir] ?? 0), 0);
}

export function hasAnyHeir(counts: HeirCounts, heirs: readonly Heir[]): boolean {
  return countHeirs(counts, heirs) > 0;
}

export const heirCountsSchema = z
  .partialRecord(z.enum(HEIRS), z.int().min(0))
  .refine((counts) => !(counts.husband && counts.wife), 'husband and wife cannot both be > 0')
  .refine(
    (counts) => HEIRS.every((heir) => (counts[heir] ?? 0) <= getMaxCount(heir)),
    'each count must be <= getMaxCount(heir)',
  );
