import { useRouter } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Switch } from 'react-native';
import { useUnistyles } from 'react-native-unistyles';
import { Column, DiscardGuard, Row, Screen, Text } from '../../../ui';
import { ScanPhoto, useScanRepository } from '../history';
import {
  correctLabel,
  createHalalResult,
  createScanContent,
  isPartialReading,
  type HalalResult,
} from './halal-result';
import { CheckIngredientsButton, IngredientsField } from './ingredients-form';
import { SavedResultGate, type SavedResult } from './saved-result-gate';
import { useIngredientsForm } from './use-ingredients-form';

export function CorrectionScreen(): ReactNode {
  return <SavedResultGate>{(savedResult) => <CorrectionForm {...savedResult} />}</SavedResultGate>;
}

function CorrectionForm({ scan, result: { label } }: SavedResult): ReactNode {
  const { t } = useTranslation('scan/halal');
  const { theme } = useUnistyles();
  const router = useRouter();
  const repository = useScanRepository();
  const [isWholeList, setIsWholeList] = useState(false);
  const form = useIngredientsForm({
    initialText: label.text,
    createResult: (text) => createHalalResult(correctLabel(label, text, isWholeList)),
    saveResult,
  });

  async function saveResult(result: HalalResult): Promise<void> {
    await repository.updateScan(scan.id, createScanContent(result));
    router.dismissTo(`/halal/result/${scan.id}`);
  }

  return (
    <Screen layout="form" title={t('text.correct')} footer={<CheckIngredientsButton form={form} />}>
      <IngredientsField form={form} />
      {isPartialReading(label) && (
        <Row>
          <Column fills>
            <Text variant="label">{t('form.wholeList')}</Text>
          </Column>
          <Switch
            aria-label={t('form.wholeList')}
            value={isWholeList}
            trackColor={{ false: theme.colors.textMuted, true: theme.colors.primary }}
            onValueChange={setIsWholeList}
          />
        </Row>
      )}
      <ScanPhoto scan={scan} />
      <DiscardGuard hasDraft={form.hasUnsavedText} />
    </Screen>
  );
}
