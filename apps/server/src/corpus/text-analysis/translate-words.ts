import type { Language } from '@companion/contracts/language';
import { GLOSSARIES, listWordPatterns, type Glossary, type GlossaryEntry } from './glossary';

type WordTranslator = (words: string[]) => string[];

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

/** Replaces the longest variant at each position. Words outside the glossaries stay as they are. */
function createReplacer(
  glossaries: Glossary[],
  omittedWords: ReadonlySet<string> = new Set(),
): WordTranslator {
  const entriesByWord = new Map<string, GlossaryEntry[]>();

  function listEntriesStartingWith(word: string): GlossaryEntry[] {
    let entries = entriesByWord.get(word);
    if (!entries) {
      entries = listWordPatterns(word)
        .flatMap((pattern) =>
          glossaries.flatMap((glossary) => glossary.entriesByFirstPattern.get(pattern) ?? []),
        )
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

/**
 * Translates words of `language` into the English words that the search uses. The translator caches
 * the words that it has seen, so create one per batch: a shared one would retain users' words.
 */
export function createWordTranslator(language: Language): WordTranslator {
  const replaceSynonyms = createReplacer([GLOSSARIES.en, GLOSSARIES.romanized]);
  if (language === 'en') return replaceSynonyms;

  const glossary = GLOSSARIES[language];
  const translateToEnglish = createReplacer([glossary], glossary.stopWords);
  return (words) => replaceSynonyms(translateToEnglish(words));
}
