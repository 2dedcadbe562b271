import type { HadithEvidence, QuranEvidence } from '@companion/contracts/evidence';
import type { Language } from '@companion/contracts/language';
import { parseHadithRef, parseQuranRef } from '@companion/scripture/source-ref';
import type { Database } from '../../database/database';
import type { FiqhTopic } from '../fiqh-topics/fiqh-topic';
import { createTopicMatcher, type TopicMatch } from '../fiqh-topics/topic-matcher';
import { findNamedRefs } from '../named-refs/find-named-refs';
import { extractNativeTerms, joinTexts } from '../text-analysis/analyze-text';
import { analyzeContext, analyzeQuery, type AnalyzedQuery } from './analyze-query';
import { searchHadith, selectHadith } from './hadith-search';
import type { IndexQuery, TermWeights } from './postings';
import { readPassages, searchVerses } from './quran-search';
import { scoreRefList, type RefScores } from './ref-scores';
import { selectPassages } from './select-passages';
import { createSubjectMatcher } from './subject-index';

export interface RetrievalRequest {
  /** The user's question first, then any queries that a model rewrote it into. */
  queries: string[];
  /** The user's language, which is that of the Qur'an translations in the result. */
  language: Language;
  /** Refs that a model proposed. Those that are malformed, missing or not admitted are ignored. */
  refs?: string[];
  /** The user's earlier questions, oldest first. They count only when the question is a follow-up. */
  previousQuestions?: string[];
}

/** Each list has the best first: named references, a strong topic's sources, then search results. */
export interface Candidates {
  quran: QuranEvidence[];
  hadith: HadithEvidence[];
  topics: TopicMatch[];
}

export type Retriever = (request: RetrievalRequest) => Promise<Candidates>;

const MAX_SOURCE_COUNT = 10;
const MAX_TOPIC_COUNT = 3;

/** Weights beside the best result of the English text search, which scores 1. */
const WEIGHTS = {
  proposedRef: 1.5,
  topic: 1.5,
  subject: 1.2,
  footnotes: 0.4,
  nativeText: 0.7,
  context: 0.6,
};

/** A repeated term counts for more, with diminishing returns. */
function weighTerms(terms: string[], contextTerms: string[] = []): TermWeights {
  const counts = new Map<string, number>();
  for (const term of terms) counts.set(term, (counts.get(term) ?? 0) + 1);
  return new Map([
    ...contextTerms.map((term) => [term, WEIGHTS.context] as const),
    ...Array.from(counts, ([term, count]) => [term, Math.sqrt(count)] as const),
  ]);
}

function listVerseQueries(question: AnalyzedQuery, termWeights: TermWeights): IndexQuery[] {
  const { language, text, nativeTerms } = question;
  return [
    { indexName: 'quran-en', termWeights, weight: 1 },
    { indexName: 'quran-footnotes', termWeights, weight: WEIGHTS.footnotes },
    {
      indexName: `quran-${language}`,
      termWeights: weighTerms(language === 'en' ? [] : nativeTerms),
      weight: WEIGHTS.nativeText,
    },
    {
      indexName: 'quran-ar',
      termWeights: weighTerms(isArabic(text) ? extractNativeTerms(text, 'ar') : []),
      weight: WEIGHTS.nativeText,
    },
  ];
}

/** Arabic script without any of the letters that nearly every Urdu sentence has. */
function isArabic(text: string): boolean {
  return /\p{Script=Arabic}/u.test(text) && !/[ٹپچڈڑکگںھہیے]/.test(text);
}

/** Keeps the best match of each topic. */
function mergeTopicMatches(matches: TopicMatch[]): TopicMatch[] {
  return matches
    .toSorted(
      (left, right) =>
        Number(right.isStrongMatch) - Number(left.isStrongMatch) || right.score - left.score,
    )
    .filter(
      (match, index, sortedMatches) =>
        sortedMatches.findIndex(({ topic }) => topic === match.topic) === index,
    )
    .slice(0, MAX_TOPIC_COUNT);
}

function listTopicRefs({ quranRefs, hadithRefs }: FiqhTopic): string[] {
  return [...quranRefs, ...hadithRefs];
}

export async function createRetriever(
  database: Database,
  fiqhTopics: FiqhTopic[],
): Promise<Retriever> {
  const matchTopics = await createTopicMatcher(database, fiqhTopics);
  const matchSubjects = await createSubjectMatcher(
    database,
    fiqhTopics.map(({ questions }) => questions.join(' ')),
  );

  return async ({ queries: texts, language, refs = [], previousQuestions = [] }) => {
    const queries = await Promise.all(
      texts.map((text, index) => analyzeQuery(database, text, index === 0 ? language : 'en')),
    );
    const [question, ...rewrittenQueries] = queries;
    if (!question) throw new RangeError('queries.length must be >= 1, received 0');

    const contextQuestions = await analyzeContext(database, question, previousQuestions);
    const context = contextQuestions.length > 0 ? joinTexts(contextQuestions) : undefined;
    const topics = mergeTopicMatches([
      ...matchTopics(question, context),
      ...rewrittenQueries.flatMap((query) => matchTopics(query)),
    ]);

    const pinnedRefs = [
      ...[...queries, ...contextQuestions].flatMap(({ text }) => findNamedRefs(text)),
      ...topics.flatMap(({ topic, isStrongMatch }) => (isStrongMatch ? listTopicRefs(topic) : [])),
    ];
    const curatedLists = [
      { refs, score: WEIGHTS.proposedRef },
      ...topics.map(({ topic, score }) => ({
        refs: listTopicRefs(topic),
        score: WEIGHTS.topic * score,
      })),
      ...matchSubjects(joinTexts([...queries, ...contextQuestions])).map((subject) => ({
        ...subject,
        score: WEIGHTS.subject * subject.score,
      })),
    ];
    const scoreCuratedRefs = (parseRef: (ref: string) => object | undefined): RefScores[] =>
      curatedLists.map((list) => scoreRefList(list.refs.filter(parseRef), list.score));

    const termWeights = weighTerms(joinTexts(queries).terms, context?.terms);
    const [verseScores, hadithScores] = await Promise.all([
      searchVerses(database, listVerseQueries(question, termWeights)),
      searchHadith(database, termWeights),
    ]);
    const passages = selectPassages(
      { pinnedRefs, curatedScores: scoreCuratedRefs(parseQuranRef), verseScores },
      MAX_SOURCE_COUNT,
    );
    const [quran, hadith] = await Promise.all([
      readPassages(database, passages, language),
      selectHadith(
        database,
        pinnedRefs,
        [...scoreCuratedRefs(parseHadithRef), hadithScores],
        MAX_SOURCE_COUNT,
      ),
    ]);
    return { quran, hadith, topics };
  };
}
