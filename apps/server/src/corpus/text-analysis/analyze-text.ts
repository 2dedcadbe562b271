import type { Language } from '@companion/contracts/language';
import { sql } from 'kysely';
import type { Database } from '../../database/database';
import { GLOSSARIES } from './glossary';
import { isNumber, splitWords } from '@companion/text/split-words';
import { createWordTranslator } from './translate-words';

export interface AnalyzedText {
  /** The English lexeme of every word, in order, for matching phrases. */
  lexemes: string[];
  /** `lexemes` without stop words, and without the numbers that the glossary does not spell out. */
  terms: string[];
  /** True when the glossary translated the text, which then lacks English word order. */
  isTranslated: boolean;
}

/** PostgreSQL has no stemmer for most of our languages, so their words are cut to this many code points. */
const NATIVE_TERM_LENGTH = 6;

function isTerm(word: string, language: Language | 'ar'): boolean {
  return !isNumber(word) && (language === 'ar' || !GLOSSARIES[language].stopWords.has(word));
}

async function stemWords(database: Database, words: string[]): Promise<Map<string, string | null>> {
  const { rows } = await sql<{ word: string; stem: string | null }>`
    SELECT word, (ts_lexize('english_stem', word))[1] AS stem FROM unnest(${words}::text[]) AS word
  `.execute(database);
  return new Map(rows.map(({ word, stem }) => [word, stem]));
}

/**
 * Analyzes all `texts` with one query, and returns a lookup by text. Documents, questions and
 * required terms all pass through here, which is what makes their terms comparable.
 */
export async function analyzeTexts(
  database: Database,
  texts: string[],
  language: Language = 'en',
): Promise<(text: string) => AnalyzedText> {
  const translateWords = createWordTranslator(language);
  const wordsByText = new Map(texts.map((text) => [text, translateWords(splitWords(text))]));
  const vocabulary = new Set<string>();
  for (const words of wordsByText.values()) words.forEach((word) => vocabulary.add(word));
  const stems = await stemWords(database, [...vocabulary]);

  return (text) => {
    const words = wordsByText.get(text);
    if (!words) throw new RangeError('text must be an element of the analyzed texts');
    // PostgreSQL returns no stem for its own stop words, among them "before" and "after".
    const getLexeme = (word: string): string => stems.get(word) ?? word;
    return {
      lexemes: words.map(getLexeme),
      terms: words.filter((word) => isTerm(word, 'en')).map(getLexeme),
      isTranslated: language !== 'en',
    };
  };
}

/** Terms for searching a text in its own language, without translation. */
export function extractNativeTerms(text: string, language: Language | 'ar'): string[] {
  return splitWords(text)
    .filter((word) => isTerm(word, language))
    .map((word) => Array.from(word).slice(0, NATIVE_TERM_LENGTH).join(''));
}

export function joinTexts(texts: AnalyzedText[]): AnalyzedText {
  return {
    lexemes: texts.flatMap(({ lexemes }) => lexemes),
    terms: texts.flatMap(({ terms }) => terms),
    isTranslated: texts.some(({ isTranslated }) => isTranslated),
  };
}
