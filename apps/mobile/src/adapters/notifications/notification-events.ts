import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';
import notifee, { EventType, type Event, type Notification } from 'react-native-notify-kit';
import type {
  Notifications,
  NotificationTask,
  NotificationTaskHandler,
} from '../../ports/notifications';
import { PRAYED_ACTION_ID } from './schedule-notifications';

const BACKGROUND_TASK_NAME = 'reschedule-reminders';
const BACKGROUND_TASK_INTERVAL_MINUTES = 12 * 60;

type NotificationEvents = Pick<Notifications, 'subscribeToTaps' | 'addTaskHandler'>;

/** Must be called while the entry point is evaluated, because a background launch renders nothing. */
export function listenToNotificationEvents(): NotificationEvents {
  let taskHandlers: NotificationTaskHandler[] = [];
  let tapListener: ((route: string) => void) | undefined;
  let undeliveredRoute: string | undefined;
  const handledTapKeys = new Set<string>();

  async function runTask(task: NotificationTask): Promise<void> {
    await taskHandlers.at(-1)?.(task).catch(console.warn);
  }

  function deliverRoute(): void {
    if (!tapListener || undeliveredRoute === undefined) return;
    tapListener(undeliveredRoute);
    undeliveredRoute = undefined;
  }

  /** A tap that launches the app arrives both as an event and as the initial notification. */
  function handleTap(notification: Notification | undefined): void {
    const { route, time } = notification?.data ?? {};
    // The test and the renewal notification reuse their IDs.
    const tapKey = JSON.stringify([notification?.id, time]);
    if (typeof route !== 'string' || handledTapKeys.has(tapKey)) return;
    handledTapKeys.add(tapKey);
    undeliveredRoute = route;
    deliverRoute();
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    const { notification, pressAction } = detail;
    if (type === EventType.PRESS) handleTap(notification);
    if (type === EventType.DELIVERED) await runTask({ type: 'reschedule' });
    if (
      type === EventType.ACTION_PRESS &&
      pressAction?.id === PRAYED_ACTION_ID &&
      notification?.id
    ) {
      await runTask({ type: 'prayed', notificationId: notification.id });
    }
  }

  notifee.onBackgroundEvent(handleEvent);

  // iOS reports no delivery to a closed app, so a periodic task extends its schedule.
  if (Platform.OS === 'ios') {
    defineTask(BACKGROUND_TASK_NAME, async () => {
      await runTask({ type: 'reschedule' });
      return BackgroundTaskResult.Success;
    });
    registerTaskAsync(BACKGROUND_TASK_NAME, {
      minimumInterval: BACKGROUND_TASK_INTERVAL_MINUTES,
    }).catch(console.warn);
  }

  return {
    subscribeToTaps(listener) {
      // This call needs the native module, which may not be ready while the entry point runs.
      const unsubscribe = notifee.onForegroundEvent((event) => void handleEvent(event));
      tapListener = listener;
      deliverRoute();
      notifee.getInitialNotification().then((initial) => {
        if (initial?.pressAction?.id !== PRAYED_ACTION_ID) handleTap(initial?.notification);
      }, console.warn);
      return () => {
        unsubscribe();
        tapListener = undefined;
      };
    },
    addTaskHandler(handler) {
      taskHandlers.push(handler);
      return () => {
        taskHandlers = taskHandlers.filter((otherHandler) => otherHandler !== handler);
      };
    },
  };
}
