import { setImmediate } from 'node:timers/promises';
import { distance } from 'fastest-levenshtein';
import { alignSeed, type Alignment } from './alignment';
import { completeEdges, trimEdges } from './edges';
import type { Query } from './query';
import { getOccurrence, GRAM_LENGTH, type QuranIndex } from './quran-index';
import { findSeeds, type Seed } from './seeds';
import { getSpanAt, getSpanLength, type Span } from '@companion/text/spans';

// The numeric constants are estimates. They are validated together by `npm run evaluate -- verses`,
// and no search for their best values is recorded.

const WINDOW_LENGTH = 32;
const WINDOW_STEP = 16;
const MIN_CLAUSE_COVERAGE = 0.8;
const MIN_VERSE_COVERAGE = { standalone: 0.8, embedded: 0.95 };

/**
 * Hadith and commentary share short phrases with the Qur'an, so a fragment inside a sentence needs
 * more evidence than a whole verse or a clause of its own.
 */
const THRESHOLDS = {
  standaloneVerse: { minScore: 7, minSimilarity: 0.6 },
  standaloneFragment: { minScore: 17, minSimilarity: 0.75 },
  embeddedVerse: { minScore: 10, minSimilarity: 0.85 },
  embeddedFragment: { minScore: 26, minSimilarity: 0.8 },
};
/** A passage with this score is accepted whatever its context and noise. */
const CONCLUSIVE_SCORE = 36;

/** Returns the non-overlapping alignments of `query` that are Qur'an passages, best first. */
export async function findAcceptedAlignments(
  index: QuranIndex,
  query: Query,
): Promise<Alignment[]> {
  const acceptedAlignments: Alignment[] = [];
  for (const candidate of await findCandidates(index, query)) {
    const freeSpan = getFreeSpan(query, acceptedAlignments, candidate.seed);
    if (!freeSpan) continue;
    await setImmediate();
    const { start, end } = candidate.querySpan;
    const alignment =
      start >= freeSpan.start && end <= freeSpan.end
        ? candidate
        : trimEdges(index, query, alignSeed(index, query.skeleton, candidate.seed, freeSpan));
    const acceptedAlignment = completeEdges(index, query, alignment);
    if (isAcceptedAlignment(index, query, acceptedAlignment))
      acceptedAlignments.push(acceptedAlignment);
  }
  return acceptedAlignments;
}

async function findCandidates(index: QuranIndex, query: Query): Promise<Alignment[]> {
  const { skeleton } = query;
  const candidates: Alignment[] = [];
  for (let start = 0; start < skeleton.length; start += WINDOW_STEP) {
    const end = Math.min(start + WINDOW_LENGTH, skeleton.length);
    for (const seed of findSeeds(index, skeleton, { start, end })) {
      if (candidates.some((candidate) => containsSeed(candidate, seed))) continue;
      candidates.push(alignSeed(index, skeleton, seed, { start: 0, end: skeleton.length }));
    }
    if (end === skeleton.length) break;
    await setImmediate();
  }
  const trimmedCandidates: Alignment[] = [];
  for (const candidate of candidates) {
    if (candidate.score < THRESHOLDS.standaloneVerse.minScore) continue;
    await setImmediate();
    trimmedCandidates.push(trimEdges(index, query, candidate));
  }
  return trimmedCandidates.sort(
    (first, second) =>
      second.score - first.score ||
      getVerseCoverage(index, second) - getVerseCoverage(index, first),
  );
}

function containsSeed({ querySpan, quranSpan }: Alignment, seed: Seed): boolean {
  return (
    seed.queryOffset >= querySpan.start &&
    seed.queryOffset < querySpan.end &&
    seed.quranOffset >= quranSpan.start &&
    seed.quranOffset < quranSpan.end
  );
}

/** Returns the part of the query around `seed` that no passage occupies. */
function getFreeSpan(query: Query, acceptedAlignments: Alignment[], seed: Seed): Span | undefined {
  const span = { start: 0, end: query.skeleton.length };
  for (const { querySpan } of acceptedAlignments) {
    if (querySpan.end <= seed.queryOffset) {
      span.start = Math.max(span.start, querySpan.end);
    } else if (querySpan.start >= seed.queryOffset + GRAM_LENGTH) {
      span.end = Math.min(span.end, querySpan.start);
    } else {
      return undefined;
    }
  }
  return span;
}

function isAcceptedAlignment(index: QuranIndex, query: Query, alignment: Alignment): boolean {
  const { querySpan, quranSpan, score } = alignment;
  if (score >= CONCLUSIVE_SCORE) return true;
  const queryLetters = query.skeleton.slice(querySpan.start, querySpan.end);
  const quranLetters = index.imlai.text.slice(quranSpan.start, quranSpan.end);
  const similarity = 1 - distance(queryLetters, quranLetters) / quranLetters.length;
  const context =
    getClauseCoverage(query, alignment) >= MIN_CLAUSE_COVERAGE ? 'standalone' : 'embedded';
  const extent =
    getVerseCoverage(index, alignment) >= MIN_VERSE_COVERAGE[context] ? 'Verse' : 'Fragment';
  const { minScore, minSimilarity } = THRESHOLDS[`${context}${extent}`];
  return score >= minScore && similarity >= minSimilarity;
}

function getVerseCoverage(index: QuranIndex, { quranSpan }: Alignment): number {
  const { firstVerse, lastVerse } = getOccurrence(index.imlai, quranSpan);
  return getSpanLength(quranSpan) / (lastVerse.end - firstVerse.start);
}

function getClauseCoverage({ clauses }: Query, { querySpan }: Alignment): number {
  const { start } = getSpanAt(clauses, querySpan.start);
  const { end } = getSpanAt(clauses, querySpan.end - 1);
  return getSpanLength(querySpan) / (end - start);
}
