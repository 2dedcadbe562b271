import type { Metal, WeightUnit } from '@companion/calculators/zakat/metals';
import type { AmountName, Holding, ZakatInput } from '@companion/calculators/zakat/zakat-input';
import type { AmountDraft } from '../../../services/calculators';
import type { RememberedPrices } from './zakat-settings';

export interface HoldingDraft extends Omit<Holding, 'weight' | 'hallmark'> {
  key: number;
  weight: AmountDraft;
  hallmark: AmountDraft;
}

interface PricesDraft {
  prices: Record<Metal, AmountDraft>;
  priceUnit: WeightUnit;
  nisabMetal: Metal;
}

/** A `ZakatInput` whose amounts may be unreadable. */
export interface ZakatDraft extends PricesDraft {
  amounts: Record<AmountName, AmountDraft>;
  holdings: HoldingDraft[];
}

const LOCAL_UNIT_BY_CURRENCY: Record<string, WeightUnit> = { PKR: 'tola', BDT: 'bhori' };

export function restorePrices(
  currency: string,
  remembered: RememberedPrices | undefined,
): PricesDraft {
  return {
    prices: {
      gold: remembered?.metals.gold.price ?? '0',
      silver: remembered?.metals.silver.price ?? '0',
    },
    priceUnit: remembered?.unit ?? LOCAL_UNIT_BY_CURRENCY[currency] ?? 'gram',
    nisabMetal: remembered?.nisabMetal ?? 'silver',
  };
}

/** Returns undefined unless the draft still has the remembered price of `metal`. */
export function findPriceTimestamp(
  metal: Metal,
  draft: PricesDraft,
  remembered: RememberedPrices | undefined,
): string | undefined {
  if (remembered?.unit !== draft.priceUnit) return undefined;
  const { price, enteredAt } = remembered.metals[metal];
  return price !== '0' && price === draft.prices[metal] ? enteredAt : undefined;
}

/** An unchanged price keeps its date, so that an old one does not look current. */
export function rememberPrices(
  input: ZakatInput,
  remembered: RememberedPrices | undefined,
  timestamp: string,
): RememberedPrices {
  const createEntry = (metal: Metal): RememberedPrices['metals'][Metal] => ({
    price: input.prices[metal],
    enteredAt: findPriceTimestamp(metal, input, remembered) ?? timestamp,
  });
  return {
    unit: input.priceUnit,
    nisabMetal: input.nisabMetal,
    metals: { gold: createEntry('gold'), silver: createEntry('silver') },
  };
}
