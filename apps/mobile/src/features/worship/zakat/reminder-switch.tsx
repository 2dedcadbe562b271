import { formatIsoDate, getCalendarDate } from '@companion/prayer/calendar-date';
import Bell from 'lucide-react-native/icons/bell';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDate } from '../../../i18n/format-date';
import { useLanguage } from '../../../i18n/language-context';
import { useSetting } from '../../../services/preferences';
import { DeliveryNotices, useNotificationPermission } from '../../../services/reminders';
import { ListGroup, SwitchRow } from '../../../ui';
import { getReminderTime } from './zakat-reminder-source';
import { reminderDateSetting } from './zakat-settings';

/** There is one reminder, so turning it on replaces any other date. A past date renders nothing. */
export function ReminderSwitch({ isoDate }: { isoDate: string }): ReactNode {
  const { t } = useTranslation('worship/zakat');
  const language = useLanguage();
  const requestPermission = useNotificationPermission();
  const [reminderDate, setReminderDate] = useSetting(reminderDateSetting);
  const [today] = useState(() => formatIsoDate(getCalendarDate(new Date())));

  function toggleReminder(isOn: boolean): void {
    setReminderDate(isOn ? isoDate : null);
    if (isOn) requestPermission();
  }

  if (isoDate < today) return null;
  return (
    <>
      <ListGroup>
        <SwitchRow
          icon={Bell}
          title={t('reminder.switch')}
          subtitle={formatDate(getReminderTime(isoDate).toISOString(), language)}
          isOn={reminderDate === isoDate}
          onChange={toggleReminder}
        />
      </ListGroup>
      {reminderDate === isoDate && <DeliveryNotices />}
    </>
  );
}
