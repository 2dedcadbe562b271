import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet, useFailureToast } from '../../ui';
import type { Mosque } from './collections';
import { useDisplayName } from './mosque-name';
import { useMosqueRepository } from './use-mosque-repository';

interface DeleteMosqueSheetProps {
  mosque: Mosque;
  onClose: () => void;
}

export function DeleteMosqueSheet({ mosque, onClose }: DeleteMosqueSheetProps): ReactNode {
  const { t } = useTranslation('mosque-builder');
  const repository = useMosqueRepository();
  const showFailure = useFailureToast();
  const name = useDisplayName(mosque.name);
  return (
    <ConfirmSheet
      title={t('delete.title')}
      message={t('delete.message', { name })}
      confirmLabel={t('delete.confirm')}
      onConfirm={() => void repository.deleteMosque(mosque.id).catch(showFailure)}
      onClose={onClose}
    />
  );
}
