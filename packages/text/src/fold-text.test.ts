import { describe, expect, it } from 'vitest';
import { foldText } from './fold-text';

describe('foldText', () => {
  it.each([
    ['case and accents', 'Prière', 'priere'],
    ['apostrophes', 'Qur’an, duʿa', "qur'an, du'a"],
    ['ligatures', 'Œuf', 'oeuf'],
    ['letters with a stroke', 'Łódź', 'lodz'],
    ['digits', '٢ ۲ ২ ２', '2 2 2 2'],
    ['the Urdu keyboard', 'کِتاب', 'كتاب'],
    ['invisible characters', '\ufeffwu\u00addu', 'wudu'],
  ])('folds %s', (_, text, expected) => {
    expect(foldText(text)).toBe(expected);
  });

  it('keeps Bengali vowel signs', () => {
    expect(foldText('নামাজ')).toBe('নামাজ');
  });

  it('separates an honorific ligature from the preceding name', () => {
    expect(foldText('Muhammadﷺ').split(' ')[0]).toBe('muhammad');
  });
});
