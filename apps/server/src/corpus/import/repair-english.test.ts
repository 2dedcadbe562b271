import { describe, expect, it } from 'vitest';
import { repairEnglish } from './repair-english';

describe('repairEnglish', () => {
  it.each([
    ['a garbled blessing', 'He (way peace he upon him) came', 'He (may peace be upon him) came'],
    ['an inline grade', 'He came. (Daif)', 'He came.'],
    ['a pointer to a volume', 'He came. (See Hadith No. 5, Vol)', 'He came.'],
    [
      'missing spaces',
      'Narrated A:He came.Then he sat,and ate',
      'Narrated A: He came. Then he sat, and ate',
    ],
    ['an unclosed quotation', 'He said:" I came', 'He said: "I came."'],
    ['an unclosed curly quotation', 'He said:“I came', 'He said: “I came.”'],
  ])('repairs %s', (_, text, expectedText) => {
    expect(repairEnglish(text)).toBe(expectedText);
  });

  it.each([
    'He (Hasan) said so',
    'A verse (2:255), i.e. this one, and 1,000 more',
    'They (may peace be upon them) came',
  ])('leaves "%s" unchanged', (text) => {
    expect(repairEnglish(text)).toBe(text);
  });
});
