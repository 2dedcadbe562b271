import Fraction from 'fraction.js';
import { z } from 'zod';

export { Fraction };

export const ZERO = new Fraction(0);
export const ONE = new Fraction(1);

/** The stored form of an amount, such as "1234.5". Arithmetic on it uses exact fractions. */
export const decimalSchema = z.string().regex(/^\d{1,13}(\.\d{1,8})?$/);

export function sumFractions(fractions: Fraction[]): Fraction {
  return fractions.reduce((total, fraction) => total.add(fraction), ZERO);
}

export function getMaximum(...fractions: [Fraction, ...Fraction[]]): Fraction {
  return fractions.reduce((maximum, fraction) => (fraction.gt(maximum) ? fraction : maximum));
}

export function getMinimum(left: Fraction, right: Fraction): Fraction {
  return left.lt(right) ? left : right;
}
