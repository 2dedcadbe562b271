import { getPagination } from '@companion/scripture/quran-structure';
import { findParts } from './find-parts';

it.each([
  ['Juz’ 30', ['juz 30']],
  ['پارہ ۱۵', ['juz 15']],
  ['পৃষ্ঠা ২৯৩', ['page 293']],
  ['18', ['juz 18', 'page 18']],
  ['juz 31', []],
  ['0', []],
  ['2:255', []],
  ['kahf 10', []],
])('reads %j', (query, expected) => {
  const parts = findParts(query, getPagination('madani'));

  expect(parts.map(({ unit, number }) => `${unit} ${number}`)).toEqual(expected);
});
