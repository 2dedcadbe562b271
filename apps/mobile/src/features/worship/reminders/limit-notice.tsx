import { listUpcomingReminders } from '@companion/prayer/prayer-reminders';
import { selectReminders } from '@companion/prayer/select-reminders';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDate } from '../../../i18n/format-date';
import { useLanguage } from '../../../i18n/language-context';
import { useDependencies } from '../../../ports/dependencies';
import { useSettingValue } from '../../../services/preferences';
import { getMaxReminderCount } from '../../../services/reminders';
import { Notice } from '../../../ui';
import type { PrayerDay } from '../prayer-times';
import { reminderPreferencesSetting } from './reminder-settings';

/** Says by when to open the app, when the platform holds fewer reminders than the app would set. */
export function LimitNotice({ prayerDay: { now, options } }: { prayerDay: PrayerDay }): ReactNode {
  const { t } = useTranslation('worship/reminders');
  const language = useLanguage();
  const { notifications } = useDependencies();
  const candidates = listUpcomingReminders(
    now,
    options,
    useSettingValue(reminderPreferencesSetting),
  );
  const { firstExcessTime } = selectReminders(candidates, now, getMaxReminderCount(notifications));
  if (!firstExcessTime) return null;
  return (
    <Notice message={t('limit', { date: formatDate(firstExcessTime.toISOString(), language) })} />
  );
}
