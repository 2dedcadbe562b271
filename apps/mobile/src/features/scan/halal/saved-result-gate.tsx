import { useLocalSearchParams, useRouter } from 'expo-router';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, LoadingState, Screen } from '../../../ui';
import { useScan, type Scan } from '../history';
import { mapFromStoredHalalResult, type HalalResult } from './halal-result';

export interface SavedResult {
  scan: Scan;
  result: HalalResult;
}

/** Loads the result that the route's `scanId` names, and shows the loading and missing states. */
export function SavedResultGate({
  children,
}: {
  children: (savedResult: SavedResult) => ReactNode;
}): ReactNode {
  const { t } = useTranslation('scan/halal');
  const router = useRouter();
  const { scanId } = useLocalSearchParams<{ scanId: string }>();
  const scan = useScan(scanId);
  if (scan?.kind === 'halal')
    return children({ scan, result: mapFromStoredHalalResult(scan.details) });

  return (
    <Screen title={t('result.title')}>
      {scan === undefined ? (
        <LoadingState />
      ) : (
        <EmptyState icon={ScanBarcode} title={t('result.missing')}>
          <Button label={t('result.checkAnother')} onPress={() => router.dismissTo('/halal')} />
        </EmptyState>
      )}
    </Screen>
  );
}
