import { act, screen, waitFor } from '@testing-library/react-native';
import { selectDailyAffirmation } from '../../src/features/worship/affirmations/select-affirmation';
import cityData from '../../src/services/location/generated/city-data.cjs';
import { renderApp } from '../render-app';
import { pressButton } from '../user-actions';

const OFFLINE = { deviceState: { isOnline: false } };

afterEach(() => jest.useRealTimers());

describe('home', () => {
  it('asks for no location permission', async () => {
    const location = {
      hasPermission: jest.fn(async () => false),
      requestPermission: jest.fn(),
      getPosition: jest.fn(),
    };

    await renderApp({ ...OFFLINE, location });
    await waitFor(() => expect(location.hasPermission).toHaveBeenCalled());

    expect(location.requestPermission).not.toHaveBeenCalled();
  });

  it('shows the Hijri date without a location', async () => {
    jest.useFakeTimers({ now: new Date(2027, 1, 8, 10) });

    await renderApp({ deviceState: { isOnline: false, isLocationAllowed: false } });

    expect(await screen.findByText('1 Ramadan 1448 AH')).toBeOnTheScreen();
  });

  it('says when the current prayer ends', async () => {
    jest.useFakeTimers({ now: new Date('2027-01-07T07:48Z') });

    await renderApp(OFFLINE);

    expect(await screen.findByText('Ends in 17 min')).toBeOnTheScreen();
  });

  it('shows tomorrow, its Hijri date and the end of suhoor on the first night of Ramadan', async () => {
    jest.useFakeTimers({ now: new Date('2027-02-07T21:00Z') });

    await renderApp(OFFLINE);

    expect(await screen.findByText(/^Suhoor ends in 8 h/)).toBeOnTheScreen();
    expect(screen.getByText(/^Tomorrow/)).toBeOnTheScreen();
    expect(screen.getByText('1 Ramadan 1448 AH')).toBeOnTheScreen();
  });

  it('stops offering the adhkar before sleep two hours before Fajr', async () => {
    jest.useFakeTimers({ now: new Date('2027-02-20T03:27Z') });
    await renderApp(OFFLINE);
    await screen.findByText('Adhkar before sleep');

    await act(() => jest.advanceTimersByTimeAsync(4 * 60_000));

    expect(screen.queryByText('Adhkar before sleep')).not.toBeOnTheScreen();
  });

  it('changes the affirmation at local midnight', async () => {
    jest.useFakeTimers({ now: new Date(2027, 0, 7, 23, 58) });
    await renderApp(OFFLINE);
    await screen.findByText(selectDailyAffirmation(new Date(2027, 0, 7)).text.en);

    await act(() => jest.advanceTimersByTimeAsync(3 * 60_000));

    expect(
      screen.getByText(selectDailyAffirmation(new Date(2027, 0, 8)).text.en),
    ).toBeOnTheScreen();
  });

  it('opens the Qibla from its shortcut', async () => {
    await renderApp(OFFLINE);

    await pressButton('Qibla');

    expect(await screen.findByText('119°')).toBeOnTheScreen();
  });

  it('starts without reading the city list when the user has not moved', async () => {
    const { restartApp } = await renderApp(OFFLINE);
    await screen.findByText('Near London');
    const loadTable = jest.spyOn(cityData, 'loadTable');

    await restartApp();
    await screen.findByText('Near London');

    expect(loadTable).not.toHaveBeenCalled();
  });
});
