import type { Metal, WeightUnit } from '@companion/calculators/zakat/metals';
import type { AmountName, Holding, ZakatInput } from '@companion/calculators/zakat/zakat-input';
import type { AmountDraft } from '../../../services/calculators';
import type { SavedPrices } from './zakat-settings';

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

export function restorePrices(currency: string, savedPrices: SavedPrices | undefined): PricesDraft {
  return {
    prices: {
      gold: savedPrices?.metals.gold.price ?? '0',
      silver: savedPrices?.metals.silver.price ?? '0',
    },
    priceUnit: savedPrices?.unit ?? LOCAL_UNIT_BY_CURRENCY[currency] ?? 'gram',
    nisabMetal: savedPrices?.nisabMetal ?? 'silver',
  };
}

/** Returns undefined unless the draft still has the saved price of `metal`. */
export function findPriceTimestamp(
  metal: Metal,
  draft: PricesDraft,
  savedPrices: SavedPrices | undefined,
): string | undefined {
  if (savedPrices?.unit !== draft.priceUnit) return undefined;
  const { price, enteredAt } = savedPrices.metals[metal];
  return price !== '0' && price === draft.prices[metal] ? enteredAt : undefined;
}

/** An unchanged price keeps its date, so that an old one does not look current. */
export function createSavedPrices(
  input: ZakatInput,
  savedPrices: SavedPrices | undefined,
  timestamp: string,
): SavedPrices {
  const createEntry = (metal: Metal): SavedPrices['metals'][Metal] => ({
    price: input.prices[metal],
    enteredAt: findPriceTimestamp(metal, input, savedPrices) ?? timestamp,
  });
  return {
    unit: input.priceUnit,
    nisabMetal: input.nisabMetal,
    metals: { gold: createEntry('gold'), silver: createEntry('silver') },
  };
}
