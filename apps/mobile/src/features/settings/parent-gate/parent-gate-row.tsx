import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../ui';

export function ParentGateRow(): ReactNode {
  const { t } = useTranslation('settings/parent-gate');
  return (
    <ListRow
      icon={Lock}
      title={t('title')}
      subtitle={t('subtitle')}
      onPress={() => router.push('/parent-gate')}
    />
  );
}
