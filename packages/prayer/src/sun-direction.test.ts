import { expect, it } from 'vitest';
import { LONDON, TROMSO } from '../test/schedule-options';
import { computeQiblaFromSun } from './sun-direction';

it("puts London's Qibla 61° left of the noon sun", () => {
  expect(computeQiblaFromSun(LONDON.coordinates, new Date('2027-01-07T12:07Z'))).toEqual({
    reference: 'sun',
    turnAngle: expect.closeTo(-61, 0),
  });
});

it('uses the point of sunset at night', () => {
  expect(computeQiblaFromSun(LONDON.coordinates, new Date('2027-03-19T21:00Z'))).toEqual({
    reference: 'sunset',
    turnAngle: expect.closeTo(119 - 270, -0.5),
  });
});

it('returns undefined in the polar night', () => {
  expect(computeQiblaFromSun(TROMSO.coordinates, new Date('2027-12-21T11:00Z'))).toBeUndefined();
});
