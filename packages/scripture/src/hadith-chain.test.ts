import { describe, expect, it } from 'vitest';
import { elideChain } from './hadith-chain';

describe('elideChain', () => {
  it.each([
    ['en', 'A related to me from B from C that D came from E.', '… from C that D came from E.'],
    ['bn', 'ক (রহঃ) ..... খ (রাযিঃ) বলেন।', '… খ (রাযিঃ) বলেন।'],
    [
      'ur',
      'ہم سے الف نے، ان سے ب نے، ان سے ج رضی اللہ عنہ نے کہا',
      '… ان سے ج رضی اللہ عنہ نے کہا',
    ],
  ])('keeps only the last narrator of a chain in %s', (language, text, expectedText) => {
    expect(elideChain(text, language)).toBe(expectedText);
  });

  it.each([
    ['en', 'Narrated A: B came from C.'],
    ['ur', 'ج رضی اللہ عنہ نے کہا، پھر د رضی اللہ عنہ آئے'],
    ['fr', 'A relate ceci.'],
  ])('leaves a text in %s without a chain unchanged', (language, text) => {
    expect(elideChain(text, language)).toBe(text);
  });
});
