import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DiscardGuard } from '../../ui';
import { useSavedCalculation, type CalculationKind } from './use-saved-calculation';

interface UnsavedCalculationGuardProps<Input> {
  kind: CalculationKind<Input>;
  /** `input` is undefined while the form is invalid. */
  calculation: { id: string; currency: string; input: Input | undefined };
  isEdited: boolean;
}

export function UnsavedCalculationGuard<Input>({
  kind,
  calculation,
  isEdited,
}: UnsavedCalculationGuardProps<Input>): ReactNode {
  const { t } = useTranslation(['calculators', 'common']);
  const isSaved = useSavedCalculation(kind, calculation) !== undefined;
  return (
    <DiscardGuard
      hasDraft={isEdited && !isSaved}
      texts={{
        title: t('discardTitle'),
        message: t('common:discard.message'),
        confirm: t('common:discard.confirm'),
      }}
    />
  );
}
