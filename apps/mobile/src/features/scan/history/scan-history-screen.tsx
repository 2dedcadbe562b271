import { FlashList } from '@shopify/flash-list';
import { useRouter } from 'expo-router';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLiveQuery } from '../../../database/use-live-query';
import { Button, EmptyState, LoadingState, Screen, spacing } from '../../../ui';
import { ScanRow } from './scan-row';
import { useScanRepository } from './use-scans';

export function ScanHistoryScreen(): ReactNode {
  const { t } = useTranslation('scan/history');
  return (
    <Screen title={t('history.title')} layout="bare">
      <ScanList />
    </Screen>
  );
}

function ScanList(): ReactNode {
  const { t } = useTranslation('scan/history');
  const router = useRouter();
  const scans = useLiveQuery(useScanRepository().queryScans());

  if (!scans) return <LoadingState />;
  if (scans.length === 0) {
    return (
      <EmptyState
        icon={ScanLine}
        title={t('history.emptyTitle')}
        message={t('history.emptyMessage')}
      >
        <Button label={t('history.start')} onPress={() => router.dismissTo('/scan')} />
      </EmptyState>
    );
  }
  return (
    <FlashList
      data={scans}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <ScanRow scan={item} />}
      contentContainerStyle={{ padding: spacing.lg }}
    />
  );
}
