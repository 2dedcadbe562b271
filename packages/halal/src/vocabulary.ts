import loadVocabulary from '../generated/load-vocabulary.cjs';
import type { SpellingIndex } from './spelling-index';
import type { SerializedVocabulary, TermDefinition } from './vocabulary-schema';

export interface Vocabulary {
  definitions: TermDefinition[];
  /**
   * Maps normalized words, joined by spaces and without interior connectors, to an index in
   * `definitions`, or to null when they only start a longer phrase.
   */
  phrases: Map<string, number | null>;
  connectors: Set<string>;
  /** Every word of every phrase. */
  words: Set<string>;
  /** The words that are doubtful or haram by themselves. */
  flaggedWords: Set<string>;
  /** The words that negate or start a clause by themselves. They count only when spelled exactly. */
  markerWords: Set<string>;
  spellingIndex: SpellingIndex;
}

function deserializeVocabulary(serialized: SerializedVocabulary): Vocabulary {
  return {
    definitions: serialized.definitions,
    phrases: new Map(serialized.phrases),
    connectors: new Set(serialized.connectors),
    words: new Set(serialized.words),
    flaggedWords: new Set(serialized.flaggedWords),
    markerWords: new Set(serialized.markerWords),
    spellingIndex: new Map(serialized.spellingIndex),
  };
}

let vocabulary: Vocabulary | undefined;

export function getVocabulary(): Vocabulary {
  vocabulary ??= deserializeVocabulary(loadVocabulary() as SerializedVocabulary);
  return vocabulary;
}

export function findDefinition(
  phrase: string,
  { definitions, phrases }: Vocabulary,
): TermDefinition | undefined {
  const definitionIndex = phrases.get(phrase);
  return typeof definitionIndex === 'number' ? definitions[definitionIndex] : undefined;
}
