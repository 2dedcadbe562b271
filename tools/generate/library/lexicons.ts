import { existsSync } from 'node:fs';
import type { Language } from '@companion/contracts/language';
import type { Lexicon } from '@companion/knowledge-base/search/term-extractor';
import {
  createReplacer,
  indexEntries,
  parseEntries,
  type GlossaryEntry,
} from '@companion/text/glossary';
import { splitWords } from '@companion/text/split-words';
import { z } from 'zod';
import {
  GLOSSARY_FILES,
  glossaryFileSchema,
} from '../../../apps/server/src/corpus/text-analysis/glossary';
import { readJsonFile } from '../../json-file';
import { resolveRepositoryPath } from '../../repository-paths';

/** The everyday wording of questions. It overrides the glossaries of the server's search. */
export const SEARCH_TERM_DIRECTORY = resolveRepositoryPath(
  'packages/knowledge-base/content/search-terms',
);
/** The terms that the translations use, by English term. */
export const GLOSSARY_DIRECTORY = resolveRepositoryPath(
  'packages/knowledge-base/content/glossaries',
);

const translationGlossarySchema = z.record(
  z.string(),
  z.object({ term: z.string(), synonyms: z.array(z.string()) }),
);

/** Gives each synonym of a translated term the meaning that `entries` give the term itself. */
function readSynonymEntries(language: Language, entries: GlossaryEntry[]): GlossaryEntry[] {
  const filePath = `${GLOSSARY_DIRECTORY}/${language}.json`;
  if (!existsSync(filePath)) return [];
  const replaceWords = createReplacer([indexEntries(entries)], readStopWords(language));
  return Object.values(readJsonFile(filePath, translationGlossarySchema)).flatMap(
    ({ term, synonyms }) => parseEntries({ [replaceWords(splitWords(term)).join(' ')]: synonyms }),
  );
}

function readSearchTerms(language: Language): z.infer<typeof glossaryFileSchema> {
  return readJsonFile(`${SEARCH_TERM_DIRECTORY}/${language}.json`, glossaryFileSchema);
}

export function readStopWords(language: Language): Set<string> {
  return new Set(
    [readSearchTerms(language), GLOSSARY_FILES[language]].flatMap(({ stopWords }) =>
      splitWords(stopWords),
    ),
  );
}

function listServerEntries(language: Language): GlossaryEntry[] {
  const entries = parseEntries(GLOSSARY_FILES[language].terms);
  if (language !== 'en') return entries;
  // No later lexicon removes the stop words that the English one produces.
  const stopWords = readStopWords('en');
  return [...entries, ...parseEntries(GLOSSARY_FILES.romanized.terms, true)].map((entry) => ({
    ...entry,
    englishWords: entry.englishWords.filter((word) => !stopWords.has(word)),
  }));
}

function readLexicon(language: Language): Lexicon {
  const { terms, stopWords } = readSearchTerms(language);
  // Of two entries with the same variant, the earlier one applies.
  const entries = [
    ...parseEntries(terms),
    ...parseEntries({ '': stopWords.split(' ') }),
    ...listServerEntries(language),
  ];
  return {
    entries: [...entries, ...readSynonymEntries(language, entries)],
    stopWords: [...readStopWords(language)],
  };
}

/** The lexicons that a text in `language` passes through. */
export function readLexicons(language: Language): Lexicon[] {
  return [...new Set<Language>([language, 'en'])].map(readLexicon);
}
