import { getTwilightRule, type ScheduleOptions } from '@companion/prayer/prayer-schedule';
import { SELECTABLE_TWILIGHT_RULES } from '@companion/prayer/twilight-rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSetting } from '../../../services/preferences';
import { OptionList, Sheet, Text } from '../../../ui';
import { adjustmentsSetting } from './prayer-settings';

interface TwilightRuleSheetProps {
  options: ScheduleOptions;
  onClose: () => void;
}

export function TwilightRuleSheet({ options, onClose }: TwilightRuleSheetProps): ReactNode {
  const { t } = useTranslation('worship/prayer-times');
  const [adjustments, setAdjustments] = useSetting(adjustmentsSetting);
  const automaticRule = getTwilightRule({ ...options, twilightRule: undefined }, 'dawn');
  return (
    <Sheet title={t('settings.twilightRule')} onClose={onClose}>
      <Text variant="caption" color="textMuted">
        {t('settings.twilightRuleHint')}
      </Text>
      <OptionList
        options={[
          {
            value: 'automatic' as const,
            label: t('settings.automatic'),
            description: t(`rules.${automaticRule}`),
          },
          ...SELECTABLE_TWILIGHT_RULES.map((value) => ({
            value,
            label: t(`rules.${value}`),
            description: t(`ruleDescriptions.${value}`),
          })),
        ]}
        selectedValue={adjustments.twilightRule ?? 'automatic'}
        onSelect={(value) => {
          setAdjustments({
            ...adjustments,
            twilightRule: value === 'automatic' ? undefined : value,
          });
          onClose();
        }}
      />
    </Sheet>
  );
}
