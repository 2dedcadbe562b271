import { detectSelfHarm } from '@companion/moderation/self-harm';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RequestErrorNotice } from '../../../services/requests';
import { Button, Column, Notice, useFailureToast } from '../../../ui';
import { useSubjectMatcher } from './feature-cards/subject-matcher';
import { AnswerProgress } from './answer-progress';
import { useAnswerRequests } from './answer-requests';
import { AssistantMessage } from './assistant-message';
import type { Message } from './collections';
import { FeatureCardView } from './feature-cards/feature-card-view';
import { findFeatureCard } from './feature-cards/find-feature-card';
import { RelatedTopics } from './related-topics';
import type { Turn } from './turns';
import { useQuestionActions } from './use-question-actions';
import { UserMessage } from './user-message';

interface RequestStatusProps {
  question: Message;
  isAnsweredByCard: boolean;
}

/** Shown below a question without a reply: its progress, its error, or a way to ask. */
function RequestStatus({ question, isAnsweredByCard }: RequestStatusProps): ReactNode {
  const { t } = useTranslation(['ask/conversation', 'common']);
  const { requestAnswer } = useQuestionActions();
  const request = useAnswerRequests().requests[question.conversationId];
  const requestReply = (): void => requestAnswer(question.conversationId, question.id);

  if (request?.questionId === question.id) {
    if (request.status === 'pending') return <AnswerProgress {...request.partialAnswer} />;
    if (request.code === 'consent_required' && detectSelfHarm(question.text)) {
      return (
        <Button
          variant="secondary"
          icon={MessageCircle}
          label={t('talkToCompanion')}
          onPress={requestReply}
        />
      );
    }
    return (
      <RequestErrorNotice
        code={request.code}
        retryTime={request.retryTime}
        onRetry={requestReply}
      />
    );
  }
  const buttonProps = { isDisabled: request?.status === 'pending', onPress: requestReply };
  return isAnsweredByCard ? (
    <Button variant="secondary" icon={MessageCircle} label={t('askCompanion')} {...buttonProps} />
  ) : (
    <Notice message={t('status.unanswered')}>
      <Button label={t('common:retry')} {...buttonProps} />
    </Notice>
  );
}

/** Sends again a question that the library answered, or whose answer could not be verified. */
function ResendButton({ question, reply }: { question: Message; reply?: Message }): ReactNode {
  const { t } = useTranslation(['ask/conversation', 'common']);
  const { sendQuestion } = useQuestionActions();
  const showFailure = useFailureToast();
  const { isFromLibrary, isIncomplete } = reply?.sections ?? {};
  if (!isFromLibrary && !isIncomplete) return null;
  return (
    <Button
      variant="secondary"
      icon={MessageCircle}
      label={t(isFromLibrary ? 'askCompanion' : 'common:retry')}
      onPress={() => void sendQuestion(question.conversationId, question.text).catch(showFailure)}
    />
  );
}

export function TurnView({ turn, isLast }: { turn: Turn; isLast: boolean }): ReactNode {
  const { question, replies } = turn;
  const matchSubject = useSubjectMatcher();
  const card = useMemo(
    () => question && findFeatureCard(question, matchSubject),
    [question, matchSubject],
  );
  const replyViews = replies.map((reply) => <AssistantMessage key={reply.id} message={reply} />);
  if (!question) return <Column gap="lg">{replyViews}</Column>;

  const showsSearchResults = replies.at(-1)?.sections?.isIncomplete === true;
  const isUnanswered = replies.length === 0;
  const isAnsweredByCard = card !== undefined && card.role !== 'offer';
  return (
    <Column gap="lg">
      <UserMessage message={question} />
      {card && <FeatureCardView card={card} />}
      {replyViews}
      {isUnanswered && <RequestStatus question={question} isAnsweredByCard={isAnsweredByCard} />}
      {isLast && <ResendButton question={question} reply={replies.at(-1)} />}
      {(isLast || isUnanswered) && !isAnsweredByCard && !showsSearchResults && (
        <RelatedTopics turn={turn} />
      )}
    </Column>
  );
}
