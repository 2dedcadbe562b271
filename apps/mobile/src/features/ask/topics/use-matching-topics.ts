import { MAX_QUESTION_LENGTH } from '@companion/contracts/chat';
import type { CatalogEntry } from '@companion/knowledge-base/catalog';
import type { TopicIndex } from '@companion/knowledge-base/search/topic-index';
import type { TopicQuery } from '@companion/knowledge-base/search/topic-matcher';
import { detectSelfHarm } from '@companion/moderation/self-harm';
import { useMemo } from 'react';
import { useLanguage } from '../../../i18n/language-context';
import { mapContent, useContents, type ContentState } from '../../../services/content';
import { getIndexPath, getMatcher } from './matcher-cache';
import { getCatalogPath, selectTopics } from './use-catalog';

/** A topic below this score shares little more than one common word with the question. */
const MIN_LISTED_SCORE = 0.48;
const MIN_SHARE_OF_BEST_SCORE = 0.65;
/** The closest topics to "I want to die" are about funerals. */
const CRISIS_TOPIC_IDS = ['character-suicidal-thoughts', 'character-anxiety-despair'];

function listTopicIds(index: TopicIndex, query: TopicQuery): string[] {
  if (query.question.trim() === '') return [];
  if (detectSelfHarm(query.question)) return CRISIS_TOPIC_IDS;
  const matches = getMatcher(index)(query);
  const minScore = Math.max(MIN_LISTED_SCORE, MIN_SHARE_OF_BEST_SCORE * (matches[0]?.score ?? 0));
  return matches.filter(({ score }) => score >= minScore).map(({ topicId }) => topicId);
}

/** The topics closest to `text`, best first. */
export function useMatchingTopics(
  text: string,
  { previousQuestions, isPartial }: Pick<TopicQuery, 'previousQuestions' | 'isPartial'>,
): ContentState<CatalogEntry[]> {
  const language = useLanguage();
  const query = useMemo(
    () => ({
      question: text.slice(0, MAX_QUESTION_LENGTH),
      language,
      previousQuestions,
      isPartial,
    }),
    [text, language, previousQuestions, isPartial],
  );
  const content = useContents<[TopicIndex, CatalogEntry[]]>([
    getIndexPath(query),
    getCatalogPath(language),
  ]);
  return useMemo(
    () =>
      mapContent(content, ([index, catalog]) => selectTopics(catalog, listTopicIds(index, query))),
    [content, query],
  );
}
