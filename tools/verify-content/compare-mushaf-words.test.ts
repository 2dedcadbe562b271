import { expect, it } from 'vitest';
import { matchesTanzilWord } from './compare-mushaf-words';

it.each([
  ['a long vowel written as one sign', 'كِتٰبٌ', '', 'كِتَٰبٌ'],
  ['a vowel on hamzat al-wasl', 'اَلْقَلَمُ', '', 'ٱلْقَلَمُ'],
  ['a sequential tanwin', 'قَلَم\u08f1', '', 'قَلَمٌ'],
  ['a tanwin whose nun is on the next word', 'قَلَمُ', 'ا\u08d9نْكَسَرَ', 'قَلَمٌ'],
])('accepts %s', (_, word, nextWord, tanzilWord) => {
  expect(matchesTanzilWord(word, nextWord, tanzilWord)).toBe(true);
});

it.each([
  ['another consonant', 'عَلَمٌ'],
  ['another vowel', 'قِلَمٌ'],
  ['a lost tanwin', 'قَلَمُ'],
  ['an added letter', 'قَلَيمٌ'],
  ['a lost vowel', 'قلَمٌ'],
])('rejects %s', (_, word) => {
  expect(matchesTanzilWord(word, '', 'قَلَمٌ')).toBe(false);
});
