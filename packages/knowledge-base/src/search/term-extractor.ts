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

/**
 * Applies `lexicons` in order (a language's own, then the English one) and stems what remains.
 * Topics and questions both pass through here, which is what makes their terms comparable.
 */
export function createTermExtractor(lexicons: Lexicon[], language: Language): TermExtractor {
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
      .map((word) => stemWord(word, language));
}
