import { describe, expect, it } from 'vitest';
import { verifyArabicText } from './verify-arabic-text';

/** "A test text" */
const TEXT = 'نَصٌّ تَجْرِيبِيٌّ';

describe('verifyArabicText', () => {
  it('ignores pause signs', () => {
    expect(verifyArabicText(1, [TEXT.replace(' ', ' \u06da ')], [TEXT])).toEqual([]);
  });

  it('ignores the four words that Tanzil prefixes to verse 1', () => {
    expect(verifyArabicText(2, [TEXT], [`واحد اثنان ثلاثة أربعة ${TEXT}`])).toEqual([]);
  });

  it.each([
    ['letter', TEXT.replace('ص', 'س')],
    ['vowel', TEXT.replace('\u064e', '\u064f')],
  ])('reports a different %s', (_, text) => {
    expect(verifyArabicText(1, [TEXT, text], [TEXT, TEXT])).toEqual([
      'quran:1:2 differs from Tanzil',
    ]);
  });

  it('reports a missing verse', () => {
    expect(verifyArabicText(1, [TEXT], [TEXT, TEXT])).toEqual([
      'surah 1 must have 2 verses, received 1',
    ]);
  });
});
