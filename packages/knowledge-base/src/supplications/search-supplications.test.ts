import type { Language } from '@companion/contracts/language';
import { describe, expect, it } from 'vitest';
import { localizeOccasions } from './bundled-supplications';
import { createSupplicationSearch } from './search-supplications';

function createSearch(language: Language) {
  return createSupplicationSearch(localizeOccasions(language), language);
}

const englishSearch = createSearch('en');

describe('searchEntries', () => {
  it.each([
    ['istikh', 'istikhara'],
    ['  ISTIKHAARAH ', 'istikhara'],
    ['ayatul kursi', 'ayat-al-kursi'],
    ['dua for parents', 'parents'],
    ['rabbi zidni', 'knowledge'],
    ['الخبث والخبائث', 'entering-toilet'],
  ])('ranks first for "%s": %s', (query, expectedId) => {
    expect(englishSearch.searchEntries(query)[0]?.supplication.id).toBe(expectedId);
  });

  it('lists a supplication once when several occasions have it', () => {
    const ids = englishSearch.searchEntries('falaq').map(({ supplication }) => supplication.id);

    expect(ids.filter((id) => id === 'al-falaq')).toHaveLength(1);
  });

  it.each(['', '???', 'spaceship'])('finds nothing for "%s"', (query) => {
    expect(englishSearch.searchEntries(query)).toEqual([]);
  });
});

describe('matchSubject', () => {
  it.each([
    ['before eating', 'bismillah'],
    ['after eating', 'after-eating'],
    ['travel', 'setting-out'],
    ['anxiety', 'worry-and-grief'],
    ['before sleeping', 'sleeping'],
    ['entering mosque', 'entering-mosque'],
    ['when someone dies', 'calamity'],
    ['exams', 'ease-in-speaking'],
    ['rain', 'rain'],
  ])('answers "%s" with %s', (subject, expectedId) => {
    expect(englishSearch.matchSubject(subject)?.entry.supplication.id).toBe(expectedId);
  });

  it.each([
    ['ur', 'سفر', 'setting-out'],
    ['ur', 'safar', 'setting-out'],
    ['bn', 'ইফতারের', 'breaking-the-fast'],
    ['ms', 'masuk tandas', 'entering-toilet'],
    ['so', 'safarka', 'setting-out'],
    ['fr', 'avant manger', 'bismillah'],
  ] as const)('answers %s "%s" with %s', (language, subject, expectedId) => {
    expect(createSearch(language).matchSubject(subject)?.entry.supplication.id).toBe(expectedId);
  });

  it.each(['', 'can make', 'why not accepted', 'english during prayer', 'non-Muslim parents'])(
    'leaves "%s" to the library',
    (subject) => {
      expect(englishSearch.matchSubject(subject)).toBeUndefined();
    },
  );

  it.each([
    ['after prayer', true],
    ['after prayer allowed', false],
    ['can make prayer', false],
  ])('sets isExact of "%s" to %s', (subject, expected) => {
    expect(englishSearch.matchSubject(subject)?.isExact).toBe(expected);
  });
});
