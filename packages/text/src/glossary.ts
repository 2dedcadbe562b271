import { foldRomanization, splitWords } from './split-words';

export interface GlossaryEntry {
  /** One element for each word of the variant, in the notation of `listWordPatterns`. */
  wordPatterns: string[];
  englishWords: string[];
}

/** Entries by their first word pattern. */
export type EntryIndex = ReadonlyMap<string, GlossaryEntry[]>;

export type WordReplacer = (words: string[]) => string[];

/** Every pattern that matches `word`, most specific first: "word", "~romanization", "prefix*". */
export function listWordPatterns(word: string): string[] {
  const prefixPatterns = Array.from(
    { length: word.length },
    (_, index) => `${word.slice(0, word.length - index)}*`,
  );
  return [word, `~${foldRomanization(word)}`, ...prefixPatterns];
}

function parseVariant(variant: string, isRomanized: boolean): string[] {
  return variant.split(/[ -]/).flatMap((part) =>
    splitWords(part).map((word) => {
      if (part.endsWith('*')) return `${word}*`;
      return isRomanized ? `~${foldRomanization(word)}` : word;
    }),
  );
}

/**
 * `variantsByTerm` is keyed by English. A variant is a word or a phrase, and "word*" matches any
 * ending. With `isRomanized`, a variant also matches its other usual spellings.
 */
export function parseEntries(
  variantsByTerm: Record<string, string[]>,
  isRomanized = false,
): GlossaryEntry[] {
  return Object.entries(variantsByTerm).flatMap(([term, variants]) => {
    const englishWords = splitWords(term);
    return variants.map((variant) => ({
      wordPatterns: parseVariant(variant, isRomanized),
      englishWords,
    }));
  });
}

export function indexEntries(entries: GlossaryEntry[]): EntryIndex {
  const index = new Map<string, GlossaryEntry[]>();
  for (const entry of entries) {
    const [firstPattern = ''] = entry.wordPatterns;
    index.set(firstPattern, [...(index.get(firstPattern) ?? []), entry]);
  }
  return index;
}

function isEntryAtIndex(
  { wordPatterns }: GlossaryEntry,
  words: string[],
  startIndex: number,
): boolean {
  return wordPatterns.every(
    (pattern, offset) =>
      offset === 0 || listWordPatterns(words[startIndex + offset] ?? '').includes(pattern),
  );
}

/**
 * Replaces the longest variant at each position. Other words stay, unless they are in `omittedWords`.
 * The replacer caches the words that it has seen, so a long-lived one would retain users' words.
 */
export function createReplacer(
  indexes: EntryIndex[],
  omittedWords: ReadonlySet<string> = new Set(),
): WordReplacer {
  const entriesByWord = new Map<string, GlossaryEntry[]>();

  function listEntriesStartingWith(word: string): GlossaryEntry[] {
    let entries = entriesByWord.get(word);
    if (!entries) {
      entries = listWordPatterns(word)
        .flatMap((pattern) => indexes.flatMap((index) => index.get(pattern) ?? []))
        .sort((left, right) => right.wordPatterns.length - left.wordPatterns.length);
      entriesByWord.set(word, entries);
    }
    return entries;
  }

  return (words) => {
    const replacedWords: string[] = [];
    for (let index = 0; index < words.length;) {
      const word = words[index] ?? '';
      const entry = listEntriesStartingWith(word).find((candidate) =>
        isEntryAtIndex(candidate, words, index),
      );
      if (entry) replacedWords.push(...entry.englishWords);
      else if (!omittedWords.has(word)) replacedWords.push(word);
      index += entry?.wordPatterns.length ?? 1;
    }
    return replacedWords;
  };
}
