import { getArabicVerses, getTranslatedVerses } from '@companion/scripture/quran-text';
import { listMatchingWordIndexes } from '@companion/scripture/search-verses';
import { formatVerseKey } from '@companion/scripture/verse-ids';
import { createNodeBundledContent } from '../../../../../test/node-bundled-content';
import { findVerses, selectIndexNames } from './find-verses';

const content = createNodeBundledContent();

function searchText(text, languages = ['en']) {
  const names = selectIndexNames(text, languages);
  return findVerses(
    text,
    names,
    names.map((name) => content.getCachedJson(`quran_search/${name}`)),
  );
}

const listKeys = (results) => results.map(({ verseId }) => formatVerseKey(verseId));

it.each(['en', 'ur', 'bn', 'ms', 'so', 'fr'])('finds a verse by its text in %s', (language) => {
  const results = searchText(getTranslatedVerses(13, language)[27], [language]);

  expect(listKeys(results)[0]).toBe('13:28');
});

it.each([
  ['in modern spelling', 'بالصبر والصلاة'],
  ['from an Urdu keyboard', 'بالصبر والصلاۃ'],
  ['pasted in Uthmani script', getArabicVerses(2)[152]],
])('finds Arabic %s', (_, text) => {
  expect(listKeys(searchText(text))).toContain('2:153');
});

it('highlights the right word after one that modern spelling splits', () => {
  const result = searchText('استعينوا').find(({ verseId }) => formatVerseKey(verseId) === '2:153');

  expect(listMatchingWordIndexes(result.indexedVerse, result.query)).toEqual([3]);
});

it('searches the English for Latin letters in an Urdu interface', () => {
  expect(searchText('mercy', ['ur'])[0].edition).toBe('en');
});

it('loads no index for a reference', () => {
  expect(selectIndexNames('2:255', ['en'])).toEqual([]);
});
