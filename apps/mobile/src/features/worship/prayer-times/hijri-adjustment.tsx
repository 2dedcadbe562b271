import { MAX_HIJRI_ADJUSTMENT_DAYS } from '@companion/prayer/hijri-date';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSetting } from '../../../services/preferences';
import { ListGroup, Section, StepperRow, Text } from '../../../ui';
import { formatSignedNumber } from './format-signed-number';
import { hijriAdjustmentSetting } from './prayer-settings';
import { useHijriLabels } from './use-hijri-labels';
import { useIslamicDay } from './use-prayer-day';

export function HijriAdjustment(): ReactNode {
  const { t } = useTranslation('worship/prayer-times');
  const [adjustmentDays, setAdjustmentDays] = useSetting(hijriAdjustmentSetting);
  const { formatHijriDate } = useHijriLabels();
  const islamicDay = useIslamicDay();
  return (
    <Section title={t('settings.hijri')}>
      <ListGroup>
        <StepperRow
          value={adjustmentDays}
          min={-MAX_HIJRI_ADJUSTMENT_DAYS}
          max={MAX_HIJRI_ADJUSTMENT_DAYS}
          decreaseLabel={t('settings.hijriEarlier')}
          increaseLabel={t('settings.hijriLater')}
          onChange={setAdjustmentDays}
        >
          <Text variant="label">{formatHijriDate(islamicDay)}</Text>
          <Text variant="caption" color="textMuted">
            {t('settings.hijriAdjustment', { days: formatSignedNumber(adjustmentDays) })}
          </Text>
        </StepperRow>
      </ListGroup>
      <Text variant="caption" color="textMuted">
        {t('settings.hijriHint')}
      </Text>
    </Section>
  );
}
