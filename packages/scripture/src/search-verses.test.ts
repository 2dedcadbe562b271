import { expect, it } from 'vitest';
import {
  foldSearchWord,
  listMatchingWordIndexes,
  listSearchTerms,
  searchVerses,
} from './search-verses';

const indexText = (text: string) => text.split(' ').map(foldSearchWord).join(' ');
const createQuery = (text: string) => ({ terms: listSearchTerms(text), matchesInsideWords: false });

it.each([
  ['case and accents', 'MISERICORDE', 'Sa miséricorde,'],
  ['the start of a word', 'garden', 'two gardens'],
  ['a word after a clitic', 'eau', 'de l’eau'],
  ['a word with an apostrophe', 'quran', 'the Qur’ān'],
  ['a part of a compound', 'knowing', 'All-Knowing'],
  ['terms in another order', 'river garden', 'a garden by a river'],
  ['pattern characters', '(garden*', 'a garden'],
  ['an Urdu presentation form', 'والا', 'کرنے واﻻ'],
  ['a decomposed Bengali letter', 'দ\u09dfা', 'দ\u09af\u09bcা'],
])('matches %s', (_, query, text) => {
  expect(searchVerses([indexText(text)], createQuery(query))).toHaveLength(1);
});

it.each([
  ['the middle of a word', 'art', 'the earth'],
  ['only one of two terms', 'garden river', 'a garden'],
  ['a single letter', 'a', 'a garden'],
  ['punctuation', '?!', 'a garden?!'],
])('does not match %s', (_, query, text) => {
  expect(searchVerses([indexText(text)], createQuery(query))).toEqual([]);
});

it('ranks a whole phrase above a longer word and separate terms', () => {
  const index = ['a tree is green', 'green trees', 'a green tree'].map(indexText);

  expect(searchVerses(index, createQuery('green tree')).map(({ rank }) => rank)).toEqual([2, 1, 0]);
});

it('counts punctuation between spaces as a displayed word', () => {
  const indexedVerse = indexText('Il dit : « Un jardin »');

  expect(listMatchingWordIndexes(indexedVerse, createQuery('jardin'))).toEqual([5]);
});
