import { listUpcomingReminders, type PrayerReminder } from '@companion/prayer/prayer-reminders';
import { readSetting } from '../../../services/preferences';
import type { Reminder, ReminderSource } from '../../../services/reminders';
import { formatTime, readScheduleOptions, translateTimeName } from '../prayer-times';
import { readIsPaused, trackerPauseKind } from '../tracker';
import {
  reminderPreferencesSetting,
  remindersEnabledSetting,
  resolveAlert,
} from './reminder-settings';

const ROUTES: Record<PrayerReminder['type'], Reminder['route']> = {
  prayer: '/',
  early: '/',
  suhoor: '/',
  friday: '/',
  morningAdhkar: '/adhkar/morning',
  eveningAdhkar: '/adhkar/evening',
};

/** The pause for menstruation stops the reminders to pray and to fast. */
const TYPES_DURING_PAUSE: PrayerReminder['type'][] = ['morningAdhkar', 'eveningAdhkar'];

/** The reminders whose times follow from the prayer times. */
export const prayerReminderSource: ReminderSource = {
  recordKinds: [trackerPauseKind],
  async listReminders({ database, i18n, now }) {
    if (!(await readSetting(database, remindersEnabledSetting))) return [];
    const options = await readScheduleOptions(database);
    if (!options) return [];

    const t = i18n.getFixedT(null, 'worship/reminders');
    const { cityName, latitude, longitude } = options.location;
    const city = cityName ?? `${latitude.toFixed(1)}°, ${longitude.toFixed(1)}°`;
    const preferences = await readSetting(database, reminderPreferencesSetting);
    const isPaused = await readIsPaused(database);
    const reminders = listUpcomingReminders(now, options, preferences).filter(
      ({ type }) => !isPaused || TYPES_DURING_PAUSE.includes(type),
    );
    return reminders.map((reminder) => {
      const { id, type, time, kind } = reminder;
      const prayer = translateTimeName(reminder.prayerName, i18n);
      return {
        id,
        time,
        kind,
        title: t(`notifications.${type}`, { prayer, minutes: Math.abs(reminder.offsetMinutes) }),
        body: t('notifications.body', {
          prayer,
          city,
          time: formatTime(reminder.prayerTime, i18n.language, options.timeZone),
        }),
        sound: resolveAlert(reminder.sound),
        route: ROUTES[type],
        hasPrayedAction: type === 'prayer',
      };
    });
  },
};
