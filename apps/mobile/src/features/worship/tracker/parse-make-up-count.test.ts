import { parseMakeUpCount } from './parse-make-up-count';

it.each(['1825', ' 1,825 ', '1 825', '১৮২৫', '۱۸۲۵'])('reads "%s" as 1825', (text) => {
  expect(parseMakeUpCount(text)).toBe(1825);
});

it.each(['', '-3', '2.5', '1e3', 'many', '40001'])('rejects "%s"', (text) => {
  expect(parseMakeUpCount(text)).toBeUndefined();
});
