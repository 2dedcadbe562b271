import { LANGUAGES, type Language } from '@companion/contracts/language';
import { splitWords } from '@companion/text/split-words';
import stopWordsByLanguage from '../../generated/topics/stop-words.json';
import type { TopicQuery } from './topic-matcher';

const SCRIPT_PATTERNS: Partial<Record<Language, RegExp>> = {
  ur: /[\u0600-\u06ff]/,
  bn: /[\u0980-\u09ff]/,
};

/** Every index covers English, so leaving the user's own index needs more than one word. */
const USER_LANGUAGE_BONUS = 1.5;

/** The language whose index to search. People do not always type in their interface language. */
export function detectQuestionLanguage({ question, language: userLanguage }: TopicQuery): Language {
  const words = [...new Set(splitWords(question))];

  function scoreLanguage(language: Language): number {
    const ownWords = words.filter(
      (word) =>
        SCRIPT_PATTERNS[language]?.test(word) || Object.hasOwn(stopWordsByLanguage[language], word),
    );
    return (
      ownWords.length + (language === userLanguage && language !== 'en' ? USER_LANGUAGE_BONUS : 0)
    );
  }

  const scores = LANGUAGES.map(scoreLanguage);
  return LANGUAGES[scores.indexOf(Math.max(...scores))] ?? userLanguage;
}
