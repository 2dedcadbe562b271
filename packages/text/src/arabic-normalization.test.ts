import { describe, expect, it } from 'vitest';
import {
  getConsonantSkeleton,
  getLettersWithoutHamza,
  normalizeArabic,
} from './arabic-normalization';

describe('normalizeArabic', () => {
  it.each([
    ['vowel signs', 'كِتَابٌ', 'كتاب'],
    ['tatweel', 'كتـــاب', 'كتاب'],
    ['Urdu kaf', 'کتاب', 'كتاب'],
    ['Urdu ya and ha', 'فیہ', 'فيه'],
    ['presentation forms', '\ufedb\ufe98\ufe8e\ufe8f', 'كتاب'],
    ['direction marks', '\u200fكتاب\u200c', 'كتاب'],
    ['alef variants', 'أإآٱ', 'اااا'],
  ])('folds %s', (_, text, expected) => {
    expect(normalizeArabic(text)).toBe(expected);
  });

  it('keeps other scripts and punctuation', () => {
    expect(normalizeArabic('Prière, নামাজ 2:255')).toBe('Prière, নামাজ 2:255');
  });
});

describe('getLettersWithoutHamza', () => {
  it('ignores the seat of a hamza', () => {
    expect(getLettersWithoutHamza('جاؤوا')).toBe(getLettersWithoutHamza('جاءوا'));
  });
});

describe('getConsonantSkeleton', () => {
  it.each([
    ["imla'i", 'الصلاة'],
    ['Uthmani', 'ٱلصَّلَوٰةَ'],
    ['Indo-Pak', 'الصَّلٰوۃَ'],
  ])('reduces the %s spelling of a word to the common skeleton', (_, word) => {
    expect(getConsonantSkeleton(word)).toBe('لصله');
  });
});
