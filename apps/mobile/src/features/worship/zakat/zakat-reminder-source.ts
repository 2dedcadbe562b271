import { parseIsoDate } from '@companion/prayer/calendar-date';
import { readSetting } from '../../../services/preferences';
import type { ReminderSource } from '../../../services/reminders';
import { reminderDateSetting } from './zakat-settings';

const REMINDER_HOUR = 10;

export function getReminderTime(isoDate: string): Date {
  const { year, month, day } = parseIsoDate(isoDate);
  return new Date(year, month - 1, day, REMINDER_HOUR);
}

export const zakatReminderSource: ReminderSource = {
  async listReminders({ database, i18n }) {
    const isoDate = await readSetting(database, reminderDateSetting);
    if (isoDate === null) return [];
    const t = i18n.getFixedT(null, 'worship/zakat');
    return [
      {
        id: `zakat.${isoDate}`,
        time: getReminderTime(isoDate),
        kind: 'oneOff',
        title: t('reminder.title'),
        body: t('reminder.body'),
        sound: 'plain',
        route: '/zakat',
      },
    ];
  },
};
