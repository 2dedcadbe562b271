import { describe, expect, it } from 'vitest';
import { parseManualPages } from './manual-pages';
import { verifyCitations } from './verify-citations';

/** The words are "page" and names of fruit. Page 2 has two segments. */
const pages = parseManualPages(`
#META# ليمون
#META#Header#End#
# صفحة تُفَّاحَة1
~~أناناس PageV01P001
# صفحة موز PageV01P002
# عنب PageV01P002
# صفحة خوخ PageV01P003
# صفحة مشمش PageV01P120
`);

function listFailures(changes) {
  const citation = {
    work: 'hanafi-nur-al-idah',
    volume: 1,
    page: 1,
    searchTerms: ['تفاحة'],
    ...changes,
  };
  const unsourced = { basis: 'unsourced' };
  const positions = {
    hanafi: { basis: 'stated', citation },
    maliki: unsourced,
    shafii: unsourced,
    hanbali: unsourced,
  };
  return verifyCitations([{ id: 'topic', positions }], new Map([[citation.work, pages]])).failures;
}

describe('verifyCitations', () => {
  it.each([
    ['across vowels, footnote digits and line breaks', { searchTerms: ['تفاحه اناناس'] }],
    ['in two segments of a page', { page: 2, searchTerms: ['موز', 'عنب'] }],
    ['within a page range', { endPage: 3, searchTerms: ['خوخ'] }],
  ])('locates search terms %s', (_, changes) => {
    expect(listFailures(changes)).toEqual([]);
  });

  it.each([
    ['a wrong page', { page: 2 }, 'does not contain all of searchTerms'],
    ['a wrong volume', { volume: 2 }, 'does not contain all of searchTerms'],
    [
      'terms from two pages',
      { searchTerms: ['تفاحة', 'موز'] },
      'does not contain all of searchTerms',
    ],
    [
      'a term from the file header',
      { searchTerms: ['ليمون'] },
      'does not contain all of searchTerms',
    ],
    ['terms that are too common', { searchTerms: ['صفحة'] }, 'occur on 4 pages, more than 3'],
    ['the manual of another school', { work: 'maliki-khalil' }, 'is not a manual of that school'],
    [
      'a comparative work',
      { work: 'comparative-bidayat-al-mujtahid' },
      'is not a manual of that school',
    ],
    [
      'the supplement of Nur al-Idah',
      { page: 120, searchTerms: ['مشمش'] },
      'is in a modern supplement',
    ],
  ])('reports %s', (_, changes, expectedReason) => {
    expect(listFailures(changes)).toEqual([expect.stringContaining(expectedReason)]);
  });
});
