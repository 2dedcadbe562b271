import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../ui';
import { RestoreSheet } from './restore-sheet';

export function RestoreButton(): ReactNode {
  const { t } = useTranslation('settings/backup');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button variant="plain" label={t('restore.title')} onPress={() => setIsOpen(true)} />
      {isOpen && <RestoreSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}
