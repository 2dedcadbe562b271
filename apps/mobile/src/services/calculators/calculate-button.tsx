import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Button, Column, Text } from '../../ui';

interface CalculateButtonProps {
  errorMessage?: string;
  onPress: () => void;
}

export function CalculateButton({ errorMessage, onPress }: CalculateButtonProps): ReactNode {
  const { t } = useTranslation('calculators');
  return (
    <Column gap="sm">
      {errorMessage !== undefined && (
        <Text role="alert" variant="caption" color="danger" isCentered>
          {errorMessage}
        </Text>
      )}
      <Button
        label={t('calculate')}
        onPress={() => {
          // An AmountField shows its error only once it loses focus.
          Keyboard.dismiss();
          onPress();
        }}
      />
    </Column>
  );
}
