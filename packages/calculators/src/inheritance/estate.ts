import { z } from 'zod';
import { decimalSchema, Fraction, getMaximum, getMinimum, sumFractions, ZERO } from '../fractions';

export const ESTATE_FIELDS = ['assets', 'funeralCosts', 'debts', 'bequest'] as const;
export const estateSchema = z.record(z.enum(ESTATE_FIELDS), decimalSchema);
export type Estate = z.infer<typeof estateSchema>;

export interface Settlement {
  bequest: Fraction;
  isBequestCapped: boolean;
  /** What the heirs divide. */
  netEstate: Fraction;
}

/** Pays funeral costs, debts, and a bequest of at most a third of the rest. `decimalCount` is the currency's. */
export function settleEstate(estate: Estate, decimalCount: number): Settlement {
  const balance = new Fraction(estate.assets).sub(estate.funeralCosts).sub(estate.debts);
  const afterDebts = getMaximum(ZERO, balance).floor(decimalCount);
  const maxBequest = afterDebts.div(3);
  const bequest = getMinimum(new Fraction(estate.bequest), maxBequest).floor(decimalCount);
  return {
    bequest,
    isBequestCapped: maxBequest.lt(estate.bequest),
    netEstate: afterDebts.sub(bequest),
  };
}

/**
 * Splits `total` by `fractions`, which must sum to one, into amounts that sum to `total`. The minor
 * units that rounding down leaves go to the largest remainders.
 */
export function allocateAmounts(
  total: Fraction,
  fractions: Fraction[],
  decimalCount: number,
): Fraction[] {
  const minorUnit = new Fraction(1, 10 ** decimalCount);
  const parts = fractions.map((fraction) => {
    const exactAmount = total.mul(fraction);
    const amount = exactAmount.floor(decimalCount);
    return { amount, remainder: exactAmount.sub(amount) };
  });
  const spareUnitCount = sumFractions(parts.map(({ remainder }) => remainder))
    .div(minorUnit)
    .valueOf();
  const roundedUpParts = [...parts]
    .sort((left, right) => right.remainder.compare(left.remainder))
    .slice(0, spareUnitCount);
  return parts.map((part) =>
    roundedUpParts.includes(part) ? part.amount.add(minorUnit) : part.amount,
  );
}
