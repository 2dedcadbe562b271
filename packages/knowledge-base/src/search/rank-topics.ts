import { hasReversedPair, listEventPairs } from './event-order';
import { createTermLookup } from './term-lookup';
import { computeTermShares, type IndexedTerm, type TopicIndex } from './topic-index';

export interface RankingQuery {
  terms: string[];
  /** Terms of the earlier question. They count for less than `terms`. */
  contextTerms?: string[];
  /** True when the last of `terms` may be the start of a word. */
  isPartial?: boolean;
}

/** Coverage and similarity weigh each term by its rarity, and lie between 0 and 1. */
export interface RankedTopic {
  topicId: string;
  score: number;
  /** The share of the query that the topic contains. */
  queryCoverage: number;
  /** The cosine similarity of the query and the topic's closest question. */
  similarity: number;
  /** The share of that question that the query contains. */
  variantCoverage: number;
  /**
   * Of that question's terms that the query omits, the greatest share of the topic's questions that
   * has one. "Is vaping haram?" omits "fast", which every question on vaping while fasting has.
   */
  omittedTermShare: number;
  /** How many of the query's terms occur nowhere in the topic. */
  missingTermCount: number;
  /**
   * The greatest salience of a query term that the topic has only in its answer. In "Can I eat a
   * cat?", "eat" is what is asked, and the topic on a cat's purity only mentions it.
   */
  answerTermSalience: number;
  /** The sum of the weights of the query's terms. It is low for a vague query. */
  queryWeight: number;
  /** True for "prayer before the adhan" when the topic asks about "the adhan before prayer". */
  hasReversedOrder: boolean;
}

export type TopicRanker = (query: RankingQuery) => RankedTopic[];

interface VariantComparison extends Pick<RankedTopic, 'similarity' | 'variantCoverage'> {
  terms: string[];
}

interface QueryTerm {
  matches: IndexedTerm[];
  weight: number;
  salience: number;
  /** Below 1 for a term of an earlier question, and for an inexact match. */
  scoreFactor: number;
}

interface Candidate {
  topicIndex: number;
  bm25Score: number;
}

// To measure a change to these, run `npm run evaluate -- topics`.
const SCORE_WEIGHTS = { bm25: 0.3, coverage: 0.4, centroidSimilarity: 0.3 };
const ANSWER_TERM_CREDIT = 0.5;
const CONTEXT_TERM_FACTOR = 0.5;
const INEXACT_MATCH_FACTOR = 0.4;

/** Bounds the time that a long question takes. */
const MAX_TERM_COUNT = 60;
const CANDIDATE_COUNT = 30;

