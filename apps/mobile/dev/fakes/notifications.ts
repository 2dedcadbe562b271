import type {
  Notifications,
  NotificationTaskHandler,
  ScheduledNotification,
} from '../../src/ports/notifications';
import type { SimulatedDevice } from '../simulated-device';

/** Keeps the pending notifications in `device`, and rejects what the platforms reject or drop. */
export function createFakeNotifications(device: SimulatedDevice): Notifications {
  const permissionListeners = new Set<() => void>();
  const tapListeners = new Set<(route: string) => void>();
  const taskHandlers = new Set<NotificationTaskHandler>();

  function listPendingExcept(ids: string[]): ScheduledNotification[] {
    return device.getState().pendingNotifications.filter(({ id }) => !ids.includes(id));
  }

  function addPending(notification: ScheduledNotification): void {
    const { maxPendingNotificationCount } = device.getState();
    if (notification.time.getTime() <= Date.now()) {
      throw new Error(`time must be in the future, received ${notification.time.toISOString()}`);
    }
    const pendingNotifications = [...listPendingExcept([notification.id]), notification];
    if (pendingNotifications.length > maxPendingNotificationCount) {
      throw new Error(`at most ${maxPendingNotificationCount} notifications can be pending`);
    }
    pendingNotifications.sort((left, right) => left.time.getTime() - right.time.getTime());
    device.setState({ pendingNotifications });
  }

  device.subscribe(({ notificationResponse, pendingNotifications }) => {
    if (!notificationResponse) return;
    const [notification, ...laterNotifications] = pendingNotifications;
    device.setState({ notificationResponse: null, pendingNotifications: laterNotifications });
    if (!notification) return;
    if (notificationResponse === 'tap') {
      tapListeners.forEach((listener) => listener(notification.route));
    } else {
      void [...taskHandlers].at(-1)?.({ type: 'prayed', notificationId: notification.id });
    }
  });

  return {
    get maxPendingCount() {
      return device.getState().maxPendingNotificationCount;
    },
    async requestPermission() {
      permissionListeners.forEach((listener) => listener());
      return device.getState().notificationObstacle !== 'permission';
    },
    subscribeToPermissionResults(listener) {
      permissionListeners.add(listener);
      return () => permissionListeners.delete(listener);
    },
    async listObstacles() {
      const { notificationObstacle } = device.getState();
      return notificationObstacle ? [notificationObstacle] : [];
    },
    openSettings: async (obstacle) =>
      device.setState(({ openedUrls }) => ({
        openedUrls: [...openedUrls, `app-settings:${obstacle}`],
      })),
    listPendingIds: async () => device.getState().pendingNotifications.map(({ id }) => id),
    schedule: async (notifications) => notifications.forEach(addPending),
    cancelPending: async (ids) => device.setState({ pendingNotifications: listPendingExcept(ids) }),
    cancelAll: async () => device.setState({ pendingNotifications: [] }),
    subscribeToTaps(listener) {
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },
    addTaskHandler(handler) {
      taskHandlers.add(handler);
      return () => taskHandlers.delete(handler);
    },
  };
}
