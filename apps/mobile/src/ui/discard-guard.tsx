import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from './confirm-sheet';

interface DiscardGuardProps {
  hasDraft: boolean;
  /** Replaces the texts about an unsent message. */
  texts?: { title: string; message: string; confirm: string };
}

/** Asks before the user leaves a screen that holds unsaved work. */
export function DiscardGuard({ hasDraft, texts }: DiscardGuardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  usePreventRemove(hasDraft, ({ data }) => setBlockedAction(data.action));

  if (!blockedAction) return null;
  const { title, message, confirm } = texts ?? t('discard', { returnObjects: true });
  return (
    <ConfirmSheet
      title={title}
      message={message}
      confirmLabel={confirm}
      onConfirm={() => navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(undefined)}
    />
  );
}
