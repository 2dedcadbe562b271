import type { HadithGrade } from '@companion/contracts/evidence';
import type { Comparison, MarkedText } from '@companion/contracts/quote-check';
import type { Span } from '@companion/text/spans';
import type { WordAlignment, WordPair } from './align-words';
import { joinSpans } from './words';

export type TextLanguage = Comparison['language'];

export interface SourceMatch {
  ref: string;
  similarity: number;
  sharedWordCount: number;
  isExact: boolean;
  comparison: Comparison;
  /** Present for a report that fails the admission rule. */
  unadmittedGrades?: HadithGrade[];
}

/**
 * An estimate, which allows two changed words in five. It was checked on the odd lines of the
 * `quotations` evaluation, where most authentic hadith without an exact match reach it.
 */
export const MIN_CLOSE_SIMILARITY = 0.6;

export function listScriptLanguages(text: string): TextLanguage[] {
  if (/\p{sc=Bengali}/u.test(text)) return ['bn'];
  return /\p{sc=Latin}/u.test(text) ? ['en', 'fr', 'ms', 'so'] : ['ar', 'ur'];
}

export function hasDifferentWords({ quoted, source }: WordPair): boolean {
  if (quoted && source) return quoted.key !== source.key;
  return (quoted ?? source)?.weight !== 0;
}

export function getSourceSpan(pairs: WordPair[]): Span {
  return joinSpans(pairs.flatMap(({ source }) => source ?? []));
}

function markText(text: string, bounds: Span, differentSpans: Span[]): MarkedText {
  const runs: MarkedText = [];
  let offset = bounds.start;
  for (const { start, end } of differentSpans) {
    runs.push(
      { text: text.slice(offset, start), isDifferent: false },
      { text: text.slice(start, end), isDifferent: true },
    );
    offset = end;
  }
  runs.push({ text: text.slice(offset, bounds.end), isDifferent: false });
  return runs.filter((run) => run.text !== '');
}

export function createSourceMatch(
  quotedText: string,
  { ref, text, language }: { ref: string; text: string; language: TextLanguage },
  { pairs, similarity }: WordAlignment,
  isDifferent: (pair: WordPair) => boolean = hasDifferentWords,
): SourceMatch {
  const differentPairs = pairs.filter(isDifferent);
  const listDifferentSpans = (side: keyof WordPair): Span[] =>
    differentPairs.flatMap((pair) => pair[side] ?? []);
  const quotedSpan = { start: 0, end: quotedText.length };
  return {
    ref,
    similarity,
    sharedWordCount: pairs.filter(
      ({ quoted, source }) => quoted?.weight && quoted.stem === source?.stem,
    ).length,
    isExact: differentPairs.length === 0,
    comparison: {
      language,
      quotation: markText(quotedText, quotedSpan, listDifferentSpans('quoted')),
      source: markText(text, getSourceSpan(pairs), listDifferentSpans('source')),
    },
  };
}
