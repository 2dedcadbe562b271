import { formatIsoDate, getCalendarDate, listDates } from '@companion/prayer/calendar-date';
import { getPagination } from '@companion/scripture/quran-structure';
import { createRecordStore } from '../../../../database/records';
import { readSetting } from '../../../../services/preferences';
import type { Reminder, ReminderSource } from '../../../../services/reminders';
import { getDefaultScript, mushafScriptSetting } from '../reader-settings';
import { READING_PLAN_REF, readingPlanKind } from '../record-kinds';
import { formatPageRange } from './format-plan';
import { computeDailyPortion } from './reading-plan';

/** One reminder for each day whose pages are not read yet. */
export const readingPlanReminderSource: ReminderSource = {
  recordKinds: [readingPlanKind],
  async listReminders({ database, i18n, now, dayCount }) {
    const record = await createRecordStore(database, readingPlanKind).findRecord(READING_PLAN_REF);
    const hour = record?.value.reminderHour;
    if (!record || hour === undefined) return [];

    const t = i18n.getFixedT(null, 'worship/quran');
    const script =
      (await readSetting(database, mushafScriptSetting)) ?? getDefaultScript(i18n.language);
    return listDates(getCalendarDate(now), dayCount).flatMap((date): Reminder | [] => {
      const portion = computeDailyPortion(record.value, getPagination(script), date);
      if (portion.isRead) return [];
      return {
        id: `readingPlan.${formatIsoDate(date)}`,
        time: new Date(date.year, date.month - 1, date.day, hour),
        kind: 'optional',
        title: t('plan.reminderTitle'),
        body: formatPageRange(portion, t),
        sound: 'plain',
        route: '/quran/today',
      };
    });
  },
};
