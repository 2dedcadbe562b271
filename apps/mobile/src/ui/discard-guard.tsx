import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from './confirm-sheet';

interface DiscardGuardProps {
  hasDraft: boolean;
  /** A namespace with its own `discard` texts. */
  namespace?: string;
}

/** Asks before the user leaves a screen that holds unsaved work. */
export function DiscardGuard({ hasDraft, namespace }: DiscardGuardProps): ReactNode {
  const { t } = useTranslation(namespace);
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  usePreventRemove(hasDraft, ({ data }) => setBlockedAction(data.action));

  if (!blockedAction) return null;
  return (
    <ConfirmSheet
      title={t('discard.title')}
      message={t('discard.message')}
      confirmLabel={t('discard.confirm')}
      onConfirm={() => navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(undefined)}
    />
  );
}
