import { createAdditiveDefinition, loadAdditives } from './additives';
import { cleanLabelText, normalizeWord } from './normalize-text';
import { getRule } from './rules';
import { createSpellingIndex, type SpellingIndex } from './spelling-index';
import { loadTermGroups } from './term-groups';
import { extractWords } from './tokenize-label';
import type { TermDefinition } from './vocabulary-schema';

/** A node of a trie whose edges are normalized words. */
export interface PhraseNode {
  definition?: TermDefinition;
  children?: Map<string, PhraseNode>;
}

export interface Vocabulary {
  phrases: PhraseNode;
  connectors: Set<string>;
  /** Every word of every phrase. */
  words: Set<string>;
  /** The words that are doubtful or haram by themselves. */
  flaggedWords: Set<string>;
  /** The words that negate or start a clause by themselves. They count only when spelled exactly. */
  markerWords: Set<string>;
  spellingIndex: SpellingIndex;
}

interface Entry {
  words: string[];
  definition: TermDefinition;
}

const PLAIN_TERM_PATTERN = /^[a-zà-öø-ÿ\u0621-\u063a\u0641-\u064a ]+$/i;

/** Most terms are plain words, which skip the tokenizer to shorten the first verdict. */
function extractTermWords(term: string): string[] {
  return PLAIN_TERM_PATTERN.test(term)
    ? term.split(' ').map(normalizeWord)
    : extractWords(cleanLabelText(term));
}

/** Term groups come last, so that a term replaces an additive name with the same words. */
function loadEntries(): Entry[] {
  const additiveEntries = loadAdditives().flatMap((additive) => {
    const definition = createAdditiveDefinition(additive);
    return [additive.code, additive.name].map((term) => ({
      words: extractTermWords(term),
      definition,
    }));
  });
  const termEntries = loadTermGroups().flatMap(({ role, ruleId, qualifier, overrides, terms }) => {
    const definition = { role, ruleId, qualifier, overrides };
    return Object.values(terms)
      .flat()
      .map((term) => ({ words: extractTermWords(term), definition }));
  });
  return [...additiveEntries, ...termEntries];
}

function insertPhrase(
  root: PhraseNode,
  { words, definition }: Entry,
  connectors: Set<string>,
): void {
  let node = root;
  words.forEach((word, index) => {
    const isInterior = index > 0 && index < words.length - 1;
    if (isInterior && connectors.has(word)) return;
    node.children ??= new Map();
    const child = node.children.get(word) ?? {};
    node.children.set(word, child);
    node = child;
  });
  node.definition = definition;
}

function selectWords(
  root: PhraseNode,
  predicate: (definition: TermDefinition) => boolean,
): Set<string> {
  const entries = [...(root.children ?? [])];
  return new Set(
    entries
      .filter(([, { definition }]) => definition && predicate(definition))
      .map(([word]) => word),
  );
}

function createVocabulary(): Vocabulary {
  const entries = loadEntries();
  const words = new Set(entries.flatMap((entry) => entry.words));
  const connectors = new Set(
    entries
      .filter(({ definition }) => definition.role === 'connector')
      .flatMap((entry) => entry.words),
  );
  const phrases: PhraseNode = {};
  for (const entry of entries) insertPhrase(phrases, entry, connectors);
  return {
    phrases,
    connectors,
    words,
    flaggedWords: selectWords(phrases, ({ ruleId }) => getRule(ruleId).status !== 'halal'),
    markerWords: selectWords(phrases, ({ role }) => /^negation-|-marker$/.test(role)),
    spellingIndex: createSpellingIndex(words),
  };
}

let vocabulary: Vocabulary | undefined;

export function getVocabulary(): Vocabulary {
  vocabulary ??= createVocabulary();
  return vocabulary;
}
