import { useRouter } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DiscardGuard, ListGroup, Screen, SwitchRow } from '../../../ui';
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

function CorrectionForm({ scan, result: { label, manufacturerAnswer } }: SavedResult): ReactNode {
  const { t } = useTranslation('scan/halal');
  const router = useRouter();
  const repository = useScanRepository();
  const [isWholeList, setIsWholeList] = useState(false);
  const form = useIngredientsForm({
    initialText: label.text,
    createResult: (text) => createHalalResult(correctLabel(label, text, isWholeList)),
    saveResult,
  });

  async function saveResult(result: HalalResult): Promise<void> {
    await repository.updateScan(scan.id, createScanContent({ ...result, manufacturerAnswer }));
    router.dismissTo(`/halal/result/${scan.id}`);
  }

  return (
    <Screen layout="form" title={t('text.correct')} footer={<CheckIngredientsButton form={form} />}>
      <IngredientsField form={form} />
      {isPartialReading(label) && (
        <ListGroup>
          <SwitchRow title={t('form.wholeList')} isOn={isWholeList} onChange={setIsWholeList} />
        </ListGroup>
      )}
      <ScanPhoto scan={scan} />
      <DiscardGuard hasDraft={form.hasUnsavedText} />
    </Screen>
  );
}
