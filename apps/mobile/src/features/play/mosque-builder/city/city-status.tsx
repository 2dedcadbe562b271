import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Text, useAnnouncement } from '../../../../ui';
import { PLOTS } from '../city-plan';
import type { City } from './use-city';

export function CityStatus({ city: { mosques, draftCount, isMoving } }: { city: City }): ReactNode {
  const { t } = useTranslation('play/mosque-builder');
  useAnnouncement(isMoving ? t('city.choosePlot') : undefined);

  function getMessage(): string {
    if (isMoving) return t('city.choosePlot');
    if (mosques.length + draftCount === 0) return t('city.empty');
    return t('city.progress', { built: mosques.length, total: PLOTS.length });
  }

  return (
    <Column gap="none" fills>
      <Text variant="caption" weight="medium" isCentered>
        {getMessage()}
      </Text>
      {draftCount > 0 && !isMoving && (
        <Text variant="micro" color="textMuted" isCentered>
          {t('city.drafts', { drafts: draftCount })}
        </Text>
      )}
    </Column>
  );
}
