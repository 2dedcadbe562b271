import { getSurah } from '@companion/scripture/surahs';
import { parseVerseNumber } from './parse-verse-number';

describe('parseVerseNumber', () => {
  it.each([
    '255',
    '2.255',
    ' 255 ',
    '0255',
    '255.',
    '2:255',
    '2 : 255',
    '٢٥٥',
    '۲۵۵',
    '২৫৫',
    '\u200f255',
  ])('reads %j as verse 255 of Al-Baqara', (text) => {
    expect(parseVerseNumber(text, getSurah(2))).toBe(255);
  });

  it.each(['', '0', '287', '-5', '1-5', '1e2', '3:7', 'ten'])('rejects %j', (text) => {
    expect(parseVerseNumber(text, getSurah(2))).toBeUndefined();
  });
});
