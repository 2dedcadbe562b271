import { expect, it } from 'vitest';
import { findTranslationProblems } from './find-translation-problems';

const texts = {
  en: 'Open page {{page}} now.',
  ur: 'صفحہ {{page}} ابھی کھولیں۔',
  bn: 'এখন পৃষ্ঠা {{page}} খুলুন।',
  ms: 'Buka halaman {{page}} sekarang.',
  so: 'Hadda fur bogga {{page}}.',
  fr: 'Ouvrez la page {{page}}.',
};

it('accepts a complete translation', () => {
  expect(findTranslationProblems(texts)).toEqual([]);
});

it.each([
  [{ so: undefined }, 'so is missing'],
  [{ fr: 'Ouvrez la page {{numero}}.' }, 'fr has different placeholders'],
  [{ ms: texts.en }, 'ms equals the English'],
  [{ ur: 'Safha {{page}} kholein.' }, 'ur is in the wrong script'],
  [{ bn: texts.ur }, 'bn is in the wrong script'],
])('rejects %j', (change, expectedProblem) => {
  expect(findTranslationProblems({ ...texts, ...change })).toEqual([expectedProblem]);
});
