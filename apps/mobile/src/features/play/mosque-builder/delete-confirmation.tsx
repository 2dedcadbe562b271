import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Text, useFailureToast } from '../../../ui';
import type { Mosque } from './collections';
import { useDisplayName } from './mosque-name';
import { useMosqueRepository } from './use-mosque-repository';

interface DeleteConfirmationProps {
  mosque: Mosque;
  onClose: () => void;
}

/** The content of a sheet. */
export function DeleteConfirmation({ mosque, onClose }: DeleteConfirmationProps): ReactNode {
  const { t } = useTranslation(['play/mosque-builder', 'common']);
  const repository = useMosqueRepository();
  const showFailure = useFailureToast();
  const name = useDisplayName(mosque.name);
  return (
    <>
      <Text>{t('delete.message', { name })}</Text>
      <Button
        variant="danger"
        label={t('delete.confirm')}
        onPress={() => void repository.deleteMosque(mosque.id).catch(showFailure).then(onClose)}
      />
      <Button variant="plain" label={t('common:cancel')} onPress={onClose} />
    </>
  );
}
