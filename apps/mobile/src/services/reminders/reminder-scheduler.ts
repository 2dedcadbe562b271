import { CANDIDATE_DAY_COUNT, selectReminders } from '@companion/prayer/select-reminders';
import type { i18n } from 'i18next';
import pLimit from 'p-limit';
import type { RxDatabase } from 'rxdb/plugins/core';
import { createI18n } from '../../i18n/create-i18n';
import { selectLanguage } from '../../i18n/languages';
import type { Dependencies } from '../../ports/dependencies';
import type {
  NotificationLabels,
  Notifications,
  NotificationSound,
  ScheduledNotification,
} from '../../ports/notifications';
import { languageSetting, readSetting } from '../preferences';
import type { ReminderSource } from './reminder-source';

const RENEWAL_ID = 'renewal';
const TEST_ID = 'test';
const TEST_DELAY_MS = 5000;
/** A notification this near is left as it is, because its time could pass before it is replaced. */
const MIN_LEAD_MS = 5000;

interface NotificationPlan {
  notifications: ScheduledNotification[];
  labels: NotificationLabels;
}

/** Calls run one after another. A failure leaves the pending notifications in place. */
export interface ReminderScheduler {
  /** Does nothing when the reminders are as this scheduler last set them. */
  updateSchedule: () => Promise<void>;
  /** Sets every reminder again, because the system drops or shifts them without notice. */
  recreateSchedule: () => Promise<void>;
}

function createLabels(i18n: i18n): NotificationLabels {
  const t = i18n.getFixedT(null, 'reminders');
  return {
    channelNames: {
      adhan: t('channels.adhan'),
      plain: t('channels.plain'),
      silent: t('channels.silent'),
    },
    prayedAction: t('prayedAction'),
  };
}

/** One pending notification is reserved for the test. */
export function getMaxReminderCount(notifications: Notifications): number {
  return notifications.maxPendingCount - 1;
}

async function planNotifications(
  database: RxDatabase,
  dependencies: Dependencies,
  sources: ReminderSource[],
): Promise<NotificationPlan> {
  const language =
    (await readSetting(database, languageSetting)) ??
    selectLanguage(dependencies.system.getLanguageCodes());
  const context = {
    database,
    i18n: createI18n(language),
    now: new Date(),
    dayCount: CANDIDATE_DAY_COUNT,
  };
  const candidates = await Promise.all(sources.map((source) => source.listReminders(context)));
  const { reminders, renewalTime } = selectReminders(
    candidates.flat(),
    context.now,
    getMaxReminderCount(dependencies.notifications),
  );

  const notifications: ScheduledNotification[] = [...reminders];
  if (renewalTime) {
    const t = context.i18n.getFixedT(null, 'reminders');
    notifications.push({
      id: RENEWAL_ID,
      time: renewalTime,
      title: t('renewal.title'),
      body: t('renewal.body'),
      sound: 'plain',
      route: '/',
    });
  }
  return { notifications, labels: createLabels(context.i18n) };
}

async function applyPlan(plan: NotificationPlan, notifications: Notifications): Promise<void> {
  const keptIds = new Set([TEST_ID, ...plan.notifications.map(({ id }) => id)]);
  const pendingIds = await notifications.listPendingIds();
  await notifications.cancelPending(pendingIds.filter((id) => !keptIds.has(id)));
  await notifications.schedule(
    plan.notifications.filter(({ time }) => time.getTime() - Date.now() > MIN_LEAD_MS),
    plan.labels,
  );
}

export function createReminderScheduler(
  database: RxDatabase,
  dependencies: Dependencies,
  sources: ReminderSource[],
): ReminderScheduler {
  const enqueue = pLimit(1);
  let appliedPlanJson: string | undefined;

  async function scheduleReminders({ isForced }: { isForced: boolean }): Promise<void> {
    const plan = await planNotifications(database, dependencies, sources);
    const planJson = JSON.stringify(plan);
    if (!isForced && planJson === appliedPlanJson) return;
    appliedPlanJson = undefined;
    await applyPlan(plan, dependencies.notifications);
    appliedPlanJson = planJson;
  }

  return {
    updateSchedule: () => enqueue(scheduleReminders, { isForced: false }),
    recreateSchedule: () => enqueue(scheduleReminders, { isForced: true }),
  };
}

/** Takes the same path as a real reminder, so that the user hears what that would play. */
export function scheduleTestNotification(
  notifications: Notifications,
  i18n: i18n,
  sound: NotificationSound,
): Promise<void> {
  const t = i18n.getFixedT(null, 'reminders');
  const time = new Date(Date.now() + TEST_DELAY_MS);
  return notifications.schedule(
    [
      {
        id: TEST_ID,
        time,
        title: t('test.title'),
        body: t('test.body'),
        sound,
        route: '/reminders',
      },
    ],
    createLabels(i18n),
  );
}
