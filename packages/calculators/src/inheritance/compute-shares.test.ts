import { SCHOOLS } from '@companion/contracts/school';
import { describe, expect, it } from 'vitest';
import { computeShares } from './compute-shares';

const MAJORITY = ['maliki', 'shafii', 'hanbali'];
const MUSHTARAKA = { husband: 1, mother: 1, fullBrother: 1, fullSister: 1, maternalBrother: 2 };
const AKDARIYYA = { husband: 1, mother: 1, fathersFather: 1, fullSister: 1 };
const MALIKIYYA = {
  husband: 1,
  mother: 1,
  fathersFather: 1,
  paternalBrother: 1,
  maternalBrother: 2,
};

describe.each([
  [
    'sons and daughters',
    SCHOOLS,
    { wife: 1, son: 2, daughter: 1 },
    { wife: '1/8', son: '7/10', daughter: '7/40' },
  ],
  [
    'a father beside a daughter',
    SCHOOLS,
    { daughter: 1, father: 1 },
    { daughter: '1/2', father: '1/2' },
  ],
  [
    'a sister beside daughters',
    SCHOOLS,
    { daughter: 1, sonsDaughter: 1, fullSister: 1, paternalBrother: 1 },
    { daughter: '1/2', sonsDaughter: '1/6', fullSister: '1/3' },
  ],
  [
    'excluded siblings who reduce the mother',
    SCHOOLS,
    { father: 1, mother: 1, maternalSister: 2 },
    { father: '5/6', mother: '1/6' },
  ],
  [
    'awl',
    SCHOOLS,
    { wife: 1, daughter: 2, father: 1, mother: 1 },
    { wife: '1/9', daughter: '16/27', father: '4/27', mother: '4/27' },
  ],
  [
    'radd',
    SCHOOLS,
    { wife: 1, daughter: 1, mother: 1 },
    { wife: '1/8', daughter: '21/32', mother: '7/32' },
  ],
  [
    'the Umar case with a husband',
    SCHOOLS,
    { husband: 1, father: 1, mother: 1 },
    { husband: '1/2', father: '1/3', mother: '1/6' },
  ],
  [
    'the Umar case with a wife',
    SCHOOLS,
    { wife: 1, father: 1, mother: 1 },
    { wife: '1/4', father: '1/2', mother: '1/4' },
  ],
  [
    "the father's mother beside the father",
    ['hanbali'],
    { father: 1, fathersMother: 1 },
    { father: '5/6', fathersMother: '1/6' },
  ],
  [
    "the father's mother beside the father",
    ['hanafi', 'maliki', 'shafii'],
    { father: 1, fathersMother: 1 },
    { father: '1' },
  ],
  [
    'a grandfather and brothers',
    ['hanafi'],
    { fathersFather: 1, fullBrother: 3 },
    { fathersFather: '1' },
  ],
  [
    'a grandfather and brothers',
    MAJORITY,
    { fathersFather: 1, fullBrother: 3 },
    { fathersFather: '1/3', fullBrother: '2/3' },
  ],
  [
    'a paternal brother counted against the grandfather',
    MAJORITY,
    { fathersFather: 1, fullSister: 1, paternalBrother: 1 },
    { fathersFather: '2/5', fullSister: '1/2', paternalBrother: '1/10' },
  ],
  [
    'al-Akdariyya',
    MAJORITY,
    AKDARIYYA,
    { husband: '1/3', mother: '2/9', fathersFather: '8/27', fullSister: '4/27' },
  ],
  ['al-Akdariyya', ['hanafi'], AKDARIYYA, { husband: '1/2', mother: '1/3', fathersFather: '1/6' }],
  [
    'al-Mushtaraka',
    ['maliki', 'shafii'],
    MUSHTARAKA,
    {
      husband: '1/2',
      mother: '1/6',
      fullBrother: '1/12',
      fullSister: '1/12',
      maternalBrother: '1/6',
    },
  ],
  [
    'al-Mushtaraka',
    ['hanafi', 'hanbali'],
    MUSHTARAKA,
    { husband: '1/2', mother: '1/6', maternalBrother: '1/3' },
  ],
  ['al-Malikiyya', ['maliki'], MALIKIYYA, { husband: '1/2', mother: '1/6', fathersFather: '1/3' }],
  [
    'al-Malikiyya',
    ['shafii', 'hanbali'],
    MALIKIYYA,
    { husband: '1/2', mother: '1/6', fathersFather: '1/6', paternalBrother: '1/6' },
  ],
])('%s', (_name, schools, relatives, expectedFractions) => {
  it.each(schools)('is divided by the %s rule', (school) => {
    const { shares } = computeShares(relatives, school);

    expect(
      Object.fromEntries(shares.map(({ heir, fraction }) => [heir, fraction.toFraction()])),
    ).toEqual(expectedFractions);
  });
});

it('returns no surplus to a spouse who is the only heir', () => {
  expect(computeShares({ wife: 1 }, 'hanafi').remainder.toFraction()).toBe('3/4');
});
