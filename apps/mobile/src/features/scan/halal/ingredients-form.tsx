import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Column, Text, TextField } from '../../../ui';
import type { IngredientsForm } from './use-ingredients-form';

export function IngredientsField({ form }: { form: IngredientsForm }): ReactNode {
  const { t } = useTranslation('scan/halal');
  return (
    <Column gap="sm">
      <TextField
        multiline
        label={t('form.label')}
        placeholder={t('form.placeholder')}
        value={form.text}
        errorMessage={form.errorMessage}
        autoCapitalize="none"
        autoCorrect={false}
        onChangeText={form.changeText}
        style={{ minHeight: 160, maxHeight: 260 }}
      />
      <Text variant="caption" color="textMuted">
        {t('form.hint')}
      </Text>
    </Column>
  );
}

export function CheckIngredientsButton({ form }: { form: IngredientsForm }): ReactNode {
  const { t } = useTranslation('scan/halal');
  return <Button label={t('form.check')} isLoading={form.isSaving} onPress={form.submitText} />;
}
