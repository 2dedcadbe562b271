import { describe, expect, it } from 'vitest';
import { Coordinates, Qibla } from 'adhan';
import { computeTurnAngle } from './angles';
import { computeQibla, computeQiblaBearing } from './qibla-bearing';

const LONDON = { latitude: 51.5074, longitude: -0.1278 };

const GLOBAL_GRID = Array.from({ length: 35 }).flatMap((_, rowIndex) =>
  Array.from({ length: 73 }, (_, columnIndex) => ({
    latitude: rowIndex * 5 - 85,
    longitude: columnIndex * 5 - 180,
  })),
);

describe('computeQiblaBearing', () => {
  it.each([
    ['London', LONDON, 118.99],
    ['New York', { latitude: 40.7128, longitude: -74.006 }, 58.48],
    ['Kuala Lumpur', { latitude: 3.139, longitude: 101.6869 }, 292.54],
    ['Anchorage', { latitude: 61.2181, longitude: -149.9003 }, 350.88],
  ])('returns the bearing from %s', (_name, coordinates, expectedBearing) => {
    expect(computeQiblaBearing(coordinates)).toBeCloseTo(expectedBearing, 1);
  });

  it('agrees with adhan over a global grid', () => {
    const errors = GLOBAL_GRID.map((point) => {
      const expectedBearing = Qibla(new Coordinates(point.latitude, point.longitude));
      return Math.abs(computeTurnAngle(expectedBearing, computeQiblaBearing(point)));
    });

    expect(Math.max(...errors)).toBeLessThan(0.01);
  });

  it('stays within 0-360 over a global grid', () => {
    const bearings = GLOBAL_GRID.map(computeQiblaBearing);

    expect(bearings.filter((bearing) => !(bearing >= 0 && bearing < 360))).toEqual([]);
  });
});

describe('computeQibla', () => {
  it('returns the haversine distance from London', () => {
    expect(computeQibla({ ...LONDON, accuracyKm: 5 })).toMatchObject({
      distanceKm: expect.closeTo(4794, 0),
    });
  });

  it('returns half the circumference of the Earth at the antipode', () => {
    const antipode = { latitude: -21.4225, longitude: -140.1738, accuracyKm: 0.01 };

    expect(computeQibla(antipode)).toMatchObject({ distanceKm: expect.closeTo(20015, 0) });
  });

  it.each([
    ['atKaaba', 'a precise fix 30 m away', { latitude: 21.4228, accuracyKm: 0.02 }],
    ['available', 'a precise fix 1 km away', { latitude: 21.4315, accuracyKm: 0.02 }],
    ['tooClose', 'an approximate fix 1 km away', { latitude: 21.4315, accuracyKm: 3 }],
    ['tooClose', 'an approximate fix 30 m away', { latitude: 21.4228, accuracyKm: 3 }],
  ])('returns %s for %s', (expectedStatus, _description, position) => {
    expect(computeQibla({ ...position, longitude: 39.8262 }).status).toBe(expectedStatus);
  });
});
