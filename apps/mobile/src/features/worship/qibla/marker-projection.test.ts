import { projectMarker } from './marker-projection';

const LEVEL = { cameraElevation: 0, roll: 0 };

describe('projectMarker', () => {
  it('centres the marker when the camera points at it', () => {
    expect(projectMarker(0, LEVEL)).toEqual({ x: 0, y: 0 });
  });

  it('puts the marker on the right for a clockwise turn', () => {
    expect(projectMarker(10, LEVEL)?.x).toBeGreaterThan(0);
  });

  it('lowers the marker when the camera points above the horizon', () => {
    expect(projectMarker(0, { cameraElevation: 10, roll: 0 })?.y).toBeGreaterThan(0);
  });

  it('raises a marker on the right when the phone rolls clockwise', () => {
    expect(projectMarker(10, { cameraElevation: 0, roll: 30 })?.y).toBeLessThan(0);
  });

  it.each([
    ['beside', 40, 0],
    ['behind', 180, 0],
    ['above', 0, -60],
  ])('returns undefined for a marker %s the view', (_description, turnAngle, cameraElevation) => {
    expect(projectMarker(turnAngle, { cameraElevation, roll: 0 })).toBeUndefined();
  });
});
