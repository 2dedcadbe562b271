import { simulateMotion, type SimulatedPose } from '../../../../dev/fakes/simulate-motion';
import { updateCompassState, type CompassOptions, type CompassState } from './compass-state';
import { computeExpectedField } from './magnetic-model';
import { computeQiblaBearing } from '@companion/prayer/qibla-bearing';

const OPTIONS: CompassOptions = {
  mode: 'dial',
  qiblaBearing: 119,
  expectedField: { declination: 0, strength: 46 },
};
const SYSTEM_HEADING = { magneticHeading: 100, isAccurate: true };

function applyPoses(poses: SimulatedPose[], options = OPTIONS) {
  return poses.reduce<CompassState | undefined>(
    (state, pose) => updateCompassState(state, simulateMotion(pose), options),
    undefined,
  );
}

/** Repeats each heading until the filters converge. */
function repeatHeadings(...headings: number[]) {
  return applyPoses(
    headings.flatMap((magneticHeading) => Array.from({ length: 60 }, () => ({ magneticHeading }))),
  );
}

describe('heading', () => {
  it('settles near 8° when samples alternate between 17° and 359°', () => {
    const poses = Array.from({ length: 100 }, (_, index) => ({
      magneticHeading: index % 2 === 0 ? 17 : 359,
    }));

    expect(applyPoses(poses)?.heading).toBeCloseTo(8, 0);
  });

  it('stays continuous across north', () => {
    expect(repeatHeadings(350, 10)?.heading).toBeCloseTo(370, 0);
  });

  it('follows the system heading while the phone lies flat', () => {
    const input = { ...simulateMotion({ magneticHeading: 90 }), systemHeading: SYSTEM_HEADING };

    expect(updateCompassState(undefined, input, OPTIONS)?.heading).toBeCloseTo(100);
  });

  it('ignores the system heading while the phone is upright', () => {
    const input = {
      ...simulateMotion({ magneticHeading: 90, pitch: 85 }),
      systemHeading: SYSTEM_HEADING,
    };

    expect(updateCompassState(undefined, input, OPTIONS)?.heading).toBeCloseTo(90);
  });

  it('ignores a sample that is not a number', () => {
    expect(applyPoses([{ magneticHeading: 90 }, { magneticHeading: NaN }])?.heading).toBeCloseTo(
      90,
    );
  });
});

describe('guidance', () => {
  it('is aligned in Cape Town at a magnetic heading of 50.2°', () => {
    const capeTown = { latitude: -33.9249, longitude: 18.4241 };
    const options = {
      ...OPTIONS,
      qiblaBearing: computeQiblaBearing(capeTown),
      expectedField: computeExpectedField(capeTown, new Date('2027-01-07')),
    };

    expect(applyPoses([{ magneticHeading: 50.2 }], options)).toMatchObject({
      guidance: 'aligned',
      turnAngle: expect.closeTo(0, 0),
    });
  });

  it.each([
    [90, 'right'],
    [150, 'left'],
    [340, 'right'],
    [115, 'right'],
    [117, 'aligned'],
  ])('at heading %i° is %s', (heading, expectedGuidance) => {
    expect(repeatHeadings(heading)?.guidance).toBe(expectedGuidance);
  });

  it('stays aligned through a drift of 4°', () => {
    expect(repeatHeadings(119, 115)?.guidance).toBe('aligned');
  });

  it('keeps its direction while the Qibla is directly behind', () => {
    expect(repeatHeadings(295, 303)?.guidance).toBe('left');
  });
});

describe('interference', () => {
  it.each([
    [50, false],
    [120, true],
    [20, true],
  ])('at %i µT, where 46 µT is expected, is %s', (fieldStrength, hasInterference) => {
    expect(applyPoses([{ magneticHeading: 0, fieldStrength }])).toMatchObject({ hasInterference });
  });
});
