import { isNumber } from '@companion/text/split-words';
import MiniSearch, { type SearchResult } from 'minisearch';
import { MINI_SEARCH_OPTIONS, type TopicIndex } from './topic-index';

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
  /** The sum of the weights of the query's terms. It is low for a vague query. */
  queryWeight: number;
}

export type TopicRanker = (query: RankingQuery) => RankedTopic[];

type VariantComparison = Pick<RankedTopic, 'similarity' | 'variantCoverage' | 'omittedTermShare'>;

interface TermLookup {
  weight: number;
  hitsByTopic: Map<string, SearchResult>;
}

// To measure a change to these, run `npm run evaluate -- topics`.
const SCORE_WEIGHTS = { bm25: 0.4, coverage: 0.3, similarity: 0.3 };
const BM25_PARAMETERS = { k: 2.5, b: 0.5, d: 0 };
const QUESTION_FIELD_BOOST = 2;
const BODY_TERM_CREDIT = 0.5;
const CONTEXT_TERM_FACTOR = 0.5;
const MIN_FUZZY_TERM_LENGTH = 5;

/** Bounds the time that a long question takes. */
const MAX_TERM_COUNT = 40;
const CANDIDATE_COUNT = 30;

function sumValues(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

function sumWeights(lookups: TermLookup[]): number {
  return sumValues(lookups.map(({ weight }) => weight));
}

/** 1 for a term of the topic's questions, less for one that only its answer uses. */
function getFieldCredit(hit: SearchResult | undefined): number {
  if (!hit) return 0;
  return Object.values(hit.match).flat().includes('questions') ? 1 : BODY_TERM_CREDIT;
}

function computeCoverage(lookups: TermLookup[], topicId: string): number {
  if (lookups.length === 0) return 0;
  const coveredWeights = lookups.map(
    ({ weight, hitsByTopic }) => weight * getFieldCredit(hitsByTopic.get(topicId)),
  );
  return sumValues(coveredWeights) / sumWeights(lookups);
}

/** The topics with the highest BM25 scores, best first. */
function selectCandidates(lookups: TermLookup[]): [topicId: string, bm25Score: number][] {
  const scores = new Map<string, number>();
  for (const { hitsByTopic } of lookups) {
    hitsByTopic.forEach(({ score }, id) => scores.set(id, (scores.get(id) ?? 0) + score));
  }
  return [...scores].sort(([, left], [, right]) => right - left).slice(0, CANDIDATE_COUNT);
}

export function createTopicRanker(index: TopicIndex): TopicRanker {
  const miniSearch = MiniSearch.loadJS(index.miniSearch, MINI_SEARCH_OPTIONS);
  const termWeights = new Map(index.termWeights);
  const unknownTermWeight = Math.log(1 + miniSearch.documentCount);
  const getWeight = (term: string): number => termWeights.get(term) ?? unknownTermWeight;

  /** A term that no topic has may be a typo, unless it is short or a number. */
  function lookUpTerm(term: string, { isPrefix = false, factor = 1 }): TermLookup {
    const isUnknown = !termWeights.has(term) && !isNumber(term);
    const hits = miniSearch.search(term, {
      boost: { questions: QUESTION_FIELD_BOOST },
      boostTerm: () => factor,
      bm25: BM25_PARAMETERS,
      prefix: isUnknown && isPrefix,
      fuzzy: isUnknown && term.length >= MIN_FUZZY_TERM_LENGTH && 1,
      // A typo rarely changes the first letter, whereas another word often differs only there.
      filter: ({ terms }) => terms.some((match) => match[0] === term[0]),
    });
    return {
      weight: factor * getWeight(hits[0]?.terms[0] ?? term),
      hitsByTopic: new Map(hits.map((hit) => [hit.id as string, hit])),
    };
  }

  function compareVariants(lookups: TermLookup[], topicId: string): VariantComparison {
    const variants = (index.variantsByTopic[topicId] ?? []).map((variant) => variant.split(' '));
    const queryWeight = sumWeights(lookups);
    const hits = lookups.flatMap(({ weight, hitsByTopic }) => {
      const hit = hitsByTopic.get(topicId);
      return hit ? { weight, matchedTerms: hit.terms } : [];
    });
    let closest = { similarity: 0, variantCoverage: 0, terms: [] as string[] };
    for (const terms of variants) {
      const sharedWeight = sumValues(
        hits.map(({ weight, matchedTerms }) => {
          const sharedTerm = matchedTerms.find((term) => terms.includes(term));
          return sharedTerm ? Math.min(weight, getWeight(sharedTerm)) : 0;
        }),
      );
      const variantCoverage = sharedWeight / sumValues(terms.map(getWeight));
      const similarity = Math.sqrt((variantCoverage * sharedWeight) / queryWeight);
      if (similarity > closest.similarity) closest = { similarity, variantCoverage, terms };
    }

    const { terms, ...comparison } = closest;
    const omittedTermCounts = terms
      .filter((term) => !hits.some(({ matchedTerms }) => matchedTerms.includes(term)))
      .map((term) => variants.filter((variant) => variant.includes(term)).length);
    return { ...comparison, omittedTermShare: Math.max(0, ...omittedTermCounts) / variants.length };
  }

  return ({ terms, contextTerms = [], isPartial = false }) => {
    const lookups = [...new Set([...terms, ...contextTerms])].slice(0, MAX_TERM_COUNT).map((term) =>
      lookUpTerm(term, {
        isPrefix: isPartial && term === terms.at(-1),
        factor: terms.includes(term) ? 1 : CONTEXT_TERM_FACTOR,
      }),
    );
    const queryWeight = sumWeights(lookups);
    const candidates = selectCandidates(lookups);
    const bestBm25Score = candidates[0]?.[1] ?? 1;

    return candidates
      .map(([topicId, bm25Score]) => {
        const queryCoverage = computeCoverage(lookups, topicId);
        const comparison = compareVariants(lookups, topicId);
        const score =
          (SCORE_WEIGHTS.bm25 * bm25Score) / bestBm25Score +
          SCORE_WEIGHTS.coverage * queryCoverage +
          SCORE_WEIGHTS.similarity * comparison.similarity;
        const missingTerms = lookups.filter(({ hitsByTopic }) => !hitsByTopic.has(topicId));
        const missingTermCount = missingTerms.length;
        return { topicId, score, queryCoverage, ...comparison, missingTermCount, queryWeight };
      })
      .sort((left, right) => right.score - left.score);
  };
}
