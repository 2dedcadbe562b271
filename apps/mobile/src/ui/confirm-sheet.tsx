import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './button';
import { Sheet } from './sheet';
import { Text } from './text';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
  /** Called on cancel, and also before `onConfirm`. */
  onClose: () => void;
}

/** Asks before a destructive action. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  onConfirm,
  onClose,
}: ConfirmSheetProps): ReactNode {
  const { t } = useTranslation();

  function handleConfirm(): void {
    onClose();
    onConfirm();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <Text>{message}</Text>
      <Button variant="danger" label={confirmLabel} onPress={handleConfirm} />
      <Button variant="plain" label={t('cancel')} onPress={onClose} />
    </Sheet>
  );
}
