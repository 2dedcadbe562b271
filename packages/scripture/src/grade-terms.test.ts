import { expect, it } from 'vitest';
import { listGradeTerms } from './grade-terms';

it.each([
  ['Hasan Sahih', ['hasan', 'sahih']],
  ['Isnaad Hasan', ['hasan', 'chain']],
  ['Very Daif Isnaad', ['veryDaif', 'chain']],
  ['Mauquf Daif', ['daif', 'mawquf']],
  ['Sahih Muslim (12)', ['sahih', 'inMuslim']],
  ['Sahih Bukhari (1) Sahih Muslim (2)', ['sahih', 'agreedUpon']],
  ['-', []],
])('reads the grade %s as %j', (grade, expectedTerms) => {
  expect(listGradeTerms(grade)).toEqual(expectedTerms);
});
