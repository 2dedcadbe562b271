import { METALS, type Metal } from '@companion/calculators/zakat/metals';
import {
  EMPTY_AMOUNTS,
  isPriceRequired,
  zakatInputSchema,
  type ZakatInput,
} from '@companion/calculators/zakat/zakat-input';
import { router } from 'expo-router';
import { useState } from 'react';
import { useDependencies } from '../../../ports/dependencies';
import {
  createCalculationParams,
  useCalculationParams,
  useCurrency,
} from '../../../services/calculators';
import { useSetting } from '../../../services/preferences';
import { zakatCalculationKind } from './record-kinds';
import {
  findPriceTimestamp,
  createSavedPrices,
  restorePrices,
  type ZakatDraft,
} from './zakat-draft';
import { metalPricesSetting } from './zakat-settings';

export interface ZakatForm {
  id: string;
  currency: string;
  draft: ZakatDraft;
  /** Undefined while `draft` is invalid. */
  input: ZakatInput | undefined;
  isEdited: boolean;
  isSubmitted: boolean;
  metalsWithoutPrice: Metal[];
  getPriceTimestamp: (metal: Metal) => string | undefined;
  changeCurrency: (currency: string) => void;
  updateDraft: (changes: Partial<ZakatDraft>) => void;
  submitForm: () => void;
}

export function useZakatForm(): ZakatForm {
  const { cryptography } = useDependencies();
  const template = useCalculationParams(zakatCalculationKind);
  const [id] = useState(() => cryptography.createUuid());
  const [currency, setCurrency] = useCurrency(template?.currency);
  const [pricesByCurrency, setPricesByCurrency] = useSetting(metalPricesSetting);
  const savedPrices = pricesByCurrency[currency];
  const [initialDraft] = useState<ZakatDraft>(() => ({
    amounts: template?.input.amounts ?? EMPTY_AMOUNTS,
    holdings: template?.input.holdings.map((holding, key) => ({ ...holding, key })) ?? [],
    ...restorePrices(currency, savedPrices),
  }));
  const [draft, setDraft] = useState(initialDraft);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const input = zakatInputSchema.safeParse(draft).data;

  function updateDraft(changes: Partial<ZakatDraft>): void {
    setDraft((currentDraft) => ({ ...currentDraft, ...changes }));
  }

  function changeCurrency(nextCurrency: string): void {
    setCurrency(nextCurrency);
    updateDraft(restorePrices(nextCurrency, pricesByCurrency[nextCurrency]));
  }

  function submitForm(): void {
    setIsSubmitted(true);
    if (!input) return;
    const calculatedAt = new Date().toISOString();
    setPricesByCurrency({
      ...pricesByCurrency,
      [currency]: createSavedPrices(input, savedPrices, calculatedAt),
    });
    router.push({
      pathname: '/zakat/result',
      params: createCalculationParams({ id, calculatedAt, currency, input }),
    });
  }

  return {
    id,
    currency,
    draft,
    input,
    isEdited: draft !== initialDraft,
    isSubmitted,
    metalsWithoutPrice: METALS.filter(
      (metal) => isPriceRequired(metal, draft) && draft.prices[metal] === '0',
    ),
    getPriceTimestamp: (metal) => findPriceTimestamp(metal, draft, savedPrices),
    changeCurrency,
    updateDraft,
    submitForm,
  };
}
