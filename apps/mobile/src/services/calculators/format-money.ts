import type { Fraction } from '@companion/calculators/fractions';
import type { Language } from '@companion/contracts/language';

/** How many decimals an amount in `currency` has. */
export function getDecimalCount(currency: string): number {
  const format = new Intl.NumberFormat('en', { style: 'currency', currency });
  return format.resolvedOptions().maximumFractionDigits ?? 2;
}

export function formatMoney(amount: Fraction, currency: string, language: Language): string {
  return amount
    .round(getDecimalCount(currency))
    .valueOf()
    .toLocaleString(language, { style: 'currency', currency });
}
