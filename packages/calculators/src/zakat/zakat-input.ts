import { z } from 'zod';
import { decimalSchema } from '../fractions';
import { METALS, parsePurity, WEIGHT_UNITS, type Metal } from './metals';

export const MONEY_ASSETS = [
  'cash',
  'tradeGoods',
  'shares',
  'pension',
  'cryptocurrency',
  'moneyLent',
] as const;
/** `spareProperty` is saleable property beyond one's needs, which the Maliki school sets against debts. */
const AMOUNT_NAMES = [...MONEY_ASSETS, 'debts', 'spareProperty'] as const;
export type AmountName = (typeof AMOUNT_NAMES)[number];

const metalSchema = z.enum(METALS);
const weightUnitSchema = z.enum(WEIGHT_UNITS);

const holdingSchema = z
  .object({
    metal: metalSchema,
    weight: decimalSchema,
    unit: weightUnitSchema,
    hallmark: decimalSchema,
    /** Jewellery for lawful wear, as opposed to savings. */
    isWorn: z.boolean(),
  })
  .refine(({ metal, hallmark }) => parsePurity(metal, hallmark) !== undefined, {
    error: 'hallmark must be in carats, percent or parts per thousand',
    when: ({ issues }) => issues.length === 0,
  });
export type Holding = z.infer<typeof holdingSchema>;

/** A price is needed for the metal that measures money, and for each metal that is held. */
export function isPriceRequired(
  metal: Metal,
  input: { nisabMetal: Metal; holdings: { metal: Metal }[] },
): boolean {
  return metal === input.nisabMetal || input.holdings.some((holding) => holding.metal === metal);
}

export const zakatInputSchema = z
  .object({
    amounts: z.record(z.enum(AMOUNT_NAMES), decimalSchema),
    holdings: z.array(holdingSchema),
    /** Of one `priceUnit` of the pure metal. */
    prices: z.record(metalSchema, decimalSchema),
    priceUnit: weightUnitSchema,
    /** The metal against whose nisab money is measured. */
    nisabMetal: metalSchema,
  })
  .refine(
    (input) =>
      METALS.every((metal) => !isPriceRequired(metal, input) || Number(input.prices[metal]) > 0),
    'prices must be > 0 for nisabMetal and for each metal in holdings',
  );
export type ZakatInput = z.infer<typeof zakatInputSchema>;

export const EMPTY_AMOUNTS: ZakatInput['amounts'] = {
  cash: '0',
  tradeGoods: '0',
  shares: '0',
  pension: '0',
  cryptocurrency: '0',
  moneyLent: '0',
  debts: '0',
  spareProperty: '0',
};
