import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import type { DeviceState } from '../../dev/simulated-device';
import { createManualSensors } from '../manual-sensors';
import { renderApp } from '../render-app';
import { enterText, pressButton, pressControl } from '../user-actions';

const CAPE_TOWN = { latitude: -33.9249, longitude: 18.4241 };
const LONDON_MAGNETIC_QIBLA = 118;

function openQibla(
  deviceState: Partial<DeviceState> = {},
  options: Parameters<typeof renderApp>[0] = {},
) {
  return renderApp({
    route: '/qibla',
    deviceState: { isOnline: false, ...deviceState },
    ...options,
  });
}

async function chooseCity(query: string, resultName: string) {
  await pressButton('Choose a city');
  await enterText('City name', query);
  await pressButton(resultName);
}

async function openQiblaWithManualSensors() {
  const sensors = createManualSensors();
  await openQibla({}, { motionSensors: sensors.motionSensors });
  await waitFor(() => expect(sensors.listeners.size).toBe(1));
  return sensors;
}

describe('bearing', () => {
  it('reads 119° in London', async () => {
    await openQibla();

    expect(await screen.findByText('119°')).toBeOnTheScreen();
  });

  it('shows the distance to Mecca', async () => {
    await openQibla();

    expect(await screen.findByText('4,794 km')).toBeOnTheScreen();
  });

  it('appears for a city that is entered while location is denied', async () => {
    await openQibla({ isLocationAllowed: false });

    await chooseCity('Cairo', 'Cairo, Egypt');

    expect(await screen.findByText('136°')).toBeOnTheScreen();
  });

  it('remembers the chosen city after a restart', async () => {
    const { restartApp } = await openQibla({ isLocationAllowed: false });
    await chooseCity('القاهرة', 'Cairo, Egypt');
    await screen.findByText('136°');

    await restartApp('/qibla');

    expect(await screen.findByText('136°')).toBeOnTheScreen();
  });

  it('returns from a chosen city to the device position', async () => {
    const { device } = await openQibla({ isLocationAllowed: false });
    await chooseCity('Cairo', 'Cairo, Egypt');
    await screen.findByText('136°');
    device.setState({ isLocationAllowed: true });

    await pressButton('Cairo');
    await pressButton('Use my location');

    expect(await screen.findByText('119°')).toBeOnTheScreen();
  });

  it('keeps the chosen city when "Use my location" finds no position', async () => {
    await openQibla({ position: null });
    await chooseCity('Cairo', 'Cairo, Egypt');
    await pressButton('Cairo');

    await pressButton('Use my location');
    await screen.findByText(/Try again near a window/);
    await act(async () => router.back());

    expect(await screen.findByText('136°')).toBeOnTheScreen();
  });

  it('recovers on retry after there was no position fix', async () => {
    const { device } = await openQibla({ position: null });
    await screen.findByText('We couldn’t find your location');
    device.setState({ position: CAPE_TOWN });

    await pressButton('Try again');

    expect(await screen.findByText('23°')).toBeOnTheScreen();
  });

  it('warns when it comes from an earlier position', async () => {
    const { device, restartApp } = await openQibla();
    await screen.findByText('119°');
    device.setState({ position: null });

    await restartApp('/qibla');

    expect(await screen.findByText(/last known location/)).toBeOnTheScreen();
  });

  it('is replaced by a message at the Kaaba', async () => {
    await openQibla({ position: { latitude: 21.4225, longitude: 39.8262 } });

    expect(await screen.findByText('You are at the Kaaba')).toBeOnTheScreen();
  });

  it('is withheld when the chosen city is Mecca', async () => {
    await openQibla({ isLocationAllowed: false });

    await chooseCity('Makkah', 'Mecca, Saudi Arabia');

    expect(await screen.findByText('You are close to the Kaaba')).toBeOnTheScreen();
  });
});

describe('compass', () => {
  it('is aligned in Cape Town at a magnetic heading of 50.2°', async () => {
    await openQibla({ position: CAPE_TOWN, magneticHeading: 50.2 });

    expect(await screen.findByText('You are facing the Qibla')).toBeOnTheScreen();
  });

  it('still turns while location is denied', async () => {
    const { device } = await openQibla({ isLocationAllowed: false, magneticHeading: 80 });
    await chooseCity('Cairo', 'Cairo, Egypt');
    await screen.findByText('Turn right');

    act(() => device.setState({ magneticHeading: 200 }));

    expect(screen.getByText('Turn left')).toBeOnTheScreen();
  });

  it('says that its accuracy is unknown while location is denied', async () => {
    await openQibla({ isLocationAllowed: false, compassCondition: 'inaccurate' });

    await chooseCity('Cairo', 'Cairo, Egypt');

    expect(await screen.findByText(/accuracy can’t be checked/)).toBeOnTheScreen();
  });

  it('stops the sensors when the screen loses focus', async () => {
    const { listeners } = await openQiblaWithManualSensors();

    await act(async () => router.push('/location'));

    expect(listeners.size).toBe(0);
  });
});

describe('AR view', () => {
  it('shows the marker when the camera faces the Qibla', async () => {
    await openQibla({ magneticHeading: LONDON_MAGNETIC_QIBLA });

    await pressControl('radio', 'AR view');

    expect(await screen.findByLabelText('Kaaba marker')).toBeOnTheScreen();
  });

  it('stops the camera when the screen loses focus', async () => {
    await openQibla();
    await pressControl('radio', 'AR view');
    await screen.findByTestId('camera-preview');

    await act(async () => router.push('/location'));

    expect(screen.queryByTestId('camera-preview', { includeHiddenElements: true })).toBeNull();
  });
});
