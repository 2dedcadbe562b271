import { router, useLocalSearchParams } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DiscardGuard, EmptyState, IconButton, LoadingState, Row, Screen } from '../../../ui';
import { useAnswerRequests } from './answer-requests';
import { Composer } from './composer';
import { ConversationSupportCard } from './conversation-support-card';
import { DeleteConversationButton } from './delete-conversation-button';
import { EMPTY_DRAFT, hasContent } from './draft';
import { MessageList } from './message-list';
import { SuggestedQuestions } from './suggested-questions';
import { TopicSuggestions } from './topic-suggestions';
import { useMessages } from './use-conversations';
import { useQuestionActions } from './use-question-actions';

export function ConversationScreen(): ReactNode {
  const { t } = useTranslation(['ask/conversation', 'common']);
  const { conversationId, draft: initialText = '' } = useLocalSearchParams<{
    conversationId: string;
    draft?: string;
  }>();
  const messages = useMessages(conversationId);
  const { requests, stopRequest } = useAnswerRequests();
  const { sendQuestion } = useQuestionActions();
  const [draft, setDraft] = useState({ ...EMPTY_DRAFT, text: initialText });
  const [isDeleted, setIsDeleted] = useState(false);
  const isEmpty = messages?.length === 0;
  const isAnswering = requests[conversationId]?.status === 'pending';

  // In an effect, so that DiscardGuard has released the screen first.
  useEffect(() => {
    if (isDeleted) router.dismissTo('/ask');
  }, [isDeleted]);

  const headerAction = (
    <Row gap="none">
      <IconButton
        icon={Phone}
        label={t('startCall')}
        isDisabled={isAnswering}
        onPress={() => router.push(`/call/${conversationId}`)}
      />
      {!isEmpty && (
        <DeleteConversationButton
          conversationId={conversationId}
          onBeforeDelete={() => setIsDeleted(true)}
        />
      )}
    </Row>
  );
  const footer = (
    <>
      <TopicSuggestions text={draft.text} />
      <Composer
        draft={draft}
        onDraftChange={setDraft}
        onSend={(text, photo) => sendQuestion(conversationId, text, photo)}
        onStop={isAnswering ? () => stopRequest(conversationId) : undefined}
      />
      <DiscardGuard hasDraft={hasContent(draft) && !isDeleted} />
    </>
  );

  return (
    <Screen
      title={t('common:tabs.ask')}
      layout={isEmpty ? 'scroll' : 'bare'}
      headerAction={headerAction}
      footer={footer}
    >
      {!messages && <LoadingState />}
      {isEmpty && (
        <>
          <EmptyState icon={MessageCircle} title={t('prompt')} message={t('empty.message')} />
          <SuggestedQuestions onSend={(text) => sendQuestion(conversationId, text)} />
        </>
      )}
      {messages && <ConversationSupportCard messages={messages} />}
      {messages && !isEmpty && <MessageList messages={messages} />}
    </Screen>
  );
}
