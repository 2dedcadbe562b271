import type { Language } from '@companion/contracts/language';
import { foldText } from '@companion/text/fold-text';
import { splitWords } from '@companion/text/split-words';
import { usesUrduKeyboard } from '@companion/text/urdu-letters';
import functionWords from './function-words.json';

/**
 * One word may be part of a name or a transliteration. With two, none of 12,900 sentences of the
 * app's own content in six languages was rejected.
 */
const MIN_FOREIGN_WORD_COUNT = 2;

/** Counts the distinct words that indicate each language, by its script or its grammar. */
function countIndicativeWords(text: string): Record<Language, number> {
  const foldedWords = new Set(splitWords(text));
  const countListed = (list: string[]): number =>
    list.filter((word) => foldedWords.has(foldText(word))).length;
  const words = [...new Set(text.split(/\s+/))];
  return {
    en: countListed(functionWords.en),
    fr: countListed(functionWords.fr),
    ms: countListed(functionWords.ms),
    so: countListed(functionWords.so),
    ur: words.filter(usesUrduKeyboard).length,
    bn: words.filter((word) => /\p{Script=Bengali}/u.test(word)).length,
  };
}

/** True only when `text` is clearly in another app language. The verifier judges the rest. */
export function isInOtherLanguage(text: string, language: Language): boolean {
  const counts = countIndicativeWords(text);
  return counts[language] === 0 && Math.max(...Object.values(counts)) >= MIN_FOREIGN_WORD_COUNT;
}
