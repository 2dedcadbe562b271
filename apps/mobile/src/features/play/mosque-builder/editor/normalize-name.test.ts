import { normalizeName } from './normalize-name';

it.each([
  ['  Masjid \u00A0 an-Nur\n', 'Masjid an-Nur'],
  ['مسجد نور ', 'مسجد نور'],
  ['র\u200D্যাব মসজিদ', 'র\u200D্যাব মসজিদ'],
  [' \u200B\u200F ', ''],
])('normalizes %j to %j', (text, expectedName) => {
  expect(normalizeName(text)).toBe(expectedName);
});
