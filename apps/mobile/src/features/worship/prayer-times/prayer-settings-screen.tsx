import { ASR_RULES, getDefaultAsrRule } from '@companion/prayer/asr-rule';
import { getTwilightRule } from '@companion/prayer/prayer-schedule';
import Calculator from 'lucide-react-native/icons/calculator';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { schoolSetting, useSetting, useSettingValue } from '../../../services/preferences';
import { ListGroup, ListRow, OptionList, Screen, Section } from '../../../ui';
import { HijriAdjustment } from './hijri-adjustment';
import { MethodSheet } from './method-sheet';
import { MosqueAdjustments } from './mosque-adjustments';
import { PrayerDayGate } from './prayer-day-gate';
import { adjustmentsSetting } from './prayer-settings';
import type { LocatedScheduleOptions } from './schedule-options';
import { TwilightRuleSheet } from './twilight-rule-sheet';

function CalculationRows({ options }: { options: LocatedScheduleOptions }): ReactNode {
  const { t } = useTranslation('worship/prayer-times');
  const [openSheet, setOpenSheet] = useState<'method' | 'rule'>();
  const closeSheet = (): void => setOpenSheet(undefined);
  return (
    <>
      <ListGroup>
        <ListRow
          icon={Calculator}
          title={t('settings.method')}
          subtitle={t(`methods.${options.method}`)}
          onPress={() => setOpenSheet('method')}
        />
        <ListRow
          icon={SunMoon}
          title={t('settings.twilightRule')}
          subtitle={t(`rules.${getTwilightRule(options, 'dawn')}`)}
          onPress={() => setOpenSheet('rule')}
        />
      </ListGroup>
      {openSheet === 'method' && <MethodSheet location={options.location} onClose={closeSheet} />}
      {openSheet === 'rule' && <TwilightRuleSheet options={options} onClose={closeSheet} />}
    </>
  );
}

function AsrPicker({ options }: { options: LocatedScheduleOptions }): ReactNode {
  const { t } = useTranslation('worship/prayer-times');
  const [adjustments, setAdjustments] = useSetting(adjustmentsSetting);
  const defaultRule = getDefaultAsrRule(
    useSettingValue(schoolSetting),
    options.location.countryCode,
  );
  return (
    <Section title={t('names.asr')}>
      <OptionList
        options={ASR_RULES.map((value) => ({
          value,
          label: t(`asrRules.${value}.label`),
          description: t(`asrRules.${value}.description`),
        }))}
        selectedValue={options.asrRule}
        // The default is not stored, so that Asr follows a later change of school.
        onSelect={(rule) =>
          setAdjustments({ ...adjustments, asrRule: rule === defaultRule ? undefined : rule })
        }
      />
    </Section>
  );
}

export function PrayerSettingsScreen(): ReactNode {
  const { t } = useTranslation('worship/prayer-times');
  return (
    <Screen title={t('settings.title')}>
      <PrayerDayGate>
        {(prayerDay) => (
          <>
            <CalculationRows options={prayerDay.options} />
            <AsrPicker options={prayerDay.options} />
            <MosqueAdjustments prayerDay={prayerDay} />
            <HijriAdjustment />
          </>
        )}
      </PrayerDayGate>
    </Screen>
  );
}
