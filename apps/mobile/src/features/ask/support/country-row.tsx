import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../../i18n/language-context';
import { getCountryName } from '../../../services/location';
import { ListRow, OptionList, Sheet } from '../../../ui';
import { SUPPORTED_COUNTRY_CODES } from './support-numbers';

interface CountryProps {
  countryCode: string | undefined;
  onSelect: (countryCode: string) => void;
}

function CountryList({ countryCode, onSelect }: CountryProps): ReactNode {
  const language = useLanguage();
  const collator = new Intl.Collator(language);
  const options = SUPPORTED_COUNTRY_CODES.map((value) => ({
    value,
    label: getCountryName(value, language),
  })).sort((first, second) => collator.compare(first.label, second.label));
  return <OptionList options={options} selectedValue={countryCode} onSelect={onSelect} />;
}

/** Names the country whose numbers are shown, and lets the user correct it. */
export function CountryRow({ countryCode, onSelect }: CountryProps): ReactNode {
  const { t } = useTranslation('ask/support');
  const language = useLanguage();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function getTitle(): string {
    if (!countryCode) return t('country.choose');
    const country = getCountryName(countryCode, language);
    const hasNumbers = SUPPORTED_COUNTRY_CODES.includes(countryCode);
    return t(hasNumbers ? 'country.numbers' : 'country.noNumbers', { country });
  }

  function selectCountry(selectedCountryCode: string): void {
    setIsSheetOpen(false);
    onSelect(selectedCountryCode);
  }

  return (
    <>
      <ListRow
        title={getTitle()}
        subtitle={countryCode && t('country.change')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title={t('country.choose')} onClose={() => setIsSheetOpen(false)}>
          <CountryList countryCode={countryCode} onSelect={selectCountry} />
        </Sheet>
      )}
    </>
  );
}
