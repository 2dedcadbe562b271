import { computeTurnAngle, smoothAngle } from '@companion/prayer/angles';
import type { MotionSample, SystemHeading } from '../../../ports/motion-sensors';
import { computeAttitude, type Attitude } from './attitude';
import type { ExpectedField } from './magnetic-model';
import { computeMagnitude, smoothVector } from './vectors';

export type CompassMode = 'dial' | 'camera';
export type Guidance = 'left' | 'right' | 'aligned';

const VECTOR_SMOOTHING_FACTOR = 0.35;
const HEADING_SMOOTHING_FACTOR = 0.2;

/** Below this camera elevation the phone counts as flat, and its top edge gives the heading. */
const MAX_FLAT_ELEVATION: Record<CompassMode, number> = { dial: -45, camera: -70 };

/** Hysteresis: separate entry and exit thresholds keep sensor noise from toggling a state. */
const ALIGNMENT_TOLERANCE = { enter: 3, leave: 5 };
const FIELD_DEVIATION_LIMIT = { enter: 0.3, leave: 0.2 };
/** Beyond this angle both directions are about equally short. */
const AMBIGUOUS_TURN_ANGLE = 170;

export interface CompassOptions {
  mode: CompassMode;
  qiblaBearing: number;
  expectedField: ExpectedField;
}

export interface CompassInput extends MotionSample {
  systemHeading?: SystemHeading;
}

export interface CompassState {
  filteredSample: MotionSample;
  attitude: Attitude;
  /** Smoothed degrees from true north. It is continuous, so it can leave the range 0-360. */
  heading: number;
  turnAngle: number;
  guidance: Guidance;
  hasInterference: boolean;
}

/** Both vectors pass through the same filter, so that they describe the same moment. */
function filterSample(sample: MotionSample, previous: MotionSample = sample): MotionSample {
  return {
    gravity: smoothVector(previous.gravity, sample.gravity, VECTOR_SMOOTHING_FACTOR),
    magneticField: smoothVector(
      previous.magneticField,
      sample.magneticField,
      VECTOR_SMOOTHING_FACTOR,
    ),
  };
}

function selectMagneticHeading(
  attitude: Attitude,
  mode: CompassMode,
  systemHeading?: SystemHeading,
): number {
  if (attitude.cameraElevation > MAX_FLAT_ELEVATION[mode]) return attitude.cameraHeading;
  return systemHeading?.magneticHeading ?? attitude.topEdgeHeading;
}

function selectGuidance(turnAngle: number, previous?: Guidance): Guidance {
  const wasAligned = previous === 'aligned';
  const tolerance = wasAligned ? ALIGNMENT_TOLERANCE.leave : ALIGNMENT_TOLERANCE.enter;
  if (Math.abs(turnAngle) <= tolerance) return 'aligned';
  if (Math.abs(turnAngle) > AMBIGUOUS_TURN_ANGLE && previous && !wasAligned) return previous;
  return turnAngle > 0 ? 'right' : 'left';
}

function detectInterference(
  sample: MotionSample,
  expectedStrength: number,
  hadInterference = false,
): boolean {
  const deviation = Math.abs(computeMagnitude(sample.magneticField) / expectedStrength - 1);
  return deviation > (hadInterference ? FIELD_DEVIATION_LIMIT.leave : FIELD_DEVIATION_LIMIT.enter);
}

/** Returns `previous` when `input` defines no heading. */
export function updateCompassState(
  previous: CompassState | undefined,
  input: CompassInput,
  { mode, qiblaBearing, expectedField }: CompassOptions,
): CompassState | undefined {
  const filteredSample = filterSample(input, previous?.filteredSample);
  const attitude = computeAttitude(filteredSample);
  if (!attitude) return previous;

  const trueHeading =
    selectMagneticHeading(attitude, mode, input.systemHeading) + expectedField.declination;
  const heading = smoothAngle(
    previous?.heading ?? trueHeading,
    trueHeading,
    HEADING_SMOOTHING_FACTOR,
  );
  const turnAngle = computeTurnAngle(heading, qiblaBearing);
  return {
    filteredSample,
    attitude,
    heading,
    turnAngle,
    guidance: selectGuidance(turnAngle, previous?.guidance),
    hasInterference: detectInterference(
      filteredSample,
      expectedField.strength,
      previous?.hasInterference,
    ),
  };
}
