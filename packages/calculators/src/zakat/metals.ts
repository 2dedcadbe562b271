import { Fraction } from '../fractions';

export const METALS = ['gold', 'silver'] as const;
export type Metal = (typeof METALS)[number];

export const WEIGHT_UNITS = ['gram', 'tola', 'bhori'] as const;
export type WeightUnit = (typeof WEIGHT_UNITS)[number];

/** The jewellers' tola, by which the Hanafi nisab is exactly 7.5 of gold and 52.5 of silver. */
export const GRAMS_PER_UNIT: Record<WeightUnit, string> = {
  gram: '1',
  tola: '11.664',
  bhori: '11.664',
};

/**
 * Returns the pure part of an alloy marked in carats (22), percent (91.6) or parts per thousand
 * (916), or undefined when `hallmark` is none of these.
 */
export function parsePurity(metal: Metal, hallmark: string): Fraction | undefined {
  const value = new Fraction(hallmark);
  if (value.lte(1) || value.gt(1000)) return undefined;
  if (value.lte(24)) return metal === 'gold' ? value.div(24) : undefined;
  return value.div(value.lte(100) ? 100 : 1000);
}
