import { createAdditiveDefinition, loadAdditives } from './additives';
import { cleanLabelText } from './normalize-text';
import { getRule } from './rules';
import { createSpellingIndex } from './spelling-index';
import { loadTermGroups } from './term-groups';
import { extractWords } from './tokenize-label';
import type { SerializedVocabulary, TermDefinition } from './vocabulary-schema';

interface Entry {
  definition: TermDefinition;
  /** The normalized words of each term. */
  phrases: string[][];
}

function createEntry(definition: TermDefinition, terms: string[]): Entry {
  return { definition, phrases: terms.map((term) => extractWords(cleanLabelText(term))) };
}

/** Term groups come last, so that a term replaces an additive name with the same words. */
function loadEntries(): Entry[] {
  return [
    ...loadAdditives().map((additive) =>
      createEntry(createAdditiveDefinition(additive), [additive.code, additive.name]),
    ),
    ...loadTermGroups().map(({ role, ruleId, qualifier, claim, overrides, terms }) =>
      createEntry({ role, ruleId, qualifier, claim, overrides }, Object.values(terms).flat()),
    ),
  ];
}

function indexPhrases(entries: Entry[], connectors: string[]): Map<string, number | null> {
  const definitionIndexes = new Map<string, number | null>();
  entries.forEach(({ phrases }, definitionIndex) => {
    for (const phrase of phrases) {
      const words = phrase.filter(
        (word, index) => index === 0 || index === phrase.length - 1 || !connectors.includes(word),
      );
      for (let wordCount = 1; wordCount < words.length; wordCount++) {
        const prefix = words.slice(0, wordCount).join(' ');
        if (!definitionIndexes.has(prefix)) definitionIndexes.set(prefix, null);
      }
      definitionIndexes.set(words.join(' '), definitionIndex);
    }
  });
  return definitionIndexes;
}

function listWords(entries: Entry[]): string[] {
  return [...new Set(entries.flatMap(({ phrases }) => phrases.flat()))];
}

/** Validates, normalizes and indexes content/. `npm run generate` stores the result. */
export function buildVocabulary(): SerializedVocabulary {
  const entries = loadEntries();
  const definitions = entries.map(({ definition }) => definition);
  const words = listWords(entries);
  const connectors = listWords(entries.filter(({ definition }) => definition.role === 'connector'));
  const phrases = indexPhrases(entries, connectors);

  function selectWords(predicate: (definition: TermDefinition) => boolean): string[] {
    return words.filter((word) => {
      const definition = definitions[phrases.get(word) ?? -1];
      return definition !== undefined && predicate(definition);
    });
  }

  return {
    definitions,
    phrases: [...phrases],
    connectors,
    words,
    flaggedWords: selectWords(({ ruleId }) => getRule(ruleId).status !== 'halal'),
    markerWords: selectWords(({ role }) => /^negation-|-marker$/.test(role)),
    spellingIndex: [...createSpellingIndex(words)],
  };
}
