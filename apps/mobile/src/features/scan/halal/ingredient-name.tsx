import type { IngredientAssessment } from '@companion/halal/ingredient-assessment';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Text } from '../../../ui';
import { LabelText } from './label-text';

/** The printed name and, for an additive, its code, standard name and origin. */
export function IngredientName({ name, status, additive }: IngredientAssessment): ReactNode {
  const { t } = useTranslation('scan/halal');
  return (
    <Column gap="none" align="flex-start">
      <LabelText variant={status === 'halal' ? 'label' : 'heading'} text={name} />
      {additive && (
        <>
          <Text variant="caption" color="textMuted" language="en">
            {name.includes(additive.code) ? additive.name : `${additive.name} (${additive.code})`}
          </Text>
          <Text variant="caption" color="textMuted">
            {t(`origins.${additive.origin}`)}
          </Text>
        </>
      )}
    </Column>
  );
}
