import { z } from 'zod';
import arabic from './content/arabic.json';
import bengali from './content/bengali.json';
import english from './content/english.json';
import french from './content/french.json';
import malay from './content/malay.json';
import somali from './content/somali.json';
import urdu from './content/urdu.json';
import { foldWithOffsets } from '@companion/text/fold-with-offsets';

/**
 * Whole words, with optional spaces and apostrophes. A "*" admits any ending of its word, and a
 * leading "^" matches only at the start of a sentence.
 */
const phrases = z.array(z.string().min(1));

/** Allah's words have the kind `any`, because a hadith qudsi also reports them. */
export const SOURCE_KINDS = ['quran', 'hadith', 'any'] as const;
export type SourceKind = (typeof SOURCE_KINDS)[number];

const vocabularySchema = z.object({
  sources: z.record(z.enum(SOURCE_KINDS), phrases),
  /** The most words between a source and its verb; large where the verb ends the clause. */
  maxGap: z.number().int(),
  speechVerbs: phrases,
  /** Verbs that make an attribution after any source but Allah, of whom they are ordinary speech. */
  reportVerbs: phrases,
  /** Make an attribution before a source: "according to". */
  leadIns: phrases,
  /** Attributions on their own: "it is narrated". */
  phrases: z.record(z.enum(SOURCE_KINDS), phrases),
  /** Continue the previous sentence's attribution: "he also said". */
  continuations: phrases,
  /** Between a source and a verb, show a negation or another subject. */
  blockers: phrases,
  /** Blockers that also show that an honorific does not refer to the Prophet Muhammad. */
  otherProphets: phrases,
  /** Deny the attribution beside them: "no" hadith says, the Qur'an says "nothing". */
  exemptionsBefore: phrases,
  exemptionsAfter: phrases,
  /** May start the words between an attribution and its colon: said "to" his wife. */
  connectors: phrases,
  /** Blessings on the Prophet. They identify him after a pronoun or a title that is no source. */
  honorifics: phrases,
  /** Everyday formulas and terms, which are neither quotations nor attributions. */
  formulas: phrases,
  references: z.object({
    quranLabels: phrases,
    titleWords: phrases,
    surahWords: phrases,
    verseWords: phrases,
    hadithWords: phrases,
    numberLabels: phrases,
    ordinalSuffixes: phrases,
    rangeWords: phrases,
    numberWords: phrases,
    /** Before and after a number, these show a time, ratio or count instead of a reference. */
    quantityPrefixes: phrases,
    units: phrases,
  }),
  /** Hadith collections outside our corpus. */
  otherCollections: phrases,
});
export type Vocabulary = z.infer<typeof vocabularySchema>;

/** All of them apply to every answer, because models mix languages. */
export const VOCABULARIES = z
  .array(vocabularySchema)
  .parse([english, urdu, bengali, malay, somali, french, arabic]);

/** The letters of folded Latin, Arabic and Bengali text. Far cheaper to compile than \p{L}. */
export const LETTER = '[a-z\\u0621-\\u06d3\\u0980-\\u09e3]';
export const APOSTROPHE = "['’‘ʼʿʾ`]";

function compilePhrase(phrase: string): string {
  return foldWithOffsets(phrase)
    .text.trim()
    .replaceAll('.', '\\.')
    .replace('*', `${LETTER}*`)
    .replace(/ +/g, '\\s*')
    .replaceAll("'", `${APOSTROPHE}?`);
}

/** Returns the source of a pattern that matches any of `list` in folded text, longest first. */
export function compilePhrases(list: string[]): string {
  if (list.length === 0) return '(?!)';
  const alternatives = list.toSorted((a, b) => b.length - a.length).map(compilePhrase);
  return `(?:(?<!${LETTER})(?:${alternatives.join('|')})(?!${LETTER}))`;
}

export function compileAllLanguages(selectPhrases: (vocabulary: Vocabulary) => string[]): string {
  return compilePhrases(VOCABULARIES.flatMap(selectPhrases));
}
