import { LANGUAGES, type Language } from '@companion/contracts/language';

const SCRIPTS = {
  latin: /\p{Script=Latin}/gu,
  arabic: /\p{Script=Arabic}/gu,
  bengali: /\p{Script=Bengali}/gu,
};
const EXPECTED_SCRIPTS: Record<Language, RegExp> = {
  en: SCRIPTS.latin,
  ur: SCRIPTS.arabic,
  bn: SCRIPTS.bengali,
  ms: SCRIPTS.latin,
  so: SCRIPTS.latin,
  fr: SCRIPTS.latin,
};
const PLACEHOLDER_PATTERN = /\{\{[^}]+\}\}/g;

function listPlaceholders(text: string): string {
  return [...new Set(text.match(PLACEHOLDER_PATTERN))].sort().join();
}

/** Names and titles, which may equal the English, have at most one lower-case word. */
function isSentence(text: string): boolean {
  return (text.match(/(?<=^| )[a-z]{2,}(?=[ ,]|[.?!]?$)/g) ?? []).length >= 2;
}

function hasExpectedScript(text: string, language: Language): boolean {
  const words = text.replace(PLACEHOLDER_PATTERN, '');
  const countLetters = (script: RegExp): number => words.match(script)?.length ?? 0;
  const letterCount = Object.values(SCRIPTS).reduce(
    (total, script) => total + countLetters(script),
    0,
  );
  // The threshold of a third allows product names and codes, which keep their own script.
  return countLetters(EXPECTED_SCRIPTS[language]) >= letterCount / 3;
}

/** Checks one text in all languages and returns a description of each problem. */
export function findTranslationProblems(texts: Partial<Record<Language, string>>): string[] {
  const englishText = texts.en ?? '';
  return LANGUAGES.flatMap((language) => {
    const text = texts[language];
    if (!text) return `${language} is missing`;
    if (listPlaceholders(text) !== listPlaceholders(englishText))
      return `${language} has different placeholders`;
    if (language !== 'en' && text === englishText && isSentence(text))
      return `${language} equals the English`;
    return hasExpectedScript(text, language) ? [] : `${language} is in the wrong script`;
  });
}
