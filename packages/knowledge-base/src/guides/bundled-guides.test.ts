import { SCHOOLS, type School } from '@companion/contracts/school';
import { describe, expect, it } from 'vitest';
import { GUIDES, localizeGuideSteps } from './bundled-guides';
import type { GuideId } from './guide-schema';
import { selectSchoolSteps } from './localized-guide';

function listSteps(guideId: GuideId, school: School) {
  const steps = GUIDES.filter(({ id }) => id === guideId).flatMap((guide) =>
    localizeGuideSteps(guide, 'en'),
  );
  return selectSchoolSteps(steps, school);
}

function listRakahNumbers(guideId: GuideId, school: School, stepIdPattern: RegExp) {
  return listSteps(guideId, school)
    .filter(({ id }) => stepIdPattern.test(id))
    .map(({ rakahNumber }) => rakahNumber);
}

const DAILY_PRAYERS = [
  { guideId: 'fajr', rakahs: [1, 2], sittings: [2], aloudRakahs: [1, 2] },
  { guideId: 'dhuhr', rakahs: [1, 2, 3, 4], sittings: [2, 4], aloudRakahs: [] },
  { guideId: 'asr', rakahs: [1, 2, 3, 4], sittings: [2, 4], aloudRakahs: [] },
  { guideId: 'maghrib', rakahs: [1, 2, 3], sittings: [2, 3], aloudRakahs: [1, 2] },
  { guideId: 'isha', rakahs: [1, 2, 3, 4], sittings: [2, 4], aloudRakahs: [1, 2] },
] as const;

describe.each(SCHOOLS)('the daily prayers in the %s school', (school) => {
  it.each(DAILY_PRAYERS)('$guideId has the pillars in order in each rak‘ah', (prayer) => {
    const pillars = listSteps(prayer.guideId, school).flatMap(
      ({ id }) => /^fatiha|^bowing|^rising|prostration$|^sitting/.exec(id)?.[0] ?? [],
    );

    const rakahPillars = ['fatiha', 'bowing', 'rising', 'prostration', 'sitting', 'prostration'];
    expect(pillars).toEqual(prayer.rakahs.flatMap(() => rakahPillars));
  });

  it.each(DAILY_PRAYERS)('$guideId sits after rak‘ahs $sittings', ({ guideId, sittings }) => {
    expect(listRakahNumbers(guideId, school, /tashahhud/)).toEqual(sittings);
  });

  it.each(DAILY_PRAYERS)('$guideId adds a surah in the first two rak‘ahs', ({ guideId }) => {
    expect(listRakahNumbers(guideId, school, /^surah/)).toEqual([1, 2]);
  });

  it.each(DAILY_PRAYERS)('$guideId is aloud in rak‘ahs $aloudRakahs', (prayer) => {
    expect(listRakahNumbers(prayer.guideId, school, /aloud/)).toEqual(prayer.aloudRakahs);
  });

  it.each(DAILY_PRAYERS)('$guideId ends with the blessings and the salam', ({ guideId }) => {
    const lastSteps = listSteps(guideId, school).slice(-3);

    expect(lastSteps.map(({ id }) => id)).toEqual(['final-tashahhud', 'blessings', 'salam']);
  });
});

describe('differences between the schools', () => {
  it.each([
    ['maliki', 'quran:1:2-7'],
    ['shafii', 'quran:1:1-7'],
  ] as const)(
    'recites al-Fatiha in the daily prayers of the %s school as %s',
    (school, expectedRef) => {
      const refs = DAILY_PRAYERS.flatMap(({ guideId }) => listSteps(guideId, school))
        .filter(({ id }) => id.startsWith('fatiha'))
        .map(({ recitations }) => recitations[0]?.supplication.ref);

      expect(new Set(refs)).toEqual(new Set([expectedRef]));
    },
  );

  it.each([
    ['hanafi', ['bowing']],
    ['maliki', ['qunut-before-bowing', 'bowing']],
    ['shafii', ['bowing', 'qunut-after-bowing']],
    ['hanbali', ['bowing']],
  ] as const)('places the qunut of Fajr for the %s school', (school, expectedIds) => {
    const steps = listSteps('fajr', school).filter(
      ({ id, rakahNumber }) => rakahNumber === 2 && id.endsWith('bowing'),
    );

    expect(steps.map(({ id }) => id)).toEqual(expectedIds);
  });

  it.each([
    ['hanafi', 'tashahhud-ibn-masud'],
    ['maliki', 'tashahhud-umar'],
    ['shafii', 'tashahhud-ibn-abbas'],
    ['hanbali', 'tashahhud-ibn-masud'],
  ] as const)('gives the %s school only %s', (school, expectedId) => {
    const step = listSteps('isha', school).find(({ id }) => id === 'final-tashahhud');

    expect(step?.recitations.map(({ supplication }) => supplication.id)).toEqual([expectedId]);
  });

  it.each([
    ['hanafi', [3]],
    ['shafii', [2, 3]],
  ] as const)('gives the salam of witr in the %s school after rak‘ahs %j', (school, expected) => {
    expect(listRakahNumbers('witr', school, /^salam/)).toEqual(expected);
  });

  it.each([
    ['fajr', 'pointing-on-foot'],
    ['maghrib', 'pointing-on-ground'],
  ] as const)('shows the Hanbali final sitting of %s as %s', (guideId, expectedId) => {
    const step = listSteps(guideId, 'hanbali').find(({ id }) => id === 'final-tashahhud');

    expect(step?.illustrations.hanbali).toBe(expectedId);
  });
});
