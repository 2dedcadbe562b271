import { PRAYER_NAMES } from '@companion/prayer/prayer-names';
import {
  EXTRA_REMINDER_TYPES,
  PRAYER_ALERTS,
  type PrayerAlert,
  type ReminderPreferences,
} from '@companion/prayer/prayer-reminders';
import { z } from 'zod';
import sounds from '../../../../generated/sounds/availability.json';
import { defineSetting } from '../../../services/preferences';

export const LEAD_MINUTE_OPTIONS = [0, 10, 15, 30];

/** Null until the user answers the offer. It belongs to one phone, as the permission does. */
export const remindersEnabledSetting = defineSetting(
  'device.remindersEnabled',
  z.boolean().nullable(),
  null,
);

export const reminderPreferencesSetting = defineSetting<ReminderPreferences>(
  'reminderPreferences',
  z.object({
    prayers: z.record(
      z.enum(PRAYER_NAMES),
      z.object({ alert: z.enum(PRAYER_ALERTS), leadMinutes: z.literal(LEAD_MINUTE_OPTIONS) }),
    ),
    extras: z.record(z.enum(EXTRA_REMINDER_TYPES), z.boolean()),
  }),
  {
    prayers: {
      // The adhan of Fajr has a phrase that the recording lacks.
      fajr: { alert: 'plain', leadMinutes: 0 },
      dhuhr: { alert: 'adhan', leadMinutes: 0 },
      asr: { alert: 'adhan', leadMinutes: 0 },
      maghrib: { alert: 'adhan', leadMinutes: 0 },
      isha: { alert: 'adhan', leadMinutes: 0 },
    },
    extras: { suhoor: false, friday: false, morningAdhkar: false, eveningAdhkar: false },
  },
);

/** A build without the corpus has no recording, and plays the plain sound instead. */
export function resolveAlert<Alert extends PrayerAlert>(alert: Alert): Alert | 'plain' {
  return alert === 'adhan' && !sounds.hasAdhan ? 'plain' : alert;
}
