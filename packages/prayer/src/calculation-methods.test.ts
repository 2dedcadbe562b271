import { describe, expect, it } from 'vitest';
import { getDefaultMethod } from './calculation-methods';

describe('getDefaultMethod', () => {
  it.each([
    ['SA', 'UmmAlQura'],
    ['BD', 'Karachi'],
    ['MY', 'Singapore'],
    ['GB', 'MuslimWorldLeague'],
  ])('for country %s returns %s', (countryCode, expectedMethod) => {
    expect(getDefaultMethod(countryCode)).toBe(expectedMethod);
  });
});
