import { router } from 'expo-router';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../ui';

export function StorageRow(): ReactNode {
  const { t } = useTranslation('settings/storage');
  return (
    <ListRow
      icon={HardDrive}
      title={t('title')}
      subtitle={t('subtitle')}
      onPress={() => router.push('/storage')}
    />
  );
}
