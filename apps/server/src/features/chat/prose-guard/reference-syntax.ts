import type { Span } from '@companion/text/spans';
import { compileAllLanguages, type Vocabulary } from './vocabulary';

/** A verse or hadith number in prose. */
export interface Reference extends Span {
  kind: 'quran' | 'hadith';
  /** The source refs that it names, which may not exist. Empty when it cannot be resolved. */
  refs: string[];
}

export function compileReferenceWords(name: keyof Vocabulary['references']): string {
  return compileAllLanguages(({ references }) => references[name]);
}

export const NUMBER_LABEL = compileReferenceWords('numberLabels');
export const ORDINAL_SUFFIX = compileReferenceWords('ordinalSuffixes');

const NUMBER_WORD = compileReferenceWords('numberWords');
export const SPELLED_NUMBER = `${NUMBER_WORD}(?:(?:[ -]| and | et | iyo )${NUMBER_WORD})*`;

/** These two exclude times, ratios and counts: "at 5:30", "2:1 ratio", "a Muslim 5 times". */
export const NOT_AFTER_QUANTITY_PREFIX = `(?<!${compileReferenceWords('quantityPrefixes')}\\s)`;
export const NOT_BEFORE_UNIT = `(?!\\d|[.:]\\d|(?:[-–]\\d+)?\\s*(?:%|${compileReferenceWords('units')}))`;
