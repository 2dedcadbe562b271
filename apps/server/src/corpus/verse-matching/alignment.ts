import type { QuranIndex } from './quran-index';
import type { Seed } from './seeds';
import { getSpanAt, type Span } from '@companion/text/spans';

// The numeric constants are estimates. They are validated together by `npm run evaluate -- verses`,
// and no search for their best values is recorded.

export interface Alignment {
  seed: Seed;
  querySpan: Span;
  quranSpan: Span;
  /** Matching letters minus edits. */
  score: number;
}

/** An extension stops once its score has fallen this far below its best ("X-drop" in BLAST). */
const MAX_SCORE_DROP = 8;

/** The letters of `text` from offset `from` to offset `to`, backwards when `to` is smaller. */
interface Traversal {
  text: string;
  from: number;
  to: number;
}

interface Extension {
  queryLength: number;
  quranLength: number;
  score: number;
}

/** Extends `seed` both ways to the best local alignment within the bounds. */
export function alignSeed(
  index: QuranIndex,
  skeleton: string,
  seed: Seed,
  queryBounds: Span,
  quranBounds: Span = getSpanAt(index.surahSpans, seed.quranOffset),
): Alignment {
  const { queryOffset, quranOffset } = seed;
  const extendAlignment = (edge: keyof Span): Extension =>
    findBestExtension(
      { text: skeleton, from: queryOffset, to: queryBounds[edge] },
      { text: index.imlai.text, from: quranOffset, to: quranBounds[edge] },
    );
  const before = extendAlignment('start');
  const after = extendAlignment('end');
  return {
    seed,
    querySpan: { start: queryOffset - before.queryLength, end: queryOffset + after.queryLength },
    quranSpan: { start: quranOffset - before.quranLength, end: quranOffset + after.quranLength },
    score: before.score + after.score,
  };
}

/**
 * Greedy X-drop alignment. `frontier` holds, for each diagonal, the longest extension with the
 * current number of edits; each round spends one more edit and then follows matching letters.
 */
function findBestExtension(query: Traversal, quran: Traversal): Extension {
  let best = followMatches(query, quran, { queryLength: 0, quranLength: 0, score: 0 });
  let frontier = [best];
  while (frontier.length > 0) {
    const extensionByDiagonal = new Map<number, Extension>();
    for (const extension of frontier) {
      for (const edited of listEdits(extension)) {
        if (edited.queryLength > getLength(query) || edited.quranLength > getLength(quran))
          continue;
        const diagonal = edited.quranLength - edited.queryLength;
        if (edited.queryLength > (extensionByDiagonal.get(diagonal)?.queryLength ?? -1)) {
          extensionByDiagonal.set(diagonal, edited);
        }
      }
    }
    frontier = [...extensionByDiagonal.values()].map((edited) =>
      followMatches(query, quran, edited),
    );
    for (const extension of frontier) {
      if (extension.score > best.score) best = extension;
    }
    frontier = frontier.filter(({ score }) => score > best.score - MAX_SCORE_DROP);
  }
  return best;
}

/** A substitution, an insertion and a deletion. */
function listEdits({ queryLength, quranLength, score }: Extension): Extension[] {
  return [
    { queryLength: queryLength + 1, quranLength: quranLength + 1, score: score - 1 },
    { queryLength: queryLength + 1, quranLength, score: score - 1 },
    { queryLength, quranLength: quranLength + 1, score: score - 1 },
  ];
}

function followMatches(query: Traversal, quran: Traversal, extension: Extension): Extension {
  let { queryLength, quranLength, score } = extension;
  while (
    queryLength < getLength(query) &&
    quranLength < getLength(quran) &&
    getLetterCode(query, queryLength) === getLetterCode(quran, quranLength)
  ) {
    queryLength += 1;
    quranLength += 1;
    score += 1;
  }
  return { queryLength, quranLength, score };
}

function getLength({ from, to }: Traversal): number {
  return Math.abs(to - from);
}

function getLetterCode({ text, from, to }: Traversal, index: number): number {
  return text.charCodeAt(to < from ? from - 1 - index : from + index);
}
