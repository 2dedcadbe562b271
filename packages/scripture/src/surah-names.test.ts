import { describe, expect, it } from 'vitest';
import { getSurah, SURAHS } from './surahs';
import { getSurahName } from './surah-names';

describe('getSurahName', () => {
  it.each([
    ['fr', 'Al-Kahf'],
    ['ur', 'الكهف'],
    ['bn', 'আল-কাহফ'],
  ] as const)('uses the script of language "%s"', (language, expectedName) => {
    expect(getSurahName(getSurah(18), language)).toBe(expectedName);
  });

  it('has a Bengali name for every surah', () => {
    expect(SURAHS.filter((surah) => getSurahName(surah, 'bn') === surah.name)).toEqual([]);
  });
});
