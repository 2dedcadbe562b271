import { LANGUAGES, type Language } from '@companion/contracts/language';
import { indexEntries, parseEntries, type EntryIndex } from '@companion/text/glossary';
import { splitWords } from '@companion/text/split-words';
import { z } from 'zod';
import bengali from './glossaries/bengali.json';
import english from './glossaries/english.json';
import french from './glossaries/french.json';
import malay from './glossaries/malay.json';
import romanized from './glossaries/romanized.json';
import somali from './glossaries/somali.json';
import urdu from './glossaries/urdu.json';

/**
 * `terms` maps the English words that the search uses to their variants. A variant is a word or a
 * phrase, and "word*" matches any ending. `stopWords` say nothing about a question's subject.
 */
export const glossaryFileSchema = z.strictObject({
  stopWords: z.string(),
  terms: z.record(z.string(), z.array(z.string().min(1))),
});
type GlossaryFile = z.infer<typeof glossaryFileSchema>;

export const GLOSSARY_FILES = z
  .record(z.enum([...LANGUAGES, 'romanized']), glossaryFileSchema)
  .parse({ en: english, ur: urdu, bn: bengali, ms: malay, so: somali, fr: french, romanized });

interface Glossary {
  stopWords: ReadonlySet<string>;
  entriesByFirstPattern: EntryIndex;
}

function createGlossary(file: GlossaryFile): Glossary {
  const entries = parseEntries(file.terms, file === GLOSSARY_FILES.romanized);
  return {
    stopWords: new Set(splitWords(file.stopWords)),
    entriesByFirstPattern: indexEntries(entries),
  };
}

export const GLOSSARIES = Object.fromEntries(
  Object.entries(GLOSSARY_FILES).map(([name, file]) => [name, createGlossary(file)]),
) as Record<Language | 'romanized', Glossary>;
