import { joinSkeletons, splitArabicWords, type ArabicWord } from '@companion/text/arabic-words';
import { getOverlapLength, getSpanLength, type Span } from '@companion/text/spans';

/** An uninterrupted run of Arabic-script words. All spans are offsets in `skeleton`. */
export interface Query {
  skeleton: string;
  words: (Span & { word: ArabicWord })[];
  /** The parts between the punctuation marks that set a quotation apart. */
  clauses: Span[];
}

/** Long enough that a stray letter from a misread verse number does not end a query. */
const OTHER_SCRIPT_PATTERN = /(?:\p{L}\P{L}*){6}/u;
const CLAUSE_BOUNDARY_PATTERN = /[﴾﴿«»"“”{}()[\]:.۔۝]|\n\s*\n/u;
/** About five mushaf pages. Bounds the steps that handle a whole query without yielding. */
const MAX_WORD_COUNT = 640;

function limitWordCount(words: ArabicWord[]): ArabicWord[][] {
  if (words.length <= MAX_WORD_COUNT) return [words];
  const middleIndex = Math.floor(words.length / 2);
  return [words.slice(0, middleIndex), words.slice(middleIndex)].flatMap(limitWordCount);
}

export function splitQueries(text: string): Query[] {
  return splitAtGaps(splitArabicWords(text), text, OTHER_SCRIPT_PATTERN)
    .flatMap(limitWordCount)
    .map((words) => createQuery(splitAtGaps(words, text, CLAUSE_BOUNDARY_PATTERN)));
}

/** Returns the words that have most of their letters inside `span`. */
export function getCoveredWords(query: Query, span: Span): ArabicWord[] {
  const coveredIndexes = query.words.flatMap((word, index) =>
    getOverlapLength(word, span) * 2 > getSpanLength(word) ? [index] : [],
  );
  return query.words
    .slice(Math.min(...coveredIndexes), Math.max(...coveredIndexes) + 1)
    .map(({ word }) => word);
}

function splitAtGaps(words: ArabicWord[], text: string, gapPattern: RegExp): ArabicWord[][] {
  const groups: ArabicWord[][] = [];
  for (const word of words) {
    const group = groups.at(-1);
    if (group && !gapPattern.test(text.slice(group.at(-1)?.end, word.start))) group.push(word);
    else groups.push([word]);
  }
  return groups;
}

function createQuery(clauses: ArabicWord[][]): Query {
  const query: Query = { skeleton: joinSkeletons(clauses.flat()), words: [], clauses: [] };
  let offset = 0;
  for (const clause of clauses) {
    const clauseStart = offset;
    for (const word of clause) {
      query.words.push({ word, start: offset, end: offset + word.skeleton.length });
      offset += word.skeleton.length;
    }
    query.clauses.push({ start: clauseStart, end: offset });
  }
  return query;
}
