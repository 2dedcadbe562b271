import type { Language } from '@companion/contracts/language';
import { createReplacer, indexEntries, type GlossaryEntry } from '@companion/text/glossary';
import { splitWords } from '@companion/text/split-words';
import { stemWord } from './stem-word';

export interface Lexicon {
  entries: GlossaryEntry[];
  /** Words that say nothing about a question's subject. */
  stopWords: string[];
}

export type TermExtractor = (text: string) => string[];

type Stemmer = (word: string) => string;

/**
 * Stems the words that `lexicons` produce by the English rules alone. The rules for romanized
 * spelling would make one term of "jinn" and "zina", or of "money" and "moon".
 */
export function createStemmer(lexicons: Lexicon[], language: Language): Stemmer {
  const englishWords = new Set(
    lexicons.flatMap(({ entries }) => entries).flatMap((entry) => entry.englishWords),
  );
  const englishStems = new Set([...englishWords].map((word) => stemWord(word, 'en')));
  return (word) => {
    const englishStem = stemWord(word, 'en');
    return language === 'en' || englishStems.has(englishStem)
      ? englishStem
      : stemWord(word, language);
  };
}

/**
 * Applies `lexicons` in order (a language's own, then the English one) and stems what remains.
 * Topics and questions both pass through here, which is what makes their terms comparable.
 */
export function createTermExtractor(lexicons: Lexicon[], stemmer: Stemmer): TermExtractor {
  const stages = lexicons.map(({ entries, stopWords }) => ({
    entryIndex: indexEntries(entries),
    stopWords: new Set(stopWords),
  }));
  return (text) =>
    stages
      .reduce(
        (words, { entryIndex, stopWords }) => createReplacer([entryIndex], stopWords)(words),
        splitWords(text),
      )
      .map(stemmer);
}
