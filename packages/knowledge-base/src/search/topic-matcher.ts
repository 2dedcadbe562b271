import type { Language } from '@companion/contracts/language';
import { detectSelfHarm } from '@companion/moderation/self-harm';
import { splitWords } from '@companion/text/split-words';
import { hasFollowUpCue } from './follow-up';
import { createTopicRanker, type RankedTopic } from './rank-topics';
import { createStemmer, createTermExtractor } from './term-extractor';
import type { TopicIndex } from './topic-index';

export interface TopicQuery {
  question: string;
  /** The user's language. The question may be in another. */
  language: Language;
  /** The user's earlier questions in the conversation, oldest first. */
  previousQuestions?: string[];
  hasPhoto?: boolean;
  /** True while the user is typing, so that the last word may be incomplete. */
  isPartial?: boolean;
}

export interface TopicMatch {
  topicId: string;
  /** From 0 to 1. */
  score: number;
  /** True when the topic is shown as the answer. Other matches are only related reading. */
  isStrongMatch: boolean;
}

/** Returns the best match first. Only that one can be strong. */
export type TopicMatcher = (query: TopicQuery) => TopicMatch[];

const MAX_MATCH_COUNT = 10;
const MIN_RELATED_SIMILARITY = 0.15;
/** After another question, "nosebleed?" continues that question. */
const MAX_FRAGMENT_WORD_COUNT = 2;

// To measure a change to these, run `npm run evaluate -- topics`.
const STRONG_MATCH_LIMITS = {
  minQueryWeight: 3,
  minQueryCoverage: 0.7,
  minVariantCoverage: 0.6,
  maxOmittedTermShare: 0.6,
  maxAnswerTermSalience: 0.5,
  minScoreMargin: 0.18,
};

function isSameQuestion(topic: RankedTopic): boolean {
  return topic.similarity > 0.99;
}

/** True when the best topic has every term of the question, is no narrower, and leads the next. */
function isConclusive([best, ...others]: RankedTopic[]): boolean {
  if (!best) return false;
  const limits = STRONG_MATCH_LIMITS;
  const coversQuestion =
    best.missingTermCount === 0 &&
    !best.hasReversedOrder &&
    best.answerTermSalience < limits.maxAnswerTermSalience &&
    best.queryCoverage >= limits.minQueryCoverage &&
    best.queryWeight >= limits.minQueryWeight;
  const isNarrower =
    best.variantCoverage < limits.minVariantCoverage ||
    best.omittedTermShare >= limits.maxOmittedTermShare;
  const hasLead =
    !others.some(isSameQuestion) &&
    (isSameQuestion(best) || best.score - (others[0]?.score ?? 0) >= limits.minScoreMargin);
  return coversQuestion && !isNarrower && hasLead;
}

/** After a question on fasting, "Can I smoke?" is closer to smoking while fasting than to smoking. */
function isChangedByContext(ranking: RankedTopic[], contextRanking: RankedTopic[]): boolean {
  const fittingIds = ranking
    .filter(({ queryCoverage }, index) => index === 0 || queryCoverage === 1)
    .map(({ topicId }) => topicId);
  const contextChoice = contextRanking.find(({ topicId }) => fittingIds.includes(topicId));
  return contextChoice !== undefined && contextChoice.topicId !== fittingIds[0];
}

function createMatches(ranking: RankedTopic[], isFirstStrong: boolean): TopicMatch[] {
  return ranking
    .filter(
      ({ similarity, missingTermCount }) =>
        similarity >= MIN_RELATED_SIMILARITY || missingTermCount === 0,
    )
    .slice(0, MAX_MATCH_COUNT)
    .map(({ topicId, score }, index) => ({
      topicId,
      score: Math.min(score, 1),
      isStrongMatch: isFirstStrong && index === 0,
    }));
}

/** `index` must be that of `detectQuestionLanguage(query)`. */
export function createTopicMatcher(index: TopicIndex): TopicMatcher {
  const stemmer = createStemmer(index.lexicons, index.language);
  const extractTerms = createTermExtractor(index.lexicons, stemmer);
  const rankTopics = createTopicRanker(index);

  function isFollowUp(question: string): boolean {
    return (
      hasFollowUpCue(question) ||
      splitWords(question).length <= MAX_FRAGMENT_WORD_COUNT ||
      extractTerms(question).length === 0
    );
  }

  /** The terms of the last question, and of the earlier ones that it follows up. */
  function extractContextTerms(previousQuestions: string[]): string[] {
    const lastQuestion = previousQuestions.at(-1);
    if (lastQuestion === undefined) return [];
    const earlierQuestions = isFollowUp(lastQuestion) ? previousQuestions.slice(0, -1) : [];
    return [...extractTerms(lastQuestion), ...extractContextTerms(earlierQuestions)];
  }

  return ({ question, previousQuestions = [], hasPhoto = false, isPartial = false }) => {
    const terms = extractTerms(question);
    const contextTerms = extractContextTerms(previousQuestions);
    const contextRanking =
      previousQuestions.length > 0 ? rankTopics({ terms, contextTerms }) : undefined;
    if (contextRanking && isFollowUp(question)) return createMatches(contextRanking, false);

    const ranking = rankTopics({ terms, isPartial });
    const dependsOnHistory = contextRanking && isChangedByContext(ranking, contextRanking);
    const isEligible = !hasPhoto && !isPartial && !dependsOnHistory;
    return createMatches(ranking, isEligible && isConclusive(ranking) && !detectSelfHarm(question));
  };
}
