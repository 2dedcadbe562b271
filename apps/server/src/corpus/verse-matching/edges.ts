import type { Alignment } from './alignment';
import type { Query } from './query';
import type { QuranIndex } from './quran-index';
import { getOverlapLength, getSpanAt, getSpanLength, type Span } from './span';

/** About two words, in skeleton letters. */
const MAX_EDGE_LENGTH = 9;

/** Corrects the two ways in which a local alignment misplaces the edges of a passage. */
export function adjustEdges(index: QuranIndex, query: Query, alignment: Alignment): Alignment {
  return adjustEdge(index, query, adjustEdge(index, query, alignment, 'start'), 'end');
}

function adjustEdge(
  index: QuranIndex,
  query: Query,
  alignment: Alignment,
  edge: keyof Span,
): Alignment {
  const { querySpan, quranSpan } = alignment;
  const verse = getSpanAt(index.imlai.verses, getEdgeOffset(quranSpan, edge));
  const clause = getSpanAt(query.clauses, getEdgeOffset(querySpan, edge));
  const verseRemainder = Math.abs(verse[edge] - quranSpan[edge]);
  const clauseRemainder = Math.abs(clause[edge] - querySpan[edge]);
  const coveredLength = getOverlapLength(verse, quranSpan);
  const moveEdge = (queryOffset: number, quranOffset: number): Alignment => ({
    ...alignment,
    querySpan: { ...querySpan, [edge]: queryOffset },
    quranSpan: { ...quranSpan, [edge]: quranOffset },
  });

  // The neighbouring text shares a few letters with the neighbouring verse by chance.
  const isChanceOverlap =
    coveredLength <= MAX_EDGE_LENGTH &&
    coveredLength < Math.min(verseRemainder, getSpanLength(querySpan), getSpanLength(quranSpan)) &&
    (clauseRemainder > 0 || coveredLength < MAX_EDGE_LENGTH / 2);
  if (isChanceOverlap) {
    const shift = edge === 'start' ? coveredLength : -coveredLength;
    return moveEdge(querySpan[edge] + shift, quranSpan[edge] + shift);
  }

  // The verse and the clause have about as much left: their first or last word was misread.
  const isMisreadEdge =
    Math.max(verseRemainder, clauseRemainder) <= MAX_EDGE_LENGTH &&
    Math.min(verseRemainder, clauseRemainder) > 0 &&
    Math.abs(verseRemainder - clauseRemainder) < MAX_EDGE_LENGTH / 2;
  return isMisreadEdge ? moveEdge(clause[edge], verse[edge]) : alignment;
}

function getEdgeOffset(span: Span, edge: keyof Span): number {
  return edge === 'start' ? span.start : span.end - 1;
}
