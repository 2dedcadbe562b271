import type { Coordinates } from '@companion/prayer/geodesy';
import { computeQiblaBearing } from '@companion/prayer/qibla-bearing';
import { useEffect, useRef, useState } from 'react';
import { Easing, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { useDependencies } from '../../../ports/dependencies';
import type { SystemHeading } from '../../../ports/motion-sensors';
import { useIsScreenActive } from '../../../ui/use-is-screen-active';
import {
  updateCompassState,
  type CompassMode,
  type CompassState,
  type Guidance,
} from './compass-state';
import { computeExpectedField } from './magnetic-model';
import {
  projectMarker,
  selectArrowDirection,
  type ArrowDirection,
  type MarkerOffset,
} from './marker-projection';

/** Interpolates between sensor samples, which arrive less often than frames. */
const SAMPLE_TRANSITION = { duration: 60, easing: Easing.linear };

/** Values that change with each sample are shared values, so that samples cause no React render. */
export interface Compass {
  hasSensor: boolean;
  heading: SharedValue<number>;
  markerOffset: SharedValue<MarkerOffset>;
  /** Undefined until the first sample. */
  guidance: Guidance | undefined;
  /** Undefined in dial mode and while the marker is in view. */
  arrowDirection: ArrowDirection | undefined;
  hasInterference: boolean;
  /** Undefined when the system reports no accuracy, as when location access is denied. */
  isAccurate: boolean | undefined;
}

function useSensorAvailability(): boolean | undefined {
  const { motionSensors } = useDependencies();
  const [isAvailable, setIsAvailable] = useState<boolean>();
  useEffect(() => {
    motionSensors.isAvailable().then(setIsAvailable, () => setIsAvailable(false));
  }, [motionSensors]);
  return isAvailable;
}

/** Runs the sensors while the screen is active. */
export function useCompass({ latitude, longitude }: Coordinates, mode: CompassMode): Compass {
  const { motionSensors } = useDependencies();
  const isAvailable = useSensorAvailability();
  const isActive = useIsScreenActive();
  const stateRef = useRef<CompassState>(undefined);
  const heading = useSharedValue(0);
  const markerOffset = useSharedValue<MarkerOffset>({ x: 0, y: 0 });
  const [guidance, setGuidance] = useState<Guidance>();
  const [arrowDirection, setArrowDirection] = useState<ArrowDirection>();
  const [hasInterference, setHasInterference] = useState(false);
  const [isAccurate, setIsAccurate] = useState<boolean>();
  const [isCalibrated, setIsCalibrated] = useState(true);

  useEffect(() => {
    if (!isAvailable || !isActive) return;
    const options = {
      mode,
      qiblaBearing: computeQiblaBearing({ latitude, longitude }),
      expectedField: computeExpectedField({ latitude, longitude }, new Date()),
    };

    let systemHeading: SystemHeading | undefined;
    const unsubscribeFromHeading = motionSensors.subscribeToSystemHeading((reading) => {
      systemHeading = reading;
      setIsAccurate(reading.isAccurate);
    });

    const unsubscribeFromMotion = motionSensors.subscribeToMotion((sample) => {
      const state = updateCompassState(stateRef.current, { ...sample, systemHeading }, options);
      // An uncalibrated magnetometer can report a zero field, which defines no heading.
      setIsCalibrated(state !== undefined);
      if (!state) return;
      stateRef.current = state;
      heading.set(withTiming(state.heading, SAMPLE_TRANSITION));
      setGuidance(state.guidance);
      setHasInterference(state.hasInterference);
      if (mode === 'dial') return;

      const offset = projectMarker(state.turnAngle, state.attitude);
      if (offset) markerOffset.set(withTiming({ ...offset }, SAMPLE_TRANSITION));
      setArrowDirection(offset ? undefined : selectArrowDirection(state));
    });

    return () => {
      unsubscribeFromHeading();
      unsubscribeFromMotion();
    };
  }, [motionSensors, isAvailable, isActive, mode, latitude, longitude, heading, markerOffset]);

  return {
    hasSensor: isAvailable !== false,
    heading,
    markerOffset,
    guidance,
    arrowDirection: mode === 'camera' ? arrowDirection : undefined,
    hasInterference,
    isAccurate: isCalibrated && isAccurate,
  };
}
