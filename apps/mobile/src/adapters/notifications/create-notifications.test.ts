import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';
import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
  IOSNotificationSetting,
} from 'react-native-notify-kit';
import validateNotification from 'react-native-notify-kit/dist/validators/validateNotification.js';
import validateTrigger from 'react-native-notify-kit/dist/validators/validateTrigger.js';
import { createNotifications } from './create-notifications';

jest.mock('react-native-notify-kit', () => require('react-native-notify-kit/jest-mock'));
jest.mock('expo-background-task', () => ({
  registerTaskAsync: async () => undefined,
  BackgroundTaskResult: { Success: 1 },
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

const LABELS = {
  channelNames: { adhan: 'Adhan', plain: 'Reminders', silent: 'Silent' },
  prayedAction: 'I prayed',
};
const NOTIFICATION = {
  id: 'prayer.asr.2099-01-07',
  time: new Date('2099-01-07T14:00Z'),
  title: 'Time for Asr',
  body: 'London',
  sound: 'adhan',
  route: '/tracker',
};
const DELIVERED_NOTIFICATION = { id: NOTIFICATION.id, data: { route: NOTIFICATION.route } };

beforeEach(() => notifee.getInitialNotification.mockResolvedValue(null));

/** Returns what the library's own validation would pass to native code. */
async function scheduleNotification(overrides = {}) {
  await createNotifications().schedule([{ ...NOTIFICATION, ...overrides }], LABELS);
  const [notification, trigger] = notifee.createTriggerNotification.mock.lastCall;
  return { notification: validateNotification(notification), trigger: validateTrigger(trigger) };
}

function emitBackgroundEvent(type, detail = {}) {
  const [handleEvent] = notifee.onBackgroundEvent.mock.lastCall;
  return handleEvent({ type, detail: { notification: DELIVERED_NOTIFICATION, ...detail } });
}

it('sets an alarm clock for the exact time', async () => {
  const { trigger } = await scheduleNotification();

  expect(trigger).toMatchObject({
    timestamp: NOTIFICATION.time.getTime(),
    alarmManager: { type: AlarmType.SET_ALARM_CLOCK },
  });
});

it.each([
  ['adhan', { ios: 'adhan.caf', android: 'adhan' }],
  ['plain', { ios: 'default', android: 'default' }],
  ['silent', {}],
])('names the sound of the %s alert', async (sound, expectedNames) => {
  const { notification } = await scheduleNotification({ sound, hasPrayedAction: true });

  const [channels] = notifee.createChannels.mock.lastCall;
  const soundOptions =
    Platform.OS === 'ios'
      ? notification.ios
      : channels.find(({ id }) => id === notification.android.channelId);
  expect(soundOptions.sound).toBe(expectedNames[Platform.OS]);
});

it('cancels all notifications only after a running schedule has ended', async () => {
  const notifications = createNotifications();

  await Promise.all([notifications.schedule([NOTIFICATION], LABELS), notifications.cancelAll()]);

  expect(notifee.cancelAllNotifications.mock.invocationCallOrder.at(-1)).toBeGreaterThan(
    notifee.createTriggerNotification.mock.invocationCallOrder.at(-1),
  );
});

it('reports a tap on a later notification with the same ID', async () => {
  const listener = jest.fn();
  createNotifications().subscribeToTaps(listener);

  for (const time of ['2099-01-07T14:00Z', '2099-01-19T14:00Z']) {
    await emitBackgroundEvent(EventType.PRESS, {
      notification: { id: 'renewal', data: { route: '/', time } },
    });
  }

  expect(listener).toHaveBeenCalledTimes(2);
});

it("lists the platform's own obstacles", async () => {
  notifee.getNotificationSettings.mockResolvedValue({
    authorizationStatus: AuthorizationStatus.AUTHORIZED,
    ios: { sound: IOSNotificationSetting.DISABLED },
    android: { alarm: AndroidNotificationSetting.DISABLED },
  });
  notifee.getPowerManagerInfo.mockResolvedValue({ manufacturer: 'Google', activity: null });

  expect(await createNotifications().listObstacles()).toEqual(
    Platform.select({ ios: ['sound'], android: ['exactAlarms'] }),
  );
});

it('delivers a launching tap once', async () => {
  const notifications = createNotifications();
  const listener = jest.fn();
  notifee.getInitialNotification.mockResolvedValue({
    notification: DELIVERED_NOTIFICATION,
    pressAction: { id: 'default' },
  });
  await emitBackgroundEvent(EventType.PRESS);

  notifications.subscribeToTaps(listener);
  await notifee.getInitialNotification();

  expect(listener.mock.calls).toEqual([['/tracker']]);
});

it('gives a pressed action to the handler that was added last', async () => {
  const notifications = createNotifications();
  const handlers = [jest.fn(async () => {}), jest.fn(async () => {})];
  handlers.forEach(notifications.addTaskHandler);

  await emitBackgroundEvent(EventType.ACTION_PRESS, { pressAction: { id: 'prayed' } });

  expect(handlers[0]).not.toHaveBeenCalled();
  expect(handlers[1]).toHaveBeenCalledWith({ type: 'prayed', notificationId: NOTIFICATION.id });
});

it('extends the schedule in the background', async () => {
  const handler = jest.fn(async () => {});
  createNotifications().addTaskHandler(handler);

  await (Platform.OS === 'ios'
    ? defineTask.mock.lastCall[1]()
    : emitBackgroundEvent(EventType.DELIVERED));

  expect(handler).toHaveBeenCalledWith({ type: 'reschedule' });
});
