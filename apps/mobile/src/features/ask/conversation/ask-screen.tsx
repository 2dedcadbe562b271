import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import SquarePen from 'lucide-react-native/icons/square-pen';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDependencies } from '../../../ports/dependencies';
import { Button, EmptyState, IconButton, LoadingState, Row, spacing, TabScreen } from '../../../ui';
import { ConversationRow } from './conversation-row';
import { SuggestedQuestions } from './suggested-questions';
import { useConversations } from './use-conversations';

export function AskScreen(): ReactNode {
  const { t } = useTranslation(['ask/conversation', 'common']);
  const { cryptography } = useDependencies();
  const conversations = useConversations();
  const isEmpty = conversations?.length === 0;

  const footer = (
    <Row gap="sm">
      <Button
        icon={SquarePen}
        label={t('newQuestion')}
        onPress={() => router.push(`/conversation/${cryptography.createUuid()}`)}
        style={{ flex: 1 }}
      />
      <IconButton
        variant="secondary"
        icon={Phone}
        label={t('startCall')}
        onPress={() => router.push(`/call/${cryptography.createUuid()}`)}
      />
    </Row>
  );

  return (
    <TabScreen title={t('common:tabs.ask')} layout={isEmpty ? 'scroll' : 'bare'} footer={footer}>
      {!conversations && <LoadingState />}
      {isEmpty && (
        <>
          <EmptyState icon={MessageCircle} title={t('empty.title')} message={t('empty.message')} />
          <SuggestedQuestions
            onSelect={(suggestionId) =>
              router.push(`/conversation/${cryptography.createUuid()}?suggestionId=${suggestionId}`)
            }
          />
        </>
      )}
      {conversations && !isEmpty && (
        <FlashList
          data={conversations}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <ConversationRow conversation={item} />}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{ padding: spacing.lg }}
        />
      )}
    </TabScreen>
  );
}
