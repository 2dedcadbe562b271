import type { Language } from '@companion/contracts/language';
import { foldText } from '@companion/text/fold-text';
import Banknote from 'lucide-react-native/icons/banknote';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/language-context';
import { ListRow, OptionList, Sheet, Text, TextField } from '../../ui';
import { CURRENCIES } from './use-currency';

const SUGGESTED_CURRENCIES = ['BDT', 'EUR', 'GBP', 'INR', 'MYR', 'PKR', 'SOS', 'USD'];
const MAX_MATCH_COUNT = 12;

/** Hermes has no Intl.DisplayNames, so the name comes from a formatted amount. */
function getCurrencyName(currency: string, language: Language): string {
  return (1)
    .toLocaleString(language, {
      style: 'currency',
      currency,
      currencyDisplay: 'name',
      minimumFractionDigits: 0,
      maximumFractionDigits: 0,
    })
    .replace(/\p{Nd}/u, '')
    .trim();
}

interface CurrencyProps {
  currency: string;
  onChange: (currency: string) => void;
}

function CurrencySearch({ currency, onChange }: CurrencyProps): ReactNode {
  const { t } = useTranslation('calculators');
  const language = useLanguage();
  const [searchText, setSearchText] = useState('');
  const options = useMemo(
    () =>
      CURRENCIES.map((code) => ({
        value: code,
        label: code,
        description: getCurrencyName(code, language),
      })),
    [language],
  );
  const query = foldText(searchText.trim());
  const matches = options.filter(({ value, description }) =>
    query === ''
      ? value === currency || SUGGESTED_CURRENCIES.includes(value)
      : foldText(`${value} ${description}`).includes(query),
  );
  return (
    <>
      <TextField
        label={t('currency.search')}
        value={searchText}
        onChangeText={setSearchText}
        autoCorrect={false}
      />
      {matches.length === 0 ? (
        <Text color="textMuted">{t('currency.noMatch')}</Text>
      ) : (
        <OptionList
          options={matches.slice(0, MAX_MATCH_COUNT)}
          selectedValue={currency}
          onSelect={onChange}
        />
      )}
    </>
  );
}

export function CurrencyRow({ currency, onChange }: CurrencyProps): ReactNode {
  const { t } = useTranslation('calculators');
  const language = useLanguage();
  const [isOpen, setIsOpen] = useState(false);

  function selectCurrency(selectedCurrency: string): void {
    setIsOpen(false);
    if (selectedCurrency !== currency) onChange(selectedCurrency);
  }

  return (
    <>
      <ListRow
        icon={Banknote}
        title={t('currency.title')}
        subtitle={`${getCurrencyName(currency, language)} (${currency})`}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('currency.title')} onClose={() => setIsOpen(false)}>
          <CurrencySearch currency={currency} onChange={selectCurrency} />
        </Sheet>
      )}
    </>
  );
}
