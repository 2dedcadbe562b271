import { router } from 'expo-router';
import Phone from 'lucide-react-native/icons/phone';
import { useDeferredValue, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDependencies } from '../../../ports/dependencies';
import type { Photo } from '../../../ports/photos';
import { Column, IconButton, TabScreen } from '../../../ui';
import { CalculatorsSection } from '../../worship/calculations';
import { GuidesSection } from '../../worship/guides';
import { SubjectsSection } from '../topics';
import { Composer } from './composer';
import { ConversationsSection } from './conversations-section';
import { EMPTY_DRAFT } from './draft';
import { DraftMatches } from './draft-matches';
import { useQuestionActions } from './use-question-actions';

export function AskScreen(): ReactNode {
  const { t } = useTranslation(['ask/conversation', 'common']);
  const { cryptography } = useDependencies();
  const { sendQuestion } = useQuestionActions();
  const [draft, setDraft] = useState(EMPTY_DRAFT);
  const searchText = useDeferredValue(draft.text.trim());

  async function startConversation(text: string, photo?: Photo): Promise<void> {
    const conversationId = cryptography.createUuid();
    await sendQuestion(conversationId, text, photo);
    router.push(`/conversation/${conversationId}`);
  }

  const callButton = (
    <IconButton
      variant="secondary"
      icon={Phone}
      label={t('startCall')}
      onPress={() => router.push(`/call/${cryptography.createUuid()}`)}
    />
  );

  return (
    <TabScreen title={t('common:tabs.ask')} layout="form" headerAction={callButton}>
      <Column gap="sm">
        <Composer draft={draft} onDraftChange={setDraft} onSend={startConversation} />
      </Column>
      {searchText === '' ? (
        <>
          <ConversationsSection onSendSuggestion={startConversation} />
          <SubjectsSection />
          <GuidesSection />
          <CalculatorsSection />
        </>
      ) : (
        <DraftMatches text={searchText} />
      )}
    </TabScreen>
  );
}
