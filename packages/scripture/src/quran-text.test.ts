import { describe, expect, it } from 'vitest';
import { getArabicVerses, getBasmala, getQuranEvidence, getTranslatedVerses } from './quran-text';
import { SURAHS } from './surahs';

describe('getArabicVerses', () => {
  it('has 6,236 verses', () => {
    expect(SURAHS.flatMap(({ number }) => getArabicVerses(number))).toHaveLength(6236);
  });

  it('has the basmala in verse 1 only for al-Fatiha', () => {
    const surahs = SURAHS.filter(({ number }) =>
      getArabicVerses(number)[0].startsWith(getBasmala(2)),
    );

    expect(surahs.map(({ number }) => number)).toEqual([1]);
  });

  it('throws for a surah that does not exist', () => {
    expect(() => getArabicVerses(115)).toThrow('surahNumber must be 1-114, received 115');
  });
});

describe('getBasmala', () => {
  it('heads every surah except al-Fatiha and at-Tawba', () => {
    const surahs = SURAHS.filter(({ number }) => !getBasmala(number));

    expect(surahs.map(({ number }) => number)).toEqual([1, 9]);
  });
});

describe('getQuranEvidence', () => {
  it('joins the translations of a range', () => {
    const [, secondVerse, thirdVerse] = getTranslatedVerses(112, 'fr');

    expect(getQuranEvidence('quran:112:2-3', 'fr').text).toBe(`${secondVerse} ${thirdVerse}`);
  });

  it('throws for a verse that does not exist', () => {
    expect(() => getQuranEvidence('quran:1:8', 'en')).toThrow('received quran:1:8');
  });
});
