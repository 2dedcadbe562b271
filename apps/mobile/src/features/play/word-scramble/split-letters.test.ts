import { splitLetters } from './split-letters';

it.each([
  ['a Bengali conjunct', 'গম্বুজ', ['গ', 'ম্বু', 'জ']],
  ['a Bengali reph', 'সূর্য', ['সূ', 'র্য']],
  ['each Urdu letter', 'مسجد', ['م', 'س', 'ج', 'د']],
  ['a decomposed accent', 'DO\u0302ME', ['D', 'O\u0302', 'M', 'E']],
])('keeps %s whole', (_, text, expectedLetters) => {
  expect(splitLetters(text)).toEqual(expectedLetters);
});
