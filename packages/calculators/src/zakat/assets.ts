import type { School } from '@companion/contracts/school';
import { Fraction, ZERO } from '../fractions';
import { GRAMS_PER_UNIT, parsePurity, type Metal } from './metals';
import { MONEY_ASSETS, type Holding, type ZakatInput } from './zakat-input';

export const ASSET_KINDS = [...MONEY_ASSETS, 'gold', 'silver', 'jewellery'] as const;
export type AssetKind = (typeof ASSET_KINDS)[number];

export interface Asset {
  kind: AssetKind;
  value: Fraction;
  /** Undefined for money and goods. */
  metal?: Metal;
  /** The weight that counts towards the nisab of `metal`. */
  grams: Fraction;
}

export function getPricePerGram(metal: Metal, { prices, priceUnit }: ZakatInput): Fraction {
  return new Fraction(prices[metal]).div(GRAMS_PER_UNIT[priceUnit]);
}

function assessHolding(holding: Holding, input: ZakatInput, school: School): Asset {
  const { metal, weight, unit, hallmark, isWorn } = holding;
  const purity = parsePurity(metal, hallmark) ?? ZERO;
  const alloyGrams = new Fraction(weight).mul(GRAMS_PER_UNIT[unit]);
  const pureGrams = alloyGrams.mul(purity);
  // The Hanafi school weighs an alloy that is at least half gold or silver as that metal.
  const isWeighedWhole = school === 'hanafi' && purity.gte('1/2');
  return {
    kind: isWorn ? 'jewellery' : metal,
    value: pureGrams.mul(getPricePerGram(metal, input)),
    metal,
    grams: isWeighedWhole ? alloyGrams : pureGrams,
  };
}

/** Omits assets without value. */
export function listAssets(input: ZakatInput, school: School): Asset[] {
  return [
    ...MONEY_ASSETS.map((kind) => ({
      kind,
      value: new Fraction(input.amounts[kind]),
      grams: ZERO,
    })),
    ...input.holdings.map((holding) => assessHolding(holding, input, school)),
  ].filter(({ value }) => value.gt(0));
}
