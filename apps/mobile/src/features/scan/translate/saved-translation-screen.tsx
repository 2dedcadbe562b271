import { useLocalSearchParams, useRouter } from 'expo-router';
import ScanText from 'lucide-react-native/icons/scan-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, LoadingState, Screen } from '../../../ui';
import { mapFromStoredTranslation, ScanMenu, ScanPhoto, useScan, type Scan } from '../history';
import { TranslationView } from './translation-view';

export function SavedTranslationScreen(): ReactNode {
  const { t } = useTranslation('scan/translate');
  const router = useRouter();
  const { scanId } = useLocalSearchParams<{ scanId: string }>();
  const scan = useScan(scanId);
  return (
    <Screen
      title={t('result.title')}
      headerAction={
        scan && <ScanMenu scan={scan} onDeleted={() => router.dismissTo('/scan-history')} />
      }
    >
      {scan === undefined ? <LoadingState /> : <SavedTranslation scan={scan} />}
    </Screen>
  );
}

function SavedTranslation({ scan }: { scan: Scan | null }): ReactNode {
  const { t } = useTranslation('scan/translate');
  const router = useRouter();
  if (scan?.kind !== 'translate' || !scan.targetLang) {
    return (
      <EmptyState icon={ScanText} title={t('result.missing')}>
        <Button label={t('result.scanAnother')} onPress={() => router.replace('/translate')} />
      </EmptyState>
    );
  }
  return (
    <>
      <TranslationView
        translation={mapFromStoredTranslation(scan.details)}
        language={scan.targetLang}
      />
      <ScanPhoto scan={scan} />
    </>
  );
}
