import { LANGUAGES, type Language } from '@companion/contracts/language';
import { z } from 'zod';
import bengali from './glossaries/bengali.json';
import english from './glossaries/english.json';
import french from './glossaries/french.json';
import malay from './glossaries/malay.json';
import romanized from './glossaries/romanized.json';
import somali from './glossaries/somali.json';
import urdu from './glossaries/urdu.json';
import { foldRomanization, splitWords } from '@companion/text/split-words';

/**
 * `terms` maps the English words that the search uses to their variants. A variant is a word or a
 * phrase, and "word*" matches any ending. `stopWords` say nothing about a question's subject.
 */
const glossaryFileSchema = z.strictObject({
  stopWords: z.string(),
  terms: z.record(z.string(), z.array(z.string().min(1))),
});
type GlossaryFile = z.infer<typeof glossaryFileSchema>;

export const GLOSSARY_FILES = z
  .record(z.enum([...LANGUAGES, 'romanized']), glossaryFileSchema)
  .parse({ en: english, ur: urdu, bn: bengali, ms: malay, so: somali, fr: french, romanized });

export interface GlossaryEntry {
  /** One element for each word of the variant, in the notation of `listWordPatterns`. */
  wordPatterns: string[];
  englishWords: string[];
}

export interface Glossary {
  stopWords: ReadonlySet<string>;
  entriesByFirstPattern: ReadonlyMap<string, GlossaryEntry[]>;
}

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

function createGlossary(file: GlossaryFile): Glossary {
  const entriesByFirstPattern = new Map<string, GlossaryEntry[]>();
  for (const [term, variants] of Object.entries(file.terms)) {
    for (const variant of variants) {
      const wordPatterns = parseVariant(variant, file === GLOSSARY_FILES.romanized);
      const [firstPattern = ''] = wordPatterns;
      const entries = entriesByFirstPattern.get(firstPattern) ?? [];
      entriesByFirstPattern.set(firstPattern, [
        ...entries,
        { wordPatterns, englishWords: splitWords(term) },
      ]);
    }
  }
  return { stopWords: new Set(splitWords(file.stopWords)), entriesByFirstPattern };
}

export const GLOSSARIES = Object.fromEntries(
  Object.entries(GLOSSARY_FILES).map(([name, file]) => [name, createGlossary(file)]),
) as Record<Language | 'romanized', Glossary>;
