import type { CalendarDate } from '@companion/prayer/calendar-date';
import { computeHijriDate } from '@companion/prayer/hijri-date';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../../i18n/language-context';
import { useSettingValue } from '../../../services/preferences';
import { hijriAdjustmentSetting } from './prayer-settings';

/** Returns "29 Rajab 1448 AH", with the user's adjustment applied. */
export function useHijriLabel(date: CalendarDate): string {
  const { t } = useTranslation('worship/prayer-times');
  const language = useLanguage();
  const hijriDate = computeHijriDate(date, useSettingValue(hijriAdjustmentSetting));
  if (!hijriDate) return t('unavailable');

  return t('hijriDate', {
    day: hijriDate.day.toLocaleString(language),
    month: t(`hijriMonths.${hijriDate.month}`),
    year: hijriDate.year.toLocaleString(language, { useGrouping: false }),
  });
}
