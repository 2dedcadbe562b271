import type { Database } from '../../database/database';
import { analyzeTexts, joinTexts, type AnalyzedText } from '../text-analysis/analyze-text';
import { matchRequiredTerms, type RequiredTerms } from '../text-analysis/required-terms';
import type { FiqhTopic } from './fiqh-topic';

export interface TopicMatch {
  topic: FiqhTopic;
  /** From 0 to 1. */
  score: number;
  /** True when the topic accounts for every term of the question. Other matches are only candidates. */
  isStrongMatch: boolean;
}

/** `context` is the question that `question` follows up, which may supply some required terms. */
export type TopicMatcher = (question: AnalyzedText, context?: AnalyzedText) => TopicMatch[];

interface IndexedTopic {
  topic: FiqhTopic;
  requiredTerms: RequiredTerms;
  variants: Set<string>[];
  /** The terms of the title, the question variants and the required terms. */
  questionTerms: Set<string>;
  /** The terms of the summary and the positions. */
  answerTerms: Set<string>;
}

/** A term that only the topic's answer uses counts for this share of one that its questions use. */
const ANSWER_TERM_WEIGHT = 0.5;
/** The lexemes of the acts of worship that a question may ask whether something breaks. */
const BREAKABLE_ACTS = ['fast', 'wudu', 'prayer'];
const MIN_CANDIDATE_SCORE = 0.25;
const MIN_STRONG_SIMILARITY = 0.6;

function computeCosineSimilarity(left: Set<string>, right: Set<string>): number {
  const sharedCount = [...left].filter((term) => right.has(term)).length;
  return sharedCount === 0 ? 0 : sharedCount / Math.sqrt(left.size * right.size);
}

/** Gives the synonyms of each required group one term, so that "nap" is as close as "sleep". */
function mergeSynonyms(terms: string[], requiredTerms: RequiredTerms): Set<string> {
  return new Set(
    terms.map((term) => {
      const groupIndex = requiredTerms.findIndex((phrases) =>
        phrases.some(({ lexemes }) => lexemes.length === 1 && lexemes[0] === term),
      );
      return groupIndex === -1 ? term : `group ${groupIndex}`;
    }),
  );
}

function isRequiredTerm({ requiredTerms }: IndexedTopic, term: string): boolean {
  return requiredTerms.flat().some(({ terms }) => terms.includes(term));
}

/** "Does touching a dog break the fast?" has the required terms of the topic on dogs and purity. */
function asksAboutAnotherAct(indexedTopic: IndexedTopic, { terms }: AnalyzedText): boolean {
  const { questionTerms, answerTerms } = indexedTopic;
  const acts = BREAKABLE_ACTS.filter((act) => terms.includes(act));
  return (
    terms.includes('break') &&
    acts.length > 0 &&
    !acts.some((act) => questionTerms.has(act) || answerTerms.has(act))
  );
}

/** "Wudu before sleeping" has the required terms of "wudu after sleeping". */
function reversesOrder(indexedTopic: IndexedTopic, { terms }: AnalyzedText): boolean {
  return (
    !indexedTopic.questionTerms.has('before') &&
    terms.some(
      (term, index) =>
        term === 'before' &&
        [terms[index - 1], terms[index + 1]].every((neighbour = '') =>
          isRequiredTerm(indexedTopic, neighbour),
        ),
    )
  );
}

function isNearMiss(indexedTopic: IndexedTopic, question: AnalyzedText): boolean {
  return asksAboutAnotherAct(indexedTopic, question) || reversesOrder(indexedTopic, question);
}

function scoreTopic(indexedTopic: IndexedTopic, question: AnalyzedText): TopicMatch {
  const { topic, requiredTerms, variants, questionTerms, answerTerms } = indexedTopic;
  const terms = [...new Set(question.terms)];
  const otherTerms = terms.filter((term) => !questionTerms.has(term));
  const answeredCount = otherTerms.filter((term) => answerTerms.has(term)).length;
  const coverage =
    1 - (otherTerms.length - ANSWER_TERM_WEIGHT * answeredCount) / Math.max(terms.length, 1);

  const mergedTerms = mergeSynonyms(terms, requiredTerms);
  const similarity = Math.max(
    ...variants.map((variant) => computeCosineSimilarity(mergedTerms, variant)),
  );
  return {
    topic,
    score: (coverage + similarity) / 2,
    isStrongMatch: otherTerms.length === 0 && similarity >= MIN_STRONG_SIMILARITY,
  };
}

function listQuestionTexts({ title, questions }: FiqhTopic): string[] {
  return [title, ...questions];
}

function listAnswerTexts({ summary, positions }: FiqhTopic): string[] {
  return [summary, ...Object.values(positions).map(({ text }) => text)];
}

async function indexTopics(database: Database, topics: FiqhTopic[]): Promise<IndexedTopic[]> {
  const getAnalysis = await analyzeTexts(
    database,
    topics.flatMap((topic) => [
      ...listQuestionTexts(topic),
      ...listAnswerTexts(topic),
      ...topic.requiredTerms.flat(),
    ]),
  );
  const collectTerms = (texts: string[]): Set<string> =>
    new Set(texts.flatMap((text) => getAnalysis(text).terms));

  return topics.map((topic) => {
    const requiredTerms = topic.requiredTerms.map((phrases) => phrases.map(getAnalysis));
    return {
      topic,
      requiredTerms,
      variants: listQuestionTexts(topic).map((text) =>
        mergeSynonyms(getAnalysis(text).terms, requiredTerms),
      ),
      questionTerms: collectTerms([...listQuestionTexts(topic), ...topic.requiredTerms.flat()]),
      answerTerms: collectTerms(listAnswerTexts(topic)),
    };
  });
}

/** The matcher returns the best match first. Only that one can be strong, and never for a follow-up. */
export async function createTopicMatcher(
  database: Database,
  topics: FiqhTopic[],
): Promise<TopicMatcher> {
  const indexedTopics = await indexTopics(database, topics);

  return (question, context) => {
    const conversation = context ? joinTexts([context, question]) : question;
    const scoredText = question.terms.length > 0 ? question : conversation;
    return indexedTopics
      .filter(({ requiredTerms }) => matchRequiredTerms(requiredTerms, conversation))
      .filter((indexedTopic) => !isNearMiss(indexedTopic, question))
      .map((indexedTopic) => scoreTopic(indexedTopic, scoredText))
      .filter(({ score }) => score >= MIN_CANDIDATE_SCORE)
      .sort((left, right) => right.score - left.score)
      .map((match, index) => ({
        ...match,
        isStrongMatch: match.isStrongMatch && index === 0 && !context,
      }));
  };
}
