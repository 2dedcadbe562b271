import { router } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { formatDate } from '../../../i18n/format-date';
import { useLanguage } from '../../../i18n/language-context';
import { detectScriptLanguage } from '../../../i18n/languages';
import { ListRow, Row, Spinner } from '../../../ui';
import { useAnswerRequests } from './answer-requests';
import type { Conversation } from './collections';
import { DeleteConversationButton } from './delete-conversation-button';

export function ConversationRow({ conversation }: { conversation: Conversation }): ReactNode {
  const language = useLanguage();
  const { id, title, updatedAt } = conversation;
  const isAnswering = useAnswerRequests().requests[id]?.status === 'pending';
  return (
    <Row gap="none">
      <ListRow
        icon={MessageCircle}
        title={title}
        titleLanguage={detectScriptLanguage(title, language)}
        subtitle={formatDate(updatedAt, language)}
        trailing={isAnswering ? <Spinner /> : null}
        onPress={() => router.push(`/conversation/${id}`)}
        style={{ flex: 1 }}
      />
      <DeleteConversationButton conversationId={id} />
    </Row>
  );
}
