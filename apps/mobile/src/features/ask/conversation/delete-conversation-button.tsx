import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet, IconButton, useFailureToast } from '../../../ui';
import { useAnswerRequests } from './answer-requests';
import { useConversationRepository } from './use-conversations';

interface DeleteConversationButtonProps {
  conversationId: string;
  onBeforeDelete?: () => void;
}

export function DeleteConversationButton({
  conversationId,
  onBeforeDelete,
}: DeleteConversationButtonProps): ReactNode {
  const { t } = useTranslation(['ask/conversation', 'common']);
  const repository = useConversationRepository();
  const { stopRequest } = useAnswerRequests();
  const showFailure = useFailureToast();
  const [isConfirming, setIsConfirming] = useState(false);

  function deleteConversation(): void {
    stopRequest(conversationId);
    onBeforeDelete?.();
    repository.deleteConversation(conversationId).catch(showFailure);
  }

  return (
    <>
      <IconButton
        icon={Trash}
        color="textMuted"
        label={t('deletion.action')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('deletion.action')}
          message={t('deletion.message')}
          confirmLabel={t('common:delete')}
          onConfirm={deleteConversation}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
