import { act, screen, waitFor } from '@testing-library/react-native';
import { Profiler } from 'react';
import { createManualSensors } from '../../../../test/manual-sensors';
import { renderComponent } from '../../../../test/render-app';
import { pressControl } from '../../../../test/user-actions';
import { QiblaFinder } from './qibla-finder';

jest.mock('../../../ui/use-is-screen-active', () => ({ useIsScreenActive: () => true }));

const LONDON = { latitude: 51.5074, longitude: -0.1278 };
const LONDON_MAGNETIC_QIBLA = 118;
const LONDON_FINDER = <QiblaFinder coordinates={LONDON} bearing={119} distanceKm={4794} />;

function renderFinder(deviceState) {
  return renderComponent(LONDON_FINDER, { deviceState });
}

async function renderWithManualSensors(onRender = jest.fn()) {
  const sensors = createManualSensors();
  await renderComponent(
    <Profiler id="finder" onRender={onRender}>
      {LONDON_FINDER}
    </Profiler>,
    { motionSensors: sensors.motionSensors },
  );
  await waitFor(() => expect(sensors.listeners.size).toBe(1));
  return sensors;
}

describe('compass', () => {
  it.each([
    [80, 'Turn right'],
    [200, 'Turn left'],
  ])('at heading %i° says "%s"', async (magneticHeading, expectedGuidance) => {
    await renderFinder({ magneticHeading });

    expect(await screen.findByText(expectedGuidance)).toBeOnTheScreen();
  });

  it('plays one haptic on alignment', async () => {
    const { device } = await renderFinder({ magneticHeading: 80 });
    await screen.findByText('Turn right');

    act(() => device.setState({ magneticHeading: LONDON_MAGNETIC_QIBLA }));
    act(() => device.setState({ magneticHeading: LONDON_MAGNETIC_QIBLA + 1 }));

    expect(device.getState().hapticEffects).toEqual(['success']);
  });

  it.each([
    ['inaccurate', /figure 8 a few times/],
    ['interference', /Magnetic interference/],
    ['absent', 'The Qibla is to the south-east'],
  ] as const)('explains the condition "%s"', async (compassCondition, expectedText) => {
    await renderFinder({ compassCondition });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('asks for calibration while the magnetometer reports no field', async () => {
    const { emitPose } = await renderWithManualSensors();

    emitPose({ magneticHeading: 0, fieldStrength: 0 });

    expect(screen.getByText(/figure 8 a few times/)).toBeOnTheScreen();
  });

  it.each(['Compass', 'AR view'])(
    'causes at most 5 React commits for 100 sensor events in mode "%s"',
    async (modeName) => {
      const onRender = jest.fn();
      const { emitPose } = await renderWithManualSensors(onRender);
      await pressControl('radio', modeName);
      onRender.mockClear();

      for (let index = 0; index < 100; index++)
        emitPose({ magneticHeading: 100 + index / 10, pitch: 90 });

      expect(screen.getByText('Turn right')).toBeOnTheScreen();
      expect(onRender).toHaveBeenCalled();
      expect(onRender.mock.calls.length).toBeLessThanOrEqual(5);
    },
  );
});

describe('AR view', () => {
  it('replaces the marker with an arrow when it is out of view', async () => {
    await renderFinder({ magneticHeading: 300 });

    await pressControl('radio', 'AR view');

    expect(await screen.findByLabelText('Arrow towards the Kaaba')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Kaaba marker')).toBeNull();
  });

  it('asks to raise a phone whose camera points at the floor', async () => {
    const { emitPose } = await renderWithManualSensors();
    await pressControl('radio', 'AR view');

    emitPose({ magneticHeading: LONDON_MAGNETIC_QIBLA, pitch: 5 });

    expect(screen.getByText('Raise your phone')).toBeOnTheScreen();
  });

  it('keeps the compass when the camera is denied', async () => {
    await renderFinder({ isCameraAllowed: false });

    await pressControl('radio', 'AR view');

    expect(await screen.findByText(/Camera access is off/)).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Compass' })).toBeChecked();
  });
});
