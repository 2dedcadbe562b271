import { CALCULATION_METHODS, type CalculationMethod } from '@companion/prayer/calculation-methods';
import { getCalendarDate } from '@companion/prayer/calendar-date';
import { MAX_HIJRI_ADJUSTMENT_DAYS } from '@companion/prayer/hijri-date';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../../i18n/language-context';
import { locationSetting } from '../../../services/location';
import { useSetting, useSettingValue } from '../../../services/preferences';
import {
  Card,
  Column,
  IconButton,
  Notice,
  OptionList,
  Row,
  Screen,
  Section,
  Text,
} from '../../../ui';
import { useCurrentMinute } from '../../../ui/use-current-minute';
import { hijriAdjustmentSetting, methodSetting } from './prayer-settings';
import { useHijriLabel } from './use-hijri-label';

/** Keeps a sign to the left of its number in right-to-left text. */
const LEFT_TO_RIGHT_MARK = '\u200e';

function HijriAdjustment(): ReactNode {
  const { t } = useTranslation('worship/prayer-times');
  const language = useLanguage();
  const [adjustmentDays, setAdjustmentDays] = useSetting(hijriAdjustmentSetting);
  const timeZone = useSettingValue(locationSetting)?.timeZone;
  const hijriLabel = useHijriLabel(getCalendarDate(useCurrentMinute(), timeZone));
  const days = `${LEFT_TO_RIGHT_MARK}${adjustmentDays > 0 ? '+' : ''}${adjustmentDays.toLocaleString(language)}`;
  return (
    <Card>
      <Row>
        <IconButton
          variant="secondary"
          icon={Minus}
          label={t('settings.hijriEarlier')}
          isDisabled={adjustmentDays <= -MAX_HIJRI_ADJUSTMENT_DAYS}
          onPress={() => setAdjustmentDays(adjustmentDays - 1)}
        />
        <Column gap="none" fills>
          <Text variant="label" isCentered>
            {hijriLabel}
          </Text>
          <Text variant="caption" color="textMuted" isCentered>
            {t('settings.hijriAdjustment', { days })}
          </Text>
        </Column>
        <IconButton
          variant="secondary"
          icon={Plus}
          label={t('settings.hijriLater')}
          isDisabled={adjustmentDays >= MAX_HIJRI_ADJUSTMENT_DAYS}
          onPress={() => setAdjustmentDays(adjustmentDays + 1)}
        />
      </Row>
      <Text variant="caption" color="textMuted">
        {t('settings.hijriHint')}
      </Text>
    </Card>
  );
}

export function PrayerSettingsScreen(): ReactNode {
  const { t } = useTranslation('worship/prayer-times');
  const [method, setMethod] = useSetting(methodSetting);
  return (
    <Screen title={t('settings.title')}>
      <Section title={t('settings.hijri')}>
        <HijriAdjustment />
      </Section>
      <Section title={t('settings.method')}>
        <OptionList<CalculationMethod | 'automatic'>
          options={[
            {
              value: 'automatic',
              label: t('settings.automatic'),
              description: t('settings.automaticDescription'),
            },
            ...CALCULATION_METHODS.map((value) => ({ value, label: t(`methods.${value}`) })),
          ]}
          selectedValue={method ?? 'automatic'}
          onSelect={(value) => setMethod(value === 'automatic' ? null : value)}
        />
      </Section>
      <Notice message={t('settings.asrHint')} />
    </Screen>
  );
}
