import { router, useLocalSearchParams } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Photo } from '../../../ports/photos';
import { EmptyState, IconButton, LoadingState, Row, Screen, useFailureToast } from '../../../ui';
import { Composer } from './composer';
import { DeleteConversationButton } from './delete-conversation-button';
import { MessageList } from './message-list';
import { RequestStatus } from './request-status';
import { SuggestedQuestions, SUGGESTIONS } from './suggested-questions';
import { useAnswerRequest } from './use-answer-request';
import { useConversationRepository, useMessages } from './use-conversations';

export function ConversationScreen(): ReactNode {
  const { t } = useTranslation(['ask/conversation', 'common']);
  const { conversationId, suggestionId } = useLocalSearchParams<{
    conversationId: string;
    suggestionId?: string;
  }>();
  const repository = useConversationRepository();
  const messages = useMessages(conversationId);
  const request = useAnswerRequest(conversationId);
  const showFailure = useFailureToast();
  const isEmpty = messages?.length === 0;

  async function sendQuestion(text: string, photo?: Photo): Promise<void> {
    await repository.addMessage({ conversationId, role: 'user', text, photo });
    request.start();
  }

  const sendSuggestion = useEffectEvent((id: (typeof SUGGESTIONS)[number]['id']) => {
    router.setParams({ suggestionId: undefined });
    sendQuestion(t(`suggestions.${id}`)).catch(showFailure);
  });

  useEffect(() => {
    const suggestion = SUGGESTIONS.find(({ id }) => id === suggestionId);
    if (isEmpty && suggestion) sendSuggestion(suggestion.id);
  }, [isEmpty, suggestionId]);

  function leaveConversation(): void {
    request.reset();
    router.dismissTo('/ask');
  }

  const isAnswering = request.state.status === 'pending';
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
          onBeforeDelete={leaveConversation}
        />
      )}
    </Row>
  );

  return (
    <Screen
      title={t('common:tabs.ask')}
      layout={isEmpty ? 'scroll' : 'bare'}
      headerAction={headerAction}
      footer={<Composer isAnswering={isAnswering} onSend={sendQuestion} onStop={request.reset} />}
    >
      {!messages && <LoadingState />}
      {isEmpty && (
        <>
          <EmptyState icon={MessageCircle} title={t('prompt')} message={t('empty.message')} />
          <SuggestedQuestions onSelect={(id) => router.setParams({ suggestionId: id })} />
        </>
      )}
      {messages && !isEmpty && (
        <MessageList messages={messages} unansweredFooter={<RequestStatus request={request} />} />
      )}
    </Screen>
  );
}
