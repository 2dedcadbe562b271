import type { Calculation } from '@companion/calculators/calculation';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecordStore } from '../../database/records';
import { Button, Column, ConfirmSheet, useFailureToast } from '../../ui';
import { createCalculationParams } from './calculation-params';
import { useSavedCalculation, type CalculationKind } from './use-saved-calculation';

interface SavedCalculationActionsProps<Input> {
  kind: CalculationKind<Input>;
  calculation: Calculation<Input>;
  formRoute: '/zakat' | '/inheritance';
}

/** Renders nothing until `calculation` is saved. */
export function SavedCalculationActions<Input>({
  kind,
  calculation,
  formRoute,
}: SavedCalculationActionsProps<Input>): ReactNode {
  const { t } = useTranslation(['calculators', 'common']);
  const store = useRecordStore(kind);
  const showFailure = useFailureToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const isSaved = useSavedCalculation(kind, calculation) !== undefined;

  if (!isSaved) return null;
  return (
    <Column gap="sm">
      <Button
        variant="secondary"
        label={t('reuse')}
        onPress={() =>
          router.push({ pathname: formRoute, params: createCalculationParams(calculation) })
        }
      />
      <Button variant="plain" label={t('delete.action')} onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmSheet
          title={t('delete.action')}
          message={t('delete.message')}
          confirmLabel={t('common:delete')}
          onConfirm={() =>
            void store.deleteRecord(calculation.id).then(() => router.back(), showFailure)
          }
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Column>
  );
}
