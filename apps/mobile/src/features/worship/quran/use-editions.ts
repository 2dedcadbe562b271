import type { Language } from '@companion/contracts/language';
import type { MushafScript } from '@companion/scripture/mushaf-format';
import { getPagination, type Pagination } from '@companion/scripture/quran-structure';
import { useMemo } from 'react';
import { useLanguage } from '../../../i18n/language-context';
import { useSettingValue } from '../../../services/preferences';
import { getDefaultScript, mushafScriptSetting, secondTranslationSetting } from './reader-settings';

export function useMushafScript(): MushafScript {
  const language = useLanguage();
  return useSettingValue(mushafScriptSetting) ?? getDefaultScript(language);
}

/** Every view numbers pages and juz as the user's mushaf does. */
export function usePagination(): Pagination {
  return getPagination(useMushafScript());
}

/** The interface language, then the second translation's if there is one. */
export function useTranslationLanguages(): Language[] {
  const language = useLanguage();
  const secondLanguage = useSettingValue(secondTranslationSetting) ?? language;
  return useMemo(() => [...new Set([language, secondLanguage])], [language, secondLanguage]);
}
