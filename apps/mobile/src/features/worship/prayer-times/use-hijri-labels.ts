import type { CalendarDate } from '@companion/prayer/calendar-date';
import { computeHijriDate } from '@companion/prayer/hijri-date';
import { useTranslation } from 'react-i18next';
import { useSettingValue } from '../../../services/preferences';
import { hijriAdjustmentSetting } from './prayer-settings';

interface HijriLabels {
  /** Returns "29 Rajab 1448 AH". */
  formatHijriDate: (date: CalendarDate) => string;
  /** Returns "Rajab 1448 AH". */
  formatHijriMonth: (date: CalendarDate) => string;
}

/** The labels include the user's adjustment. */
export function useHijriLabels(): HijriLabels {
  const { t } = useTranslation('worship/prayer-times');
  const adjustmentDays = useSettingValue(hijriAdjustmentSetting);

  function formatLabel(key: 'hijriDate' | 'hijriMonth', date: CalendarDate): string {
    const hijriDate = computeHijriDate(date, adjustmentDays);
    return hijriDate
      ? t(key, { ...hijriDate, month: t(`hijriMonths.${hijriDate.month}`) })
      : t('unavailable');
  }

  return {
    formatHijriDate: (date) => formatLabel('hijriDate', date),
    formatHijriMonth: (date) => formatLabel('hijriMonth', date),
  };
}
