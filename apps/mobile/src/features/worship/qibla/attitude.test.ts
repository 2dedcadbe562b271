import { simulateMotion } from '../../../../dev/fakes/simulate-motion';
import { computeTurnAngle } from '@companion/prayer/angles';
import { computeAttitude } from './attitude';

const HEADINGS = Array.from({ length: 24 }, (_, index) => index * 15);

describe('computeAttitude', () => {
  it('reads east when a flat phone has north on its left', () => {
    const sample = { gravity: { x: 0, y: 0, z: -1 }, magneticField: { x: -20, y: 0, z: -40 } };

    expect(computeAttitude(sample)?.topEdgeHeading).toBeCloseTo(90);
  });

  it('reads south when an upright phone has its screen to the north', () => {
    const sample = { gravity: { x: 0, y: -1, z: 0 }, magneticField: { x: 0, y: -40, z: 20 } };

    expect(computeAttitude(sample)?.cameraHeading).toBeCloseTo(180);
  });

  it.each([
    ['upright', { pitch: 90 }],
    ['almost upright and slightly rolled', { pitch: 85, roll: 5 }],
    ['tilted past vertical', { pitch: 135 }],
    ['in landscape', { pitch: 80, roll: -90 }],
    ['upside down', { pitch: 100, roll: 180 }],
    ['in the southern hemisphere', { pitch: 70, roll: 20, fieldInclination: -65 }],
  ])('keeps the camera heading within 2° for a phone that is %s', (_description, pose) => {
    const errors = HEADINGS.map((magneticHeading) => {
      const attitude = computeAttitude(simulateMotion({ magneticHeading, ...pose }));
      return Math.abs(computeTurnAngle(magneticHeading, attitude?.cameraHeading ?? NaN));
    });

    expect(Math.max(...errors)).toBeLessThan(2);
  });

  it('recovers the elevation and roll of the camera', () => {
    const sample = simulateMotion({ magneticHeading: 40, pitch: 110, roll: 25 });

    expect(computeAttitude(sample)).toMatchObject({
      cameraElevation: expect.closeTo(20),
      roll: expect.closeTo(25),
    });
  });

  it('returns undefined for a zero field', () => {
    expect(
      computeAttitude(simulateMotion({ magneticHeading: 0, fieldStrength: 0 })),
    ).toBeUndefined();
  });
});
