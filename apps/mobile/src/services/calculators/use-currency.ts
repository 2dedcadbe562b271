import { currencySchema } from '@companion/calculators/calculation';
import type { Language } from '@companion/contracts/language';
import countryToCurrency from 'country-to-currency';
import { useState } from 'react';
import { useLanguage } from '../../i18n/language-context';
import { locationSetting } from '../location';
import { defineSetting, useSetting, useSettingValue } from '../preferences';

const CURRENCY_BY_COUNTRY: Record<string, string> = countryToCurrency;
const CURRENCY_BY_LANGUAGE: Record<Language, string> = {
  en: 'USD',
  ur: 'PKR',
  bn: 'BDT',
  ms: 'MYR',
  so: 'USD',
  fr: 'EUR',
};
export const CURRENCIES = [...new Set(Object.values(CURRENCY_BY_COUNTRY))].sort();

const currencySetting = defineSetting('calculators.currency', currencySchema.nullable(), null);

/** A form's currency. It starts as `initialCurrency`, else the last one chosen, else the local one. */
export function useCurrency(initialCurrency?: string): [string, (currency: string) => void] {
  const language = useLanguage();
  const countryCode = useSettingValue(locationSetting)?.countryCode ?? '';
  const [savedCurrency, saveCurrency] = useSetting(currencySetting);
  const [currency, setCurrency] = useState(
    initialCurrency ??
      savedCurrency ??
      CURRENCY_BY_COUNTRY[countryCode] ??
      CURRENCY_BY_LANGUAGE[language],
  );

  function selectCurrency(selectedCurrency: string): void {
    setCurrency(selectedCurrency);
    saveCurrency(selectedCurrency);
  }
  return [currency, selectCurrency];
}
