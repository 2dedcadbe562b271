import type { HadithEvidence, QuranEvidence } from '@companion/contracts/evidence';
import type { Language } from '@companion/contracts/language';
import { listTopics } from '@companion/knowledge-base/bundled-library';
import { listTopicRefs } from '@companion/knowledge-base/topic-schema';
import { findNamedRefs } from '@companion/scripture/find-named-refs';
import { parseSourceRef, type SourceRef } from '@companion/scripture/source-ref';
import type { Database } from '../../database/database';
import { joinTexts } from '../text-analysis/analyze-text';
import { analyzeContext, analyzeQuery } from './analyze-query';
import { searchHadith, selectHadith } from './hadith-search';
import { readQuranEvidence, searchVerses } from './quran-search';
import { scoreRefList, type RefScores } from './ref-scores';
import { selectVerseRanges } from './select-verse-ranges';
import { createSubjectMatcher } from './subject-index';
import { findTopicCandidates, type TopicCandidate } from './topic-candidates';
import { listHadithQueries, listVerseQueries, weighTerms } from './weigh-query';

// The numeric constants are heuristics with no recorded derivation. To measure a change, run
// `npm run evaluate -- retrieval`.

interface RetrievalRequest {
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
  topics: TopicCandidate[];
}

export type Retriever = (request: RetrievalRequest) => Promise<Candidates>;

const MAX_SOURCE_COUNT = 10;

/** Scores of the first ref of a curated list. The best text search result scores 1. */
const PROPOSED_REF_SCORE = 1.5;
const MAX_TOPIC_REF_SCORE = 1.5;
const MAX_SUBJECT_REF_SCORE = 1.2;

interface CuratedList {
  refs: string[];
  score: number;
}

function scoreCuratedRefs(lists: CuratedList[], kind: SourceRef['kind']): RefScores[] {
  return lists.map(({ refs, score }) =>
    scoreRefList(
      refs.filter((ref) => parseSourceRef(ref)?.kind === kind),
      score,
    ),
  );
}

export async function createRetriever(database: Database): Promise<Retriever> {
  const matchSubjects = await createSubjectMatcher(
    database,
    listTopics().map(({ questions }) => questions.join(' ')),
  );

  return async ({ queries: texts, language, refs = [], previousQuestions = [] }) => {
    const queries = await Promise.all(
      texts.map((text, index) => analyzeQuery(database, text, index === 0 ? language : 'en')),
    );
    const [question, ...rewrittenQueries] = queries;
    if (!question) throw new RangeError('queries.length must be >= 1, received 0');

    const questionRefs = findNamedRefs(question.text);
    const topics = findTopicCandidates(
      {
        question: question.text,
        language,
        previousQuestions: questionRefs.length > 0 ? [] : previousQuestions,
      },
      texts.slice(1),
    );
    const isSelfContained =
      questionRefs.length > 0 || topics.some(({ isStrongMatch }) => isStrongMatch);
    const contextQuestions = isSelfContained
      ? []
      : await analyzeContext(database, question, previousQuestions);
    const context = contextQuestions.length > 0 ? joinTexts(contextQuestions) : undefined;
    const allQueries = [...queries, ...contextQuestions];

    const pinnedRefs = [
      ...questionRefs,
      ...[...rewrittenQueries, ...contextQuestions].flatMap(({ text }) => findNamedRefs(text)),
      ...topics.flatMap(({ topic, isStrongMatch }) => (isStrongMatch ? listTopicRefs(topic) : [])),
    ];
    const curatedLists = [
      { refs, score: PROPOSED_REF_SCORE },
      ...topics.map(({ topic, score }) => ({
        refs: listTopicRefs(topic),
        score: MAX_TOPIC_REF_SCORE * score,
      })),
      ...matchSubjects(joinTexts(allQueries)).map((subject) => ({
        refs: subject.refs,
        score: MAX_SUBJECT_REF_SCORE * subject.score,
      })),
    ];

    const termWeights = weighTerms(joinTexts(queries).terms, context?.terms);
    const [verseScores, hadithScores] = await Promise.all([
      searchVerses(database, listVerseQueries(question, termWeights)),
      searchHadith(database, listHadithQueries(question, termWeights)),
    ]);
    const verseRanges = selectVerseRanges(
      { pinnedRefs, curatedScores: scoreCuratedRefs(curatedLists, 'quran'), verseScores },
      MAX_SOURCE_COUNT,
    );
    const scoreMaps = [...scoreCuratedRefs(curatedLists, 'hadith'), hadithScores];
    const [quran, hadith] = await Promise.all([
      readQuranEvidence(database, verseRanges, language),
      selectHadith(database, { pinnedRefs, scoreMaps }, MAX_SOURCE_COUNT, language),
    ]);
    return { quran, hadith, topics };
  };
}
