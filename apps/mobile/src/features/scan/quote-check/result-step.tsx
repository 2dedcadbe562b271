import type { QuoteResult } from '@companion/contracts/quote-check';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Column, IconButton, Notice, Screen } from '../../../ui';
import { ResultView } from './result-view';

interface ResultStepProps {
  message: string;
  results: QuoteResult[];
  onEdit: () => void;
  onCheckAnother: () => void;
}

export function ResultStep({
  message,
  results,
  onEdit,
  onCheckAnother,
}: ResultStepProps): ReactNode {
  const { t } = useTranslation('scan/quote-check');
  return (
    <Screen
      title={t('title')}
      headerAction={<IconButton icon={Pencil} label={t('result.edit')} onPress={onEdit} />}
      footer={<Button label={t('result.checkAnother')} onPress={onCheckAnother} />}
    >
      {results[0]?.text !== message && (
        <Notice message={t(results.length > 1 ? 'result.severalParts' : 'result.onePart')} />
      )}
      <Column gap="xl">
        {results.map((result, index) => (
          <ResultView key={index} result={result} />
        ))}
      </Column>
    </Screen>
  );
}
