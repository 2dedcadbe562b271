import pLimit from 'p-limit';
import { Platform } from 'react-native';
import notifee from 'react-native-notify-kit';
import type { Notifications } from '../../ports/notifications';
import { isAuthorized, listObstacles, openSettings } from './delivery-obstacles';
import { listenToNotificationEvents } from './notification-events';
import { scheduleNotifications } from './schedule-notifications';

const IOS_MAX_PENDING_COUNT = 64;
/** Android throws above 500 alarms for each app, including those that libraries set. */
const ANDROID_MAX_PENDING_COUNT = 400;

export function createNotifications(): Notifications {
  const permissionListeners = new Set<() => void>();
  // `schedule` makes one native call for each notification, so `cancelAll` must wait for the last.
  const enqueueChange = pLimit(1);
  return {
    ...listenToNotificationEvents(),
    maxPendingCount: Platform.OS === 'ios' ? IOS_MAX_PENDING_COUNT : ANDROID_MAX_PENDING_COUNT,
    async requestPermission() {
      const settings = await notifee.requestPermission();
      permissionListeners.forEach((listener) => listener());
      return isAuthorized(settings);
    },
    subscribeToPermissionResults(listener) {
      permissionListeners.add(listener);
      return () => permissionListeners.delete(listener);
    },
    listObstacles,
    openSettings,
    listPendingIds: () => notifee.getTriggerNotificationIds(),
    schedule: (notifications, labels) =>
      enqueueChange(scheduleNotifications, notifications, labels),
    cancelPending: (ids) => notifee.cancelTriggerNotifications(ids),
    cancelAll: () => enqueueChange(() => notifee.cancelAllNotifications()),
  };
}
