import { FlashList } from '@shopify/flash-list';
import { useRouter } from 'expo-router';
import ScanLine from 'lucide-react-native/icons/scan-line';
import SearchX from 'lucide-react-native/icons/search-x';
import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLiveQuery } from '../../../database/use-live-query';
import { Button, EmptyState, LoadingState, Screen, SearchField } from '../../../ui';
import { ScanRow } from './scan-row';
import { createScanSearch } from './scan-search';
import { useScanRepository } from './use-scans';

export function ScanHistoryScreen(): ReactNode {
  const { t } = useTranslation('scan/history');
  return (
    <Screen title={t('history.title')} layout="fixed">
      <ScanList />
    </Screen>
  );
}

function ScanList(): ReactNode {
  const { t } = useTranslation('scan/history');
  const router = useRouter();
  const scans = useLiveQuery(useScanRepository().queryScans());
  const [query, setQuery] = useState('');
  const searchScans = useMemo(() => createScanSearch(scans ?? []), [scans]);
  const matchingScans = searchScans(useDeferredValue(query));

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
    <>
      <SearchField label={t('history.search')} value={query} onChangeText={setQuery} />
      {matchingScans.length === 0 ? (
        <EmptyState
          icon={SearchX}
          title={t('history.notFound')}
          message={t('history.notFoundHint')}
        />
      ) : (
        <FlashList
          data={matchingScans}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <ScanRow scan={item} />}
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
        />
      )}
    </>
  );
}
