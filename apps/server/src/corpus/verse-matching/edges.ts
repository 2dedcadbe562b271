import { alignSeed, type Alignment } from './alignment';
import type { Query } from './query';
import type { QuranIndex } from './quran-index';
import { getOverlapLength, getSpanAt, type Span } from '@companion/text/spans';

type Edge = keyof Span;

/** About one word and two words, in skeleton letters. */
const WORD_LENGTH = 4;
const PHRASE_LENGTH = 9;

/** Cuts off an edge at which the surrounding text resembles the adjacent Qur'an text by chance. */
export function trimEdges(index: QuranIndex, query: Query, alignment: Alignment): Alignment {
  return trimEdge(index, query, trimEdge(index, query, alignment, 'start'), 'end');
}

/** Includes a first or last word that is too different to align but fills the verse's gap. */
export function completeEdges(index: QuranIndex, query: Query, alignment: Alignment): Alignment {
  return completeEdge(index, query, completeEdge(index, query, alignment, 'start'), 'end');
}

function trimEdge(index: QuranIndex, query: Query, alignment: Alignment, edge: Edge): Alignment {
  const { querySpan, quranSpan, seed, score } = alignment;
  const verse = describeEdge(index.imlai.verses, quranSpan, edge);
  const clause = describeEdge(query.clauses, querySpan, edge);
  const oppositeEdge = edge === 'start' ? 'end' : 'start';
  const origin = { queryOffset: querySpan[oppositeEdge], quranOffset: quranSpan[oppositeEdge] };

  if (verse.isCrossed && verse.coveredLength < verse.remainingLength) {
    const quranBounds = { ...quranSpan, [edge]: verse.span[oppositeEdge] };
    const trimmed = alignSeed(index, query.skeleton, origin, querySpan, quranBounds);
    const maxScoreLoss = clause.remainingLength > 0 ? PHRASE_LENGTH : WORD_LENGTH;
    if (trimmed.score > 0 && score - trimmed.score <= maxScoreLoss) return { ...trimmed, seed };
  }
  if (clause.isCrossed && verse.remainingLength > 0) {
    const queryBounds = { ...querySpan, [edge]: clause.span[oppositeEdge] };
    const trimmed = alignSeed(index, query.skeleton, origin, queryBounds, quranSpan);
    if (trimmed.score > 0 && score - trimmed.score <= WORD_LENGTH) return { ...trimmed, seed };
  }
  return alignment;
}

function completeEdge(
  index: QuranIndex,
  query: Query,
  alignment: Alignment,
  edge: Edge,
): Alignment {
  const { querySpan, quranSpan } = alignment;
  const verse = describeEdge(index.imlai.verses, quranSpan, edge);
  const clause = describeEdge(query.clauses, querySpan, edge);
  const remainingLengths = [verse.remainingLength, clause.remainingLength];
  const isMisread =
    remainingLengths.every((length) => length > 0 && length <= PHRASE_LENGTH) &&
    Math.abs(verse.remainingLength - clause.remainingLength) <= WORD_LENGTH;
  if (!isMisread) return alignment;
  return {
    ...alignment,
    querySpan: { ...querySpan, [edge]: clause.span[edge] },
    quranSpan: { ...quranSpan, [edge]: verse.span[edge] },
  };
}

/** The verse or clause in which one edge of an alignment lies. */
interface EdgeDescription {
  span: Span;
  coveredLength: number;
  /** The letters of `span` beyond the edge. */
  remainingLength: number;
  /** True when the alignment also covers a neighbour of `span`. */
  isCrossed: boolean;
}

function describeEdge(spans: Span[], alignedSpan: Span, edge: Edge): EdgeDescription {
  const span = getSpanAt(spans, edge === 'start' ? alignedSpan.start : alignedSpan.end - 1);
  return {
    span,
    coveredLength: getOverlapLength(span, alignedSpan),
    remainingLength: Math.abs(span[edge] - alignedSpan[edge]),
    isCrossed: alignedSpan.start < span.start || alignedSpan.end > span.end,
  };
}
