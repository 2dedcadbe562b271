import { describe, expect, it } from 'vitest';
import { getDefaultMethod } from './calculation-methods';

describe('getDefaultMethod', () => {
  it.each([
    ['SA', 'UmmAlQura'],
    ['BD', 'Bangladesh'],
    ['MY', 'Malaysia'],
    ['GB', 'MoonsightingCommittee'],
    ['SO', 'MuslimWorldLeague'],
  ])('for country %s returns %s', (countryCode, expectedMethod) => {
    expect(getDefaultMethod(countryCode)).toBe(expectedMethod);
  });
});
