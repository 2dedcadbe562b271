import notifee, {
  AlarmType,
  AndroidCategory,
  TriggerType,
  type Notification,
} from 'react-native-notify-kit';
import type {
  NotificationLabels,
  NotificationSound,
  ScheduledNotification,
} from '../../ports/notifications';
import { CHANNELS, createChannels } from './channels';

export const PRAYED_ACTION_ID = 'prayed';
const PRAYER_CATEGORY_ID = 'prayer';

/** app.config.ts bundles this icon and the adhan. */
const ANDROID_ICON_NAME = 'notification_icon';
const IOS_SOUND_OPTIONS: Record<NotificationSound, { sound?: string }> = {
  adhan: { sound: 'adhan.caf' },
  plain: { sound: 'default' },
  silent: {},
};

/** The library rejects an option whose value is undefined, so unused options are omitted. */
function toLibraryNotification(
  { id, time, title, body, sound, route, hasPrayedAction }: ScheduledNotification,
  labels: NotificationLabels,
): Notification {
  const prayedAction = { title: labels.prayedAction, pressAction: { id: PRAYED_ACTION_ID } };
  return {
    id,
    title,
    body,
    data: { route, time: time.toISOString() },
    android: {
      channelId: CHANNELS[sound].id,
      smallIcon: ANDROID_ICON_NAME,
      category: AndroidCategory.REMINDER,
      showTimestamp: true,
      pressAction: { id: 'default', launchActivity: 'default' },
      actions: hasPrayedAction ? [prayedAction] : [],
    },
    ios: {
      interruptionLevel: 'timeSensitive',
      ...IOS_SOUND_OPTIONS[sound],
      ...(hasPrayedAction && { categoryId: PRAYER_CATEGORY_ID }),
    },
  };
}

export async function scheduleNotifications(
  notifications: ScheduledNotification[],
  labels: NotificationLabels,
): Promise<void> {
  await createChannels(labels);
  await notifee.setNotificationCategories([
    { id: PRAYER_CATEGORY_ID, actions: [{ id: PRAYED_ACTION_ID, title: labels.prayedAction }] },
  ]);
  for (const notification of notifications) {
    await notifee.createTriggerNotification(toLibraryNotification(notification, labels), {
      type: TriggerType.TIMESTAMP,
      timestamp: notification.time.getTime(),
      // Doze, standby quotas and some manufacturers defer every other type of alarm.
      alarmManager: { type: AlarmType.SET_ALARM_CLOCK },
    });
  }
}
