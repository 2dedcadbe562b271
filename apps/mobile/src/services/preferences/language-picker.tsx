import { LANGUAGES } from '@companion/contracts/language';
import type { ReactNode } from 'react';
import { useLanguage } from '../../i18n/language-context';
import { LANGUAGE_NAMES } from '../../i18n/languages';
import { OptionList } from '../../ui';
import { languageSetting } from './app-settings';
import { useSetting } from './settings-context';

const OPTIONS = LANGUAGES.map((language) => ({
  value: language,
  label: LANGUAGE_NAMES[language],
  language,
}));

export function LanguagePicker(): ReactNode {
  const [, setLanguage] = useSetting(languageSetting);
  return <OptionList options={OPTIONS} selectedValue={useLanguage()} onSelect={setLanguage} />;
}
