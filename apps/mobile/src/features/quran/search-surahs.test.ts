import { SURAHS } from '@companion/scripture/surahs';
import { searchSurahs } from './search-surahs';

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
    ['18', 18],
    ['surah 18', 18],
    ['١٨', 18],
    ['۱۸', 18],
    ['১৮', 18],
  ])('ranks the match for "%s", surah %i, first', (query, expectedNumber) => {
    expect(searchSurahs(query)[0]?.number).toBe(expectedNumber);
  });

  it('finds every surah by its own name', () => {
    expect(SURAHS.filter((surah) => !searchSurahs(surah.name).includes(surah))).toEqual([]);
  });

  it('returns every surah for a blank query', () => {
    expect(searchSurahs('  ')).toHaveLength(114);
  });

  it.each(['115', '0', 'xxx', '.*'])('finds nothing for "%s"', (query) => {
    expect(searchSurahs(query)).toEqual([]);
  });
});
