import type { Language } from '@companion/contracts/language';

const LANGUAGE_NAMES = new Intl.DisplayNames('en', { type: 'language' });

/** The English name, which a model follows more reliably than a language code. */
export function getLanguageName(language: Language): string {
  return LANGUAGE_NAMES.of(language) ?? language;
}
