import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../ui';

export function BackupRow(): ReactNode {
  const { t } = useTranslation('settings/backup');
  return (
    <ListRow
      icon={Archive}
      title={t('title')}
      subtitle={t('subtitle')}
      onPress={() => router.push('/backup')}
    />
  );
}
