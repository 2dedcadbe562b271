import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { handleTasksInBackground } from '../../src/shell/notification-tasks';
import { renderApp } from '../render-app';
import { pressButton, pressControl } from '../user-actions';

const DHUHR_ID = 'prayer.dhuhr.2027-01-07';
const CAPE_TOWN = { latitude: -33.9249, longitude: 18.4241 };

jest.mock('../../generated/sounds/availability.json', () => ({ hasAdhan: true }));

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-07T11:00Z') }));
afterEach(() => jest.useRealTimers());

function expectPending(device, expectedFields) {
  return waitFor(() =>
    expect(device.getState().pendingNotifications).toContainEqual(
      expect.objectContaining(expectedFields),
    ),
  );
}

/** The device is in London. */
async function openWithReminders(route, deviceState = {}) {
  const app = await renderApp({
    route,
    settings: { 'device.remindersEnabled': true },
    deviceState: { isOnline: false, ...deviceState },
  });
  await expectPending(app.device, { id: DHUHR_ID });
  return app;
}

describe('turning reminders on', () => {
  it('schedules the adhan, and the plain sound for Fajr, from the offer on Home', async () => {
    const { device } = await renderApp();

    await pressButton('Turn on reminders');

    await expectPending(device, {
      time: new Date('2027-01-07T12:12Z'),
      title: 'Time for Dhuhr',
      body: expect.stringMatching(/12:12.PM in London/),
      sound: 'adhan',
    });
    await expectPending(device, { id: 'prayer.fajr.2027-01-08', sound: 'plain' });
  });

  it('warns on Home and opens the settings when notifications are denied', async () => {
    const { device } = await openWithReminders('/', { notificationObstacle: 'permission' });

    await pressButton('Allow notifications');

    expect(device.getState().openedUrls).toEqual(['app-settings:permission']);
  });

  it('tells the user of the iOS limit, on screen and in the last notification', async () => {
    const { device } = await openWithReminders('/reminders');

    expect(screen.getByText(/Open the app before Jan/)).toBeOnTheScreen();
    expect(device.getState().pendingNotifications.at(-1).title).toBe('Keep your reminders coming');
  });

  it('sends a test with the adhan', async () => {
    const { device } = await openWithReminders('/reminders');

    await pressButton('Send a test reminder');

    await expectPending(device, { title: 'Test reminder', sound: 'adhan' });
  });
});

describe('the schedule', () => {
  it('gains an earlier reminder for one prayer', async () => {
    const { device } = await openWithReminders('/reminders');

    await pressButton('Dhuhr');
    await pressControl('radio', '15 min');

    await expectPending(device, {
      title: 'Dhuhr in 15 minutes',
      time: new Date('2027-01-07T11:57Z'),
    });
  });

  it('follows a changed prayer setting', async () => {
    const { device } = await openWithReminders('/prayer-times/settings');

    await pressButton('Dhuhr: one minute later');

    await expectPending(device, { id: DHUHR_ID, time: new Date('2027-01-07T12:13Z') });
  });

  it('is corrected after travel, whichever screen opens', async () => {
    const { device, restartApp } = await openWithReminders('/reminders');
    device.setState({ position: CAPE_TOWN });

    await restartApp('/privacy');

    await expectPending(device, {
      id: 'prayer.asr.2027-01-07',
      body: expect.stringContaining('Cape Town'),
    });
  });

  it('drops the reminders that were missed', async () => {
    const { device, restartApp } = await openWithReminders('/reminders');
    jest.setSystemTime(new Date('2027-01-09T11:00Z'));

    await restartApp('/privacy');

    await waitFor(() =>
      expect(device.getState().pendingNotifications[0].id).toBe('prayer.dhuhr.2027-01-09'),
    );
  });

  it('has no prayers from the start of a pause for menstruation to its end', async () => {
    const { device } = await openWithReminders('/reminders');
    await act(async () => router.push('/tracker'));

    await pressControl('switch', 'Pause for menstruation');
    await waitFor(() => expect(device.getState().pendingNotifications).toEqual([]));
    await act(async () => router.back());
    await pressControl('switch', 'Pause for menstruation');

    await expectPending(device, { id: DHUHR_ID });
  });

  it('is cancelled by Delete all data', async () => {
    const { device, restartApp } = await openWithReminders('/reminders');
    await restartApp('/delete-data');

    await pressButton('Delete all data');
    await pressButton('Delete everything');
    await screen.findByText('Choose your language');

    expect(device.getState().pendingNotifications).toEqual([]);
  });
});

describe('a notification', () => {
  it('opens Home when it is tapped', async () => {
    const { device } = await openWithReminders('/reminders');

    act(() => device.setState({ notificationResponse: 'tap' }));

    expect(await screen.findByText('Assalamu alaikum')).toBeOnTheScreen();
  });

  it('marks its prayer while the app is closed', async () => {
    const { device, dependencies, restartApp } = await openWithReminders('/reminders');
    screen.unmount();
    handleTasksInBackground(dependencies);

    device.setState({ notificationResponse: 'prayed' });
    await expectPending(device, { id: DHUHR_ID });
    await restartApp('/tracker');

    expect(await screen.findByText('Prayers marked: 1')).toBeOnTheScreen();
  });
});
