import { splitArabicWords } from '@companion/text/arabic-words';
import { foldText } from '@companion/text/fold-text';

/** A shorter query is in nearly every verse. */
const MIN_QUERY_LENGTH = 2;

/** Separates the parts of one displayed word, as in "all-knowing" and "l'eau". */
const PART_SEPARATOR = '-';

/** One string for each verse of the Qur'an, with one space-separated entry for each displayed word. */
export type SearchIndex = readonly string[];

export interface VerseMatch {
  verseId: number;
  /** 0 for the whole query as complete words, 1 for it inside longer words, 2 for separate terms. */
  rank: number;
}

export function foldSearchWord(word: string): string {
  const parts = foldText(word)
    // An apostrophe ends a French clitic; elsewhere it is part of a word, as in "Qur'an".
    .replace(/\b([cdjlmnst]|\w*qu)'(?!ua|ran)/g, '$1 ')
    .replaceAll("'", '')
    .match(/[\p{L}\p{M}\d]+/gu);
  return parts?.join(PART_SEPARATOR) ?? '';
}

export function listSearchTerms(query: string): string[] {
  const terms = query
    .split(/\s+/)
    .flatMap((word) => foldSearchWord(word).split(PART_SEPARATOR))
    .filter((term) => term !== '');
  return terms.join('').length < MIN_QUERY_LENGTH ? [] : terms;
}

/** The terms for an index of consonant skeletons, which any Arabic spelling matches. */
export function listSkeletonTerms(query: string): string[] {
  const skeletons = splitArabicWords(query).map(({ skeleton }) => skeleton);
  return listSearchTerms(skeletons.join(' '));
}

export interface SearchQuery {
  /** Letters, marks and digits only, so they need no escaping in a pattern. */
  terms: string[];
  /** True for Arabic, which joins articles and conjunctions to the start of a word. */
  matchesInsideWords: boolean;
}

const WORD_START = `(?:^|[ ${PART_SEPARATOR}])`;
const WORD_END = `(?:$|[ ${PART_SEPARATOR}])`;

function containsTerm(text: string, term: string, { matchesInsideWords }: SearchQuery): boolean {
  if (!text.includes(term)) return false;
  return (
    matchesInsideWords ||
    text.startsWith(term) ||
    text.includes(` ${term}`) ||
    text.includes(PART_SEPARATOR + term)
  );
}

/** The verses that contain every term, in the order of the Qur'an. */
export function searchVerses(index: SearchIndex, query: SearchQuery): VerseMatch[] {
  if (query.terms.length === 0) return [];
  const phrase = query.terms.join(`[ ${PART_SEPARATOR}]*`);
  const phrasePatterns = [new RegExp(WORD_START + phrase + WORD_END), new RegExp(phrase)];
  const matches: VerseMatch[] = [];
  index.forEach((text, verseIndex) => {
    if (!query.terms.every((term) => containsTerm(text, term, query))) return;
    const rank = phrasePatterns.filter((pattern) => !pattern.test(text)).length;
    matches.push({ verseId: verseIndex + 1, rank });
  });
  return matches;
}

export function listMatchingWordIndexes(indexedVerse: string, query: SearchQuery): number[] {
  return indexedVerse
    .split(' ')
    .flatMap((word, wordIndex) =>
      query.terms.some((term) => containsTerm(word, term, query)) ? wordIndex : [],
    );
}
