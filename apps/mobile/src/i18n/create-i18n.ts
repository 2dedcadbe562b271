import 'intl-pluralrules';
import type { Language } from '@companion/contracts/language';
import {
  createInstance,
  type i18n,
  type PostProcessorModule,
  type ResourceKey,
  type ResourceLanguage,
} from 'i18next';
import { localeModules } from '../bundled-modules';
import { localizeDigits } from './localize-digits';
import { getNamespace } from './namespace';

function loadNamespaces(language: Language): ResourceLanguage {
  return Object.fromEntries(
    localeModules
      .keys()
      .filter((path) => path.endsWith(`/${language}.json`))
      .map((path) => [getNamespace(path), localeModules<ResourceKey>(path)]),
  );
}

export function createI18n(language: Language): i18n {
  const instance = createInstance().use<PostProcessorModule>({
    type: 'postProcessor',
    name: 'localizeDigits',
    process: (text) => localizeDigits(text, language),
  });
  // Resolves synchronously because the resources are passed in.
  void instance.init({
    lng: language,
    fallbackLng: false,
    resources: { [language]: loadNamespaces(language) },
    defaultNS: 'common',
    interpolation: { escapeValue: false },
    postProcess: 'localizeDigits',
    saveMissing: true,
    missingKeyHandler: (_languages, namespace, key) => {
      console.error(`Missing translation key ${namespace}:${key} for language ${language}`);
    },
  });
  return instance;
}
