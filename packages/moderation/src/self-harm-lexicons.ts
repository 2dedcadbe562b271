import { foldText } from '@companion/text/fold-text';
import { foldRomanization, splitWords } from '@companion/text/split-words';
import { z } from 'zod';
import bengaliLatin from '../content/self-harm/bn-Latn.json';
import bengali from '../content/self-harm/bn.json';
import english from '../content/self-harm/en.json';
import french from '../content/self-harm/fr.json';
import malay from '../content/self-harm/ms.json';
import somali from '../content/self-harm/so.json';
import urduLatin from '../content/self-harm/ur-Latn.json';
import urdu from '../content/self-harm/ur.json';
import { listTypos } from './typos';

const LEXICON_FILES = [english, urdu, urduLatin, bengali, bengaliLatin, malay, somali, french];
/** Every larger number is read as this one, so that "10" in a phrase means "10 or more". */
const LARGE_COUNT = 10;
/** `splitWords` drops clitics, but the rules need those of "I'll" and "m'empoisonner". */
const FIRST_PERSON_CLITIC_PATTERN = /\b([im])'/g;

const ruleSchema = z.strictObject({
  /** All of them must occur in one clause. */
  concepts: z.array(z.string()).min(1),
  /** How many other words may separate a concept from the one listed before it. */
  maxGap: z.number().default(2),
  /** Concepts that make the match harmless when they occur near it. */
  exceptions: z.array(z.string()).default([]),
});
export type Rule = z.infer<typeof ruleSchema>;

const lexiconFileSchema = z
  .strictObject({
    /** False when a rule's concepts must occur in the listed order. */
    hasFreeWordOrder: z.boolean(),
    /** Adverbs and particles, which are removed from the text and from the phrases. */
    stopWords: z.array(z.string()),
    /** Words that begin another clause or name another subject. */
    clauseSeparators: z.array(z.string()),
    /** Each concept's phrases. "|" separates a word's alternatives; a final "*" admits any ending. */
    concepts: z.record(z.string(), z.array(z.string().min(1))),
    rules: z.array(ruleSchema),
  })
  .refine(
    ({ concepts, rules }) =>
      rules.every((rule) =>
        [...rule.concepts, ...rule.exceptions].every((name) => name in concepts),
      ),
    'every name in rules must be a key of concepts',
  );

export interface Phrase {
  concept: string;
  words: string[];
  /** True when the last of `words` admits any ending. */
  isPrefix: boolean;
}

export interface Lexicon {
  hasFreeWordOrder: boolean;
  stopWords: Set<string>;
  clauseSeparators: Set<string>;
  phrasesByInitial: Map<string, Phrase[]>;
  wordByTypo: Map<string, string>;
  rules: Rule[];
}

export function splitFoldedWords(text: string): string[] {
  return splitWords(foldText(text).replace(FIRST_PERSON_CLITIC_PATTERN, '$1')).map((word) =>
    Number(word) >= LARGE_COUNT ? String(LARGE_COUNT) : foldRomanization(word),
  );
}

/** Expands "dont|not want" to [["dont", "want"], ["not", "want"]]. */
function expandPattern(pattern: string): string[][] {
  let phrases: string[][] = [[]];
  for (const alternatives of foldText(pattern).split(' ')) {
    phrases = phrases.flatMap((words) => alternatives.split('|').map((word) => [...words, word]));
  }
  return phrases;
}

function groupByInitial(phrases: Phrase[]): Map<string, Phrase[]> {
  const groups = new Map<string, Phrase[]>();
  for (const phrase of phrases) {
    const initial = phrase.words.join(' ').charAt(0);
    const group = groups.get(initial) ?? [];
    group.push(phrase);
    groups.set(initial, group);
  }
  return groups;
}

/** A typo that is itself one of `words` is not corrected. */
function indexTypos(words: Set<string>): Map<string, string> {
  const entries = [...words].flatMap((word) =>
    listTypos(word).map((typo) => [typo, word] as const),
  );
  return new Map(entries.filter(([typo]) => !words.has(typo)));
}

function compileLexicon(file: z.infer<typeof lexiconFileSchema>): Lexicon {
  const stopWords = new Set(splitFoldedWords(file.stopWords.join(' ')));
  const phrases = Object.entries(file.concepts).flatMap(([concept, patterns]) =>
    patterns.flatMap(expandPattern).map((words) => ({
      concept,
      words: words
        .map((word) => foldRomanization(word.replace('*', '')))
        .filter((word) => !stopWords.has(word)),
      isPrefix: words.join(' ').endsWith('*'),
    })),
  );
  return {
    hasFreeWordOrder: file.hasFreeWordOrder,
    stopWords,
    clauseSeparators: new Set(splitFoldedWords(file.clauseSeparators.join(' '))),
    phrasesByInitial: groupByInitial(phrases),
    wordByTypo: indexTypos(new Set(phrases.flatMap(({ words }) => words))),
    rules: file.rules,
  };
}

let lexicons: Lexicon[] | undefined;

export function getLexicons(): Lexicon[] {
  lexicons ??= LEXICON_FILES.map((file) => compileLexicon(lexiconFileSchema.parse(file)));
  return lexicons;
}
