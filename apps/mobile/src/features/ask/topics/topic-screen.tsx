import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ContentPlaceholder } from '../../../services/content';
import { Row, Screen } from '../../../ui';
import { AnswerActions, AnswerView, ShareAnswerButton } from '../conversation';
import { EnglishNotice } from './english-notice';
import { TopicBookmarkButton } from './topic-bookmark-button';
import { useTopicAnswer } from './topic-content';

export function TopicScreen(): ReactNode {
  const { t } = useTranslation('ask/topics');
  const { topicId } = useLocalSearchParams<{ topicId: string }>();
  const content = useTopicAnswer(topicId);
  if (content.status !== 'ready') {
    return (
      <Screen title={t('title')}>
        <ContentPlaceholder state={content} />
      </Screen>
    );
  }

  const answer = content.value;
  if (!answer) return <Redirect href="/topics" />;
  const headerAction = (
    <Row gap="none">
      <TopicBookmarkButton topicId={topicId} />
      <ShareAnswerButton answer={answer} />
    </Row>
  );
  return (
    <Screen title={t('title')} headerAction={headerAction}>
      <EnglishNotice answer={answer} />
      <AnswerView answer={answer} />
      <AnswerActions message={{ text: answer.summary, sections: answer, viaVoice: false }} />
    </Screen>
  );
}
