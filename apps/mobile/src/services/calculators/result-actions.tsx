import type { Calculation } from '@companion/calculators/calculation';
import Check from 'lucide-react-native/icons/check';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecordStore } from '../../database/records';
import { useDependencies } from '../../ports/dependencies';
import { Button, Column, IconButton, Row, useFailureToast } from '../../ui';
import { useSavedCalculation, type CalculationKind } from './use-saved-calculation';

interface ResultActionsProps<Input> {
  kind: CalculationKind<Input>;
  calculation: Required<Calculation<Input>>;
  shareText: string;
}

export function ResultActions<Input>({
  kind,
  calculation,
  shareText,
}: ResultActionsProps<Input>): ReactNode {
  const { t } = useTranslation(['calculators', 'common']);
  const { sharing } = useDependencies();
  const showFailure = useFailureToast();
  const store = useRecordStore(kind);
  const isSaved = useSavedCalculation(kind, calculation)?.school === calculation.school;
  return (
    <Row gap="sm">
      <Column fills>
        <Button
          label={isSaved ? t('saved') : t('common:save')}
          icon={isSaved ? Check : undefined}
          isDisabled={isSaved}
          onPress={() => void store.saveRecord(calculation.id, calculation).catch(showFailure)}
        />
      </Column>
      <IconButton
        variant="secondary"
        icon={Share2}
        label={t('common:share')}
        onPress={() => void sharing.shareText(shareText).catch(showFailure)}
      />
    </Row>
  );
}
