import { SURAHS } from '@companion/scripture/surahs';
import { searchSurahs } from './search-surahs';
import { getSurahName } from '@companion/scripture/surah-names';

describe('searchSurahs', () => {
  it.each([
    ['Al-Baqarah', 2],
    [' FATIHA ', 1],
    ['al-Fātiḥah', 1],
    ['yaseen', 36],
    ['Surah Rehman', 55],
    ['sourate Youssouf', 12],
    ['Ma’idah', 5],
    ['nas', 114],
    ['الکہف', 18],
    ['سورة البَقَرَة', 2],
    ['al-rahman', 55],
    ['suratul mulk', 67],
    ['surah-e-yaseen', 36],
    ['Baqra', 2],
    ['Kausar', 108],
    ['Asy-Syams', 91],
    ['Faatixa', 1],
    ['Bani Israil', 17],
    ['یٰسین', 36],
    ['সূরা রাহমান', 55],
    ['18', 18],
    ['18.', 18],
    ['surah 18', 18],
    ['١٨', 18],
    ['۱۸', 18],
    ['১৮', 18],
  ])('ranks the match for "%s", surah %i, first', (query, expectedNumber) => {
    expect(searchSurahs(query)[0]?.number).toBe(expectedNumber);
  });

  it.each(['en', 'ur', 'bn'] as const)(
    'ranks every surah first for its name in "%s"',
    (language) => {
      expect(
        SURAHS.filter((surah) => searchSurahs(getSurahName(surah, language))[0] !== surah),
      ).toEqual([]);
    },
  );

  it('finds only the surah of a verse reference', () => {
    expect(searchSurahs('2:255')).toMatchObject([{ number: 2 }]);
  });

  it.each(['  ', 'Surah '])('returns every surah for %j', (query) => {
    expect(searchSurahs(query)).toHaveLength(114);
  });

  it.each(['115', '0', 'vvv', '.*'])('finds nothing for "%s"', (query) => {
    expect(searchSurahs(query)).toEqual([]);
  });
});
