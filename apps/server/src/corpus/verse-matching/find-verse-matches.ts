import { setImmediate } from 'node:timers/promises';
import type { Alignment } from './alignment';
import type { ArabicWord } from '@companion/text/arabic-words';
import { createWordingSearch, findSkeletonOccurrences, type WordingSearch } from './occurrences';
import { findAcceptedAlignments } from './accepted-alignments';
import { getCoveredWords, splitQueries, type Query } from './query';
import { hasQuotationEvidence } from './quotation-evidence';
import type { VerseMatch } from './verse-match';
import { formatOccurrenceRef, type QuranIndex, type Occurrence } from './quran-index';
import { getOverlapLength, getSpanLength, type Span } from '@companion/text/spans';

// The numeric constants are estimates. They are validated together by `npm run evaluate -- verses`,
// and no search for their best values is recorded.

/** Clauses of this many skeleton letters may be too short to align, but can still match exactly. */
const MIN_SHORT_CLAUSE_LENGTH = 2;
const MAX_SHORT_CLAUSE_LENGTH = 32;
const MIN_FRAGMENT_WORD_COUNT = 4;
const MIN_FRAGMENT_LENGTH = 9;

/**
 * Finds every Qur'an passage in `text`, in reading order. Tolerates OCR errors. Yields to the event
 * loop between steps, because a dense page takes about a second.
 */
export async function findVerseMatches(index: QuranIndex, text: string): Promise<VerseMatch[]> {
  const searchWording = createWordingSearch(index);
  const matches: VerseMatch[] = [];
  for (const query of splitQueries(text)) {
    await setImmediate();
    const queryMatches = await matchQuery(index, searchWording, query);
    matches.push(...queryMatches.filter((match) => hasQuotationEvidence(text, match)));
  }
  return matches.sort((first, second) => first.start - second.start);
}

async function matchQuery(
  index: QuranIndex,
  searchWording: WordingSearch,
  query: Query,
): Promise<VerseMatch[]> {
  const alignments = await findAcceptedAlignments(index, query);
  const shortClauses = query.clauses.filter(
    (clause) =>
      getSpanLength(clause) >= MIN_SHORT_CLAUSE_LENGTH &&
      getSpanLength(clause) <= MAX_SHORT_CLAUSE_LENGTH &&
      alignments.every(({ querySpan }) => getOverlapLength(querySpan, clause) === 0),
  );
  const matches: (VerseMatch | undefined)[] = [];
  for (const alignment of alignments) {
    await setImmediate();
    matches.push(matchAlignment(index, searchWording, query, alignment));
  }
  for (const clause of shortClauses) {
    await setImmediate();
    matches.push(matchShortClause(searchWording, query, clause));
  }
  return matches.filter((match) => match !== undefined);
}

function matchAlignment(
  index: QuranIndex,
  searchWording: WordingSearch,
  query: Query,
  alignment: Alignment,
): VerseMatch | undefined {
  const words = getCoveredWords(query, alignment.querySpan);
  const exactMatch = createMatch(words, searchWording(words));
  if (exactMatch) return exactMatch;
  const quranLetters = index.imlai.text.slice(alignment.quranSpan.start, alignment.quranSpan.end);
  const match = createMatch(words, findSkeletonOccurrences(index.imlai, quranLetters));
  return match && { ...match, hasDifferentWording: true };
}

function matchShortClause(
  searchWording: WordingSearch,
  query: Query,
  clause: Span,
): VerseMatch | undefined {
  const words = getCoveredWords(query, clause);
  const isFragmentAllowed =
    words.length >= MIN_FRAGMENT_WORD_COUNT && getSpanLength(clause) >= MIN_FRAGMENT_LENGTH;
  return createMatch(words, searchWording(words, { isFragmentAllowed }));
}

function createMatch(words: ArabicWord[], occurrences: Occurrence[]): VerseMatch | undefined {
  const [firstWord] = words;
  const lastWord = words.at(-1);
  const [occurrence] = occurrences;
  if (!firstWord || !lastWord || !occurrence) return undefined;
  const ref = formatOccurrenceRef(occurrence);
  return {
    start: firstWord.start,
    end: lastWord.end,
    ref,
    otherRefs: [...new Set(occurrences.map(formatOccurrenceRef))].filter(
      (otherRef) => otherRef !== ref,
    ),
    isPartial: occurrence.isPartial,
    hasDifferentWording: false,
  };
}
