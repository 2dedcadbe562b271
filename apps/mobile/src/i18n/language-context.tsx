import type { Language } from '@companion/contracts/language';
import { createContext, use, useMemo, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { createI18n } from './create-i18n';
import { getDirection, type Direction } from './languages';

const LanguageContext = createContext<Language>('en');

interface LanguageProviderProps {
  language: Language;
  children: ReactNode;
}

export function LanguageProvider({ language, children }: LanguageProviderProps): ReactNode {
  const i18n = useMemo(() => createI18n(language), [language]);
  return (
    <LanguageContext value={language}>
      <I18nextProvider i18n={i18n}>{children}</I18nextProvider>
    </LanguageContext>
  );
}

export function useLanguage(): Language {
  return use(LanguageContext);
}

export function useDirection(): Direction {
  return getDirection(useLanguage());
}
