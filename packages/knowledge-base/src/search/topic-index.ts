import type { Language } from '@companion/contracts/language';
import MiniSearch from 'minisearch';
import {
  getEnglishText,
  listBodyTexts,
  type LocalizedTopic,
  type TopicText,
} from '../topic-schema';
import { listEventPairs, type EventPair } from './event-order';
import {
  createStemmer,
  createTermExtractor,
  type Lexicon,
  type TermExtractor,
} from './term-extractor';

export interface IndexedTopic {
  id: string;
  /** The space-separated terms of its title and of each question. */
  variants: string[];
  eventPairs: EventPair[];
}

export interface IndexedTerm {
  term: string;
  /** The inverse document frequency. */
  weight: number;
  /** The greatest share of one topic's variants that has the term: high for "wudu", low for "old". */
  salience: number;
  /** The topics that have the term, as indexes into `TopicIndex.topics`. */
  topicIndexes: number[];
  /** The term's BM25 score in each topic of `topicIndexes`. */
  scores: number[];
}

/** The search data of one language, as JSON. It covers the English text too. */
export interface TopicIndex {
  language: Language;
  lexicons: Lexicon[];
  topics: IndexedTopic[];
  terms: IndexedTerm[];
}

interface TopicTerms {
  variants: string[][];
  eventPairs: EventPair[];
  body: string[];
}

// To measure a change to these, run `npm run generate`, then `npm run evaluate -- topics`.
const BM25_PARAMETERS = { k: 2.5, b: 0.5, d: 0 };
const QUESTION_FIELD_BOOST = 2;

/** These change what a question asks, so they count for a topic only where its questions use them. */
const QUESTION_ONLY_WORDS = ['before', 'after', 'without', 'why', 'who', 'where', 'meaning'];

function extractTopicTerms(
  text: TopicText,
  language: Language,
  extractTerms: TermExtractor,
): TopicTerms {
  const variants = [text.title, ...text.questions].map((variant) => [
    ...new Set(extractTerms(variant)),
  ]);
  return {
    variants,
    eventPairs: variants.flatMap((terms) => listEventPairs(terms, language)),
    body: listBodyTexts(text).flatMap(extractTerms),
  };
}

function roundToHundredths(value: number): number {
  return Number(value.toFixed(2));
}

/** By term, the share of `variants` that has it. */
export function computeTermShares(variants: string[][]): Map<string, number> {
  const counts = new Map<string, number>();
  for (const terms of variants) {
    for (const term of terms) counts.set(term, (counts.get(term) ?? 0) + 1);
  }
  return new Map([...counts].map(([term, count]) => [term, count / variants.length]));
}

/** Stores MiniSearch's results for every term, which load much faster than its own index. */
function indexTerms(documents: TopicTerms[]): IndexedTerm[] {
  const miniSearch = new MiniSearch({
    fields: ['questions', 'body'],
    tokenize: (text) => text.split(' '),
    processTerm: (term) => term,
    searchOptions: { boost: { questions: QUESTION_FIELD_BOOST }, bm25: BM25_PARAMETERS },
  });
  documents.forEach(({ variants, body }, id) => {
    miniSearch.add({ id, questions: variants.flat().join(' '), body: body.join(' ') });
  });
  const termShares = documents.map(({ variants }) => computeTermShares(variants));
  const terms = new Set(documents.flatMap(({ variants, body }) => [...variants.flat(), ...body]));

  return [...terms].map((term) => {
    const hits = miniSearch.search(term);
    const topicIndexes = hits.map(({ id }) => id as number);
    const shares = topicIndexes.map((topicIndex) => termShares[topicIndex]?.get(term) ?? 0);
    return {
      term,
      weight: roundToHundredths(Math.log(1 + documents.length / hits.length)),
      salience: roundToHundredths(Math.max(...shares)),
      topicIndexes,
      scores: hits.map(({ score }) => roundToHundredths(score)),
    };
  });
}

/** Takes seconds on a phone, so it runs at generation time. The last of `lexicons` is English. */
export function buildTopicIndex(
  topics: LocalizedTopic[],
  language: Language,
  lexicons: Lexicon[],
): TopicIndex {
  const stemmer = createStemmer(lexicons, language);
  const extractTerms = createTermExtractor(lexicons, stemmer);
  const extractEnglishTerms = createTermExtractor(lexicons.slice(-1), stemmer);
  const questionOnlyTerms = QUESTION_ONLY_WORDS.map(stemmer);
  const documents = topics.map((topic) => {
    const parts = [extractTopicTerms(getEnglishText(topic), 'en', extractEnglishTerms)];
    if (topic.language !== 'en') parts.push(extractTopicTerms(topic.text, language, extractTerms));
    return {
      id: topic.id,
      variants: parts.flatMap(({ variants }) => variants),
      eventPairs: parts.flatMap(({ eventPairs }) => eventPairs),
      body: parts.flatMap(({ body }) => body).filter((term) => !questionOnlyTerms.includes(term)),
    };
  });

  return {
    language,
    lexicons,
    topics: documents.map(({ id, variants, eventPairs }) => ({
      id,
      variants: [...new Set(variants.map((terms) => terms.sort().join(' ')))].filter(Boolean),
      eventPairs,
    })),
    terms: indexTerms(documents),
  };
}
