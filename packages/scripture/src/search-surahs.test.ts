import { describe, expect, it } from 'vitest';
import { searchSurahs } from './search-surahs';
import { getSurahName } from './surah-names';
import { SURAHS } from './surahs';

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
    expect(searchSurahs(query).surahs[0]?.number).toBe(expectedNumber);
  });

  it.each(['en', 'ur', 'bn'] as const)(
    'ranks every surah first for its name in "%s"',
    (language) => {
      expect(
        SURAHS.filter((surah) => searchSurahs(getSurahName(surah, language)).surahs[0] !== surah),
      ).toEqual([]);
    },
  );

  it.each([
    ['2:255', 2, 255],
    ['2.255', 2, 255],
    ['2/255', 2, 255],
    ['2 255', 2, 255],
    ['২ঃ২৫৫', 2, 255],
    ['Ayatul Kursi', 2, 255],
    ['baqa 255', 2, 255],
    ['Kahf 10', 18, 10],
    ['Yusuf 12', 12, 12],
    ['Fajr 27', 89, 27],
    ['سورہ کہف آیت ۱۰', 18, 10],
    ['La Caverne 10', 18, 10],
  ])('reads "%s" as surah %i, verse %i', (query, number, verseNumber) => {
    expect(searchSurahs(query)).toMatchObject({ surahs: [{ number }], verseNumber });
  });

  it.each(['  ', 'Surah '])('returns every surah for %j', (query) => {
    expect(searchSurahs(query).surahs).toHaveLength(114);
  });

  it.each(['115', '0', 'vvv', 'mercy', 'water', 'Kahf 111', '.*'])(
    'finds nothing for "%s"',
    (query) => {
      expect(searchSurahs(query).surahs).toEqual([]);
    },
  );
});
