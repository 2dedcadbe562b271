import { languageSchema, type Language } from '@companion/contracts/language';

/** The interface languages, and Arabic for source texts. */
export type TextLanguage = Language | 'ar';
export type Direction = 'ltr' | 'rtl';

/** Each language's name for itself. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  ur: 'اردو',
  bn: 'বাংলা',
  ms: 'Bahasa Melayu',
  so: 'Soomaali',
  fr: 'Français',
};

function isLanguage(code: string): code is Language {
  return languageSchema.safeParse(code).success;
}

/** The first supported language among the system's `languageCodes`, or English. */
export function selectLanguage(languageCodes: string[]): Language {
  return languageCodes.find(isLanguage) ?? 'en';
}

export function getDirection(language: TextLanguage): Direction {
  return language === 'ur' || language === 'ar' ? 'rtl' : 'ltr';
}

/** Chooses the typeface and direction for text of unknown language from its first letter. */
export function detectScriptLanguage(text: string, fallback: TextLanguage): TextLanguage {
  const firstLetter = /\p{L}/u.exec(text)?.[0];
  if (firstLetter === undefined) return fallback;
  if (/\p{Script=Arabic}/u.test(firstLetter)) return fallback === 'ar' ? 'ar' : 'ur';
  return /\p{Script=Bengali}/u.test(firstLetter) ? 'bn' : 'en';
}
