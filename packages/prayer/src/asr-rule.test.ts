import { expect, it } from 'vitest';
import { getDefaultAsrRule } from './asr-rule';

it.each([
  ['all', 'PK', 'hanafi'],
  ['all', 'MY', 'standard'],
  ['hanafi', 'GB', 'hanafi'],
  ['shafii', 'IN', 'standard'],
])('for school "%s" in %s returns %s', (school, countryCode, expectedRule) => {
  expect(getDefaultAsrRule(school, countryCode)).toBe(expectedRule);
});