function sumValues(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

function sumWeights(queryTerms: QueryTerm[]): number {
  return sumValues(queryTerms.map(({ weight }) => weight));
}

/** The topics with the highest BM25 scores, best first. */
function selectCandidates(queryTerms: QueryTerm[]): Candidate[] {
  const totals = new Map<number, number>();
  for (const { matches, scoreFactor } of queryTerms) {
    for (const { topicIndexes, scores } of matches) {
      topicIndexes.forEach((topicIndex, index) => {
        totals.set(topicIndex, (totals.get(topicIndex) ?? 0) + scoreFactor * (scores[index] ?? 0));
      });
    }
  }
  return [...totals]
    .map(([topicIndex, bm25Score]) => ({ topicIndex, bm25Score }))
    .sort((left, right) => right.bm25Score - left.bm25Score)
    .slice(0, CANDIDATE_COUNT);
}

function getTermShare({ matches }: QueryTerm, termShares: Map<string, number>): number {
  return Math.max(0, ...matches.map(({ term }) => termShares.get(term) ?? 0));
}

/** The cosine similarity of the query and the mean of a topic's questions, scaled by `scoreFactor`. */
function computeCentroidSimilarity(
  queryTerms: QueryTerm[],
  termShares: Map<string, number>,
): number {
  const dotProduct = sumValues(
    queryTerms.map((term) => term.scoreFactor * getTermShare(term, termShares)),
  );
  return dotProduct / (Math.hypot(...termShares.values()) * Math.sqrt(queryTerms.length));
}

export function createTopicRanker(index: TopicIndex): TopicRanker {
  const lookUpTerm = createTermLookup(index.terms);
  const termWeights = new Map(index.terms.map(({ term, weight }) => [term, weight]));
  const unknownTermWeight = Math.log(1 + index.topics.length);
  const getWeight = (term: string): number => termWeights.get(term) ?? unknownTermWeight;

  function createQueryTerm(term: string, { isPrefix = false, factor = 1 }): QueryTerm {
    const matches = lookUpTerm(term, isPrefix);
    return {
      matches,
      weight: factor * (matches[0]?.weight ?? unknownTermWeight),
      salience: matches[0]?.salience ?? 0,
      scoreFactor: factor * (termWeights.has(term) ? 1 : INEXACT_MATCH_FACTOR),
    };
  }

  function findClosestVariant(
    variants: string[][],
    questionTerms: QueryTerm[],
    queryWeight: number,
  ): VariantComparison {
    let closest: VariantComparison = { similarity: 0, variantCoverage: 0, terms: [] };
    for (const terms of variants) {
      const sharedWeight = sumValues(
        questionTerms.map(({ weight, matches }) =>
          Math.min(weight, matches.find(({ term }) => terms.includes(term))?.weight ?? 0),
        ),
      );
      const variantCoverage = sharedWeight / sumValues(terms.map(getWeight));
      const similarity = Math.sqrt((variantCoverage * sharedWeight) / queryWeight);
      if (similarity > closest.similarity) closest = { similarity, variantCoverage, terms };
    }
    return closest;
  }

  /** `relativeBm25Score` is 1 for the best candidate. */
  function scoreTopic(
    topicIndex: number,
    queryTerms: QueryTerm[],
    relativeBm25Score: number,
  ): RankedTopic {
    const topic = index.topics[topicIndex];
    if (!topic) throw new RangeError(`topicIndex ${topicIndex} is outside index.topics`);
    const variants = topic.variants.map((variant) => variant.split(' '));
    const termShares = computeTermShares(variants);

    const foundTerms = queryTerms.filter(({ matches }) =>
      matches.some(({ topicIndexes }) => topicIndexes.includes(topicIndex)),
    );
    const questionTerms = foundTerms.filter((term) => getTermShare(term, termShares) > 0);
    const answerTerms = foundTerms.filter((term) => !questionTerms.includes(term));
    const queryWeight = sumWeights(queryTerms);
    const queryCoverage =
      (sumWeights(questionTerms) + ANSWER_TERM_CREDIT * sumWeights(answerTerms)) / queryWeight;

    const closestVariant = findClosestVariant(variants, questionTerms, queryWeight);
    const omittedTerms = closestVariant.terms.filter(
      (term) => !questionTerms.some(({ matches }) => matches.some((match) => match.term === term)),
    );
    const sharedTerms = questionTerms.flatMap(({ matches }) => matches[0]?.term ?? []);
    const eventPairs = listEventPairs(sharedTerms, index.language);
    return {
      topicId: topic.id,
      score:
        SCORE_WEIGHTS.bm25 * relativeBm25Score +
        SCORE_WEIGHTS.coverage * queryCoverage +
        SCORE_WEIGHTS.centroidSimilarity * computeCentroidSimilarity(queryTerms, termShares),
      queryCoverage,
      similarity: closestVariant.similarity,
      variantCoverage: closestVariant.variantCoverage,
      omittedTermShare: Math.max(0, ...omittedTerms.map((term) => termShares.get(term) ?? 0)),
      missingTermCount: queryTerms.length - foundTerms.length,
      answerTermSalience: Math.max(0, ...answerTerms.map(({ salience }) => salience)),
      queryWeight,
      hasReversedOrder: hasReversedPair(eventPairs, topic.eventPairs),
    };
  }

  return ({ terms, contextTerms = [], isPartial = false }) => {
    const queryTerms = [...new Set([...terms, ...contextTerms])]
      .slice(0, MAX_TERM_COUNT)
      .map((term) =>
        createQueryTerm(term, {
          isPrefix: isPartial && term === terms.at(-1),
          factor: terms.includes(term) ? 1 : CONTEXT_TERM_FACTOR,
        }),
      );
    const candidates = selectCandidates(queryTerms);
    const bestBm25Score = candidates[0]?.bm25Score ?? 1;
    return candidates
      .map(({ topicIndex, bm25Score }) =>
        scoreTopic(topicIndex, queryTerms, bm25Score / bestBm25Score),
      )
      .sort((left, right) => right.score - left.score);
  };
}
