import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { createLocationFromCity } from '../../src/services/location/saved-location';
import { searchCities } from '../../src/services/location/search-cities';
import { renderApp } from '../render-app';
import { pressButton, pressControl } from '../user-actions';

function openRoute(route: string, cityName: string, now: string, settings = {}) {
  jest.useFakeTimers({ now: new Date(now) });
  const [location] = searchCities(cityName).map(createLocationFromCity);
  return renderApp({
    route,
    settings: { location, ...settings },
    deviceState: { isOnline: false, isLocationAllowed: false },
  });
}

afterEach(() => jest.useRealTimers());

describe('prayer times', () => {
  it('follows the date, time zone and authority of the chosen city', async () => {
    await openRoute('/prayer-times', 'Kuala Lumpur', '2027-01-07T20:00Z');

    expect(await screen.findByText('Friday, January 8')).toBeOnTheScreen();
    expect(screen.getByText('JAKIM, Malaysia')).toBeOnTheScreen();
  });

  it("labels a time zone that is not the phone's", async () => {
    await openRoute('/prayer-times', 'Apia', '2027-01-07T20:00Z');

    expect(await screen.findByText(/Times are in Pacific\/Apia/)).toBeOnTheScreen();
  });

  it('counts down to the next prayer', async () => {
    await openRoute('/prayer-times', 'London', '2027-01-07T11:00Z');
    await screen.findByText('in 1 h 12 min');

    await act(() => jest.advanceTimersByTimeAsync(60_000));

    expect(screen.getByText('in 1 h 11 min')).toBeOnTheScreen();
  });

  it('shows both Asr times in one row when no school is chosen', async () => {
    await openRoute('/prayer-times', 'London', '2027-01-07T10:00Z');

    expect(await screen.findByLabelText(/^Asr/)).toHaveAccessibleName(
      'Asr, 1:51 PM, Hanafi: 2:22 PM',
    );
  });

  it('names the rule of an estimate and lets the user choose another', async () => {
    await openRoute('/prayer-times', 'London', '2027-06-21T10:00Z', {
      prayerMethod: 'MuslimWorldLeague',
    });
    await screen.findByText(/Rule: Gradual estimate/);

    await pressButton('Choose another rule');
    await pressControl('radio', 'A seventh of the night');

    expect(await screen.findByLabelText('Fajr, 3:40 AM, Estimated')).toBeOnTheScreen();
  });

  it('steps to the next day', async () => {
    await openRoute('/prayer-times', 'London', '2027-02-07T10:00Z');

    await pressButton('Next day');

    expect(screen.getByText('1 Ramadan 1448 AH')).toBeOnTheScreen();
  });
});

describe('prayer settings', () => {
  it("matches a mosque's method, Asr and minutes", async () => {
    await openRoute('/prayer-times', 'London', '2027-01-07T10:00Z');
    await pressButton('Prayer settings');

    await pressButton('Calculation method');
    await pressControl('radio', 'Umm al-Qura, Mecca');
    await pressControl('radio', 'Later time');
    await screen.findByRole('radio', { name: 'Later time', checked: true });
    await pressButton('Isha: one minute later');
    await act(async () => router.back());

    expect(await screen.findByLabelText('Isha, 5:40 PM')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Asr, 2:22/)).toBeOnTheScreen();
  });

  it('adjusts the Hijri date by at most two days', async () => {
    await openRoute('/prayer-times/settings', 'London', '2027-02-08T10:00Z', {
      hijriAdjustmentDays: 1,
    });

    await pressButton('One day later');

    expect(await screen.findByText('3 Ramadan 1448 AH')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'One day later' })).toBeDisabled();
  });
});

describe('timetable', () => {
  it("shares next month's times as a picture", async () => {
    const { device } = await openRoute('/prayer-times/month', 'London', '2027-01-07T10:00Z');
    await pressButton('Next month');
    await screen.findByLabelText(/^Sunday, February 28, Fajr/);

    await pressButton('Share');

    await waitFor(() => expect(device.getState().sharedItems).toHaveLength(1));
  });
});

describe('calendar', () => {
  it("lists next month's occasions", async () => {
    await openRoute('/calendar', 'London', '2027-02-20T10:00Z');

    await pressButton('Next month');

    expect(
      screen.getByLabelText('1 Shawwal 1448 AH, Tuesday, March 9, Eid al-Fitr'),
    ).toBeOnTheScreen();
  });
});
