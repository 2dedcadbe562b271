import type { Answer } from '@companion/contracts/chat';
import { Redirect, useLocalSearchParams } from 'expo-router';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDependencies } from '../../../ports/dependencies';
import { ContentPlaceholder } from '../../../services/content';
import { IconButton, Row, Screen, useFailureToast } from '../../../ui';
import { AnswerActions, AnswerView, useAnswerFormatter } from '../conversation';
import { EnglishNotice } from './english-notice';
import { TopicBookmarkButton } from './topic-bookmark-button';
import { useTopicAnswer } from './topic-content';

function ShareButton({ answer }: { answer: Answer }): ReactNode {
  const { t } = useTranslation();
  const { sharing } = useDependencies();
  const formatAnswer = useAnswerFormatter();
  const showFailure = useFailureToast();
  return (
    <IconButton
      icon={Share2}
      label={t('share')}
      onPress={() => void sharing.shareText(formatAnswer(answer)).catch(showFailure)}
    />
  );
}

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
      <ShareButton answer={answer} />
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
