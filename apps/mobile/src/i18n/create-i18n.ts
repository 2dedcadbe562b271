import 'intl-pluralrules';
import type { Language } from '@companion/contracts/language';
import { createInstance, type i18n, type ResourceKey, type ResourceLanguage } from 'i18next';
import { localeModules } from '../bundled-modules';

/** A feature's directory name is its namespace; i18n/locales holds the namespace `common`. */
function createNamespaces(language: Language): ResourceLanguage {
  const paths = localeModules.keys().filter((path) => path.endsWith(`/${language}.json`));
  const namespaces: ResourceLanguage = {};
  for (const path of paths) {
    const namespace = /features\/([\w-]+)\//.exec(path)?.[1] ?? 'common';
    // A getter, so that the file is evaluated when a screen first uses it.
    Object.defineProperty(namespaces, namespace, {
      enumerable: true,
      get: () => localeModules<ResourceKey>(path),
    });
  }
  return namespaces;
}

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  // Resolves synchronously because the resources are passed in.
  void instance.init({
    lng: language,
    fallbackLng: false,
    resources: { [language]: createNamespaces(language) },
    defaultNS: 'common',
    interpolation: { escapeValue: false },
    saveMissing: true,
    missingKeyHandler: (_languages, namespace, key) => {
      console.error(`Missing translation key ${namespace}:${key} for language ${language}`);
    },
  });
  return instance;
}
