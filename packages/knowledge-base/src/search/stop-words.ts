import type { Language } from '@companion/contracts/language';
import stopWordsByLanguage from '../../generated/topics/stop-words.json';

/** `word` must be folded. English counts in every language, because users mix it in. */
export function isStopWord(word: string, language: Language): boolean {
  return [stopWordsByLanguage[language], stopWordsByLanguage.en].some((stopWords) =>
    Object.hasOwn(stopWords, word),
  );
}
