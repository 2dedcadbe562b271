import { LANGUAGES, type Language } from '@companion/contracts/language';
import { listWordPatterns } from '@companion/text/glossary';
import { GLOSSARIES, GLOSSARY_FILES } from './glossary';
import { splitWords } from '@companion/text/split-words';

const ENGLISH_WORDS = new Set(
  Object.values(GLOSSARY_FILES).flatMap(({ terms }) => Object.keys(terms).flatMap(splitWords)),
);

function isKnownWord(word: string, language: Language): boolean {
  const { stopWords, entriesByFirstPattern } = GLOSSARIES[language];
  if (stopWords.has(word) || (language === 'en' && ENGLISH_WORDS.has(word))) return true;
  return listWordPatterns(word).some((pattern) => entriesByFirstPattern.has(pattern));
}

/**
 * The language whose glossary knows most words of `text`; `preferredLanguage` wins a tie. People do
 * not always type in their interface language, and one spelling can mean two things: "air" is
 * water in Malay and "pain" is bread in French.
 */
export function detectLanguage(text: string, preferredLanguage: Language): Language {
  const words = [...new Set(splitWords(text))];
  const rankedLanguages = [...new Set([preferredLanguage, ...LANGUAGES])]
    .map((language) => ({
      language,
      wordCount: words.filter((word) => isKnownWord(word, language)).length,
    }))
    .sort((left, right) => right.wordCount - left.wordCount);
  return rankedLanguages[0]?.language ?? preferredLanguage;
}
