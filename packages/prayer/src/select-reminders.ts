import { addMinutes, DAY_MS } from './durations';

export interface ReminderTiming {
  time: Date;
  /**
   * `oneOff` is scheduled however distant it is. Of the recurring kinds, `essential` is for
   * prayers and suhoor, which come before `optional` when the platform limits the count.
   */
  kind: 'oneOff' | 'essential' | 'optional';
}

export interface ReminderSelection<Reminder> {
  /** In ascending order of time. */
  reminders: Reminder[];
  /** When to ask the user to open the app. Undefined when no recurring reminder was left out. */
  renewalTime: Date | undefined;
  /** Of the earliest reminder that only `maxCount` excluded. */
  firstExcessTime: Date | undefined;
}

const SCHEDULED_DAY_COUNT = 14;
/** A week more than is scheduled, so that even a weekly reminder shows that it continues. */
export const CANDIDATE_DAY_COUNT = SCHEDULED_DAY_COUNT + 8;
/** Within this period an optional reminder ranks with the essential ones. */
const OPTIONAL_PRIORITY_MS = 2 * DAY_MS;
const RENEWAL_DELAY_MINUTES = 10;

function compareTimes(left: ReminderTiming, right: ReminderTiming): number {
  return left.time.getTime() - right.time.getTime();
}

/** Selects future reminders. With the renewal notice, they number at most `maxCount`. */
export function selectReminders<Reminder extends ReminderTiming>(
  candidates: Reminder[],
  now: Date,
  maxCount: number,
): ReminderSelection<Reminder> {
  const getLeadMs = ({ time }: Reminder): number => time.getTime() - now.getTime();
  const isRecurring = ({ kind }: Reminder): boolean => kind !== 'oneOff';

  function getRank(reminder: Reminder): number {
    if (reminder.kind === 'oneOff') return 0;
    return reminder.kind === 'essential' || getLeadMs(reminder) <= OPTIONAL_PRIORITY_MS ? 1 : 2;
  }

  const futureReminders = candidates.filter((reminder) => getLeadMs(reminder) > 0);
  const rankedReminders = futureReminders
    .filter(
      (reminder) => !isRecurring(reminder) || getLeadMs(reminder) <= SCHEDULED_DAY_COUNT * DAY_MS,
    )
    .sort((left, right) => getRank(left) - getRank(right) || compareTimes(left, right));
  const reminders = rankedReminders.slice(0, maxCount - 1).sort(compareTimes);
  const [firstExcess] = rankedReminders.slice(maxCount - 1).sort(compareTimes);

  const lastRecurring = reminders.filter(isRecurring).at(-1);
  const needsRenewal = lastRecurring && reminders.length < futureReminders.length;
  return {
    reminders,
    renewalTime: needsRenewal ? addMinutes(lastRecurring.time, RENEWAL_DELAY_MINUTES) : undefined,
    firstExcessTime: firstExcess?.time,
  };
}
