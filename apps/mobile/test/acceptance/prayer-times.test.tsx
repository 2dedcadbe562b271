import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { createLocationFromCity } from '../../src/services/location/saved-location';
import { searchCities } from '../../src/services/location/search-cities';
import { renderApp } from '../render-app';
import { pressButton, pressControl } from '../user-actions';

function openPrayerTimes(cityName: string, now: string, settings = {}) {
  jest.useFakeTimers({ now: new Date(now) });
  const [location] = searchCities(cityName).map(createLocationFromCity);
  return renderApp({
    route: '/prayer-times',
    settings: { location, ...settings },
    deviceState: { isOnline: false, isLocationAllowed: false },
  });
}

afterEach(() => jest.useRealTimers());

describe('prayer times', () => {
  it('shows an estimated Fajr at 02:40 UTC in British Summer Time for London', async () => {
    await openPrayerTimes('London', '2027-06-21T10:00Z');

    expect(await screen.findByLabelText('Fajr, 3:40 AM, Estimated')).toBeOnTheScreen();
  });

  it('uses the date and time zone of the chosen city', async () => {
    await openPrayerTimes('Kuala Lumpur', '2027-01-07T20:00Z');

    expect(await screen.findByText('Friday, January 8')).toBeOnTheScreen();
    expect(screen.getByText('Time zone: Asia/Kuala Lumpur')).toBeOnTheScreen();
  });

  it('counts down to the next prayer', async () => {
    await openPrayerTimes('London', '2027-01-07T11:00Z');
    await screen.findByText('in 1 h 8 min');

    await act(() => jest.advanceTimersByTimeAsync(60_000));

    expect(screen.getByText('in 1 h 7 min')).toBeOnTheScreen();
  });

  it('shows both Asr times when no school is chosen', async () => {
    await openPrayerTimes('London', '2027-01-07T10:00Z');

    expect(await screen.findAllByLabelText(/^Asr/)).toHaveLength(2);
  });

  it('shows only the later Asr for the Hanafi school', async () => {
    await openPrayerTimes('London', '2027-01-07T10:00Z', { defaultSchool: 'hanafi' });

    expect(await screen.findByLabelText(/^Asr/)).toHaveAccessibleName('Asr (Hanafi), 2:23 PM');
  });

  it('shows an Asr that cannot be calculated as unavailable', async () => {
    await openPrayerTimes('Tromsø', '2026-01-19T10:00Z');

    expect(await screen.findByLabelText('Asr, Unavailable')).toBeOnTheScreen();
  });

  it('steps to the next day', async () => {
    await openPrayerTimes('London', '2027-02-07T10:00Z');

    await pressButton('Next day');

    expect(screen.getByText('1 Ramadan 1448 AH')).toBeOnTheScreen();
  });
});

describe('prayer settings', () => {
  it('defaults to the method of the country', async () => {
    await openPrayerTimes('Dhaka', '2027-01-07T10:00Z');

    expect(await screen.findByText('University of Islamic Sciences, Karachi')).toBeOnTheScreen();
  });

  it('recalculates the times with the chosen method', async () => {
    await openPrayerTimes('London', '2027-01-07T10:00Z');
    await screen.findByLabelText('Maghrib, 4:09 PM');
    await pressButton('Calculation method');

    await pressControl('radio', 'Umm al-Qura, Mecca');
    await act(async () => router.back());

    expect(await screen.findByLabelText('Isha, 5:39 PM')).toBeOnTheScreen();
  });

  it('adjusts the Hijri date', async () => {
    await openPrayerTimes('London', '2027-02-08T10:00Z');
    await pressButton('Prayer settings');

    await pressButton('One day later');

    expect(await screen.findByText('2 Ramadan 1448 AH')).toBeOnTheScreen();
  });

  it.each([
    [2, 'One day later'],
    [-2, 'One day earlier'],
  ])('at an adjustment of %i days disables "%s"', async (hijriAdjustmentDays, buttonName) => {
    await openPrayerTimes('London', '2027-02-08T10:00Z', { hijriAdjustmentDays });

    await pressButton('Prayer settings');

    expect(await screen.findByRole('button', { name: buttonName })).toBeDisabled();
  });
});
