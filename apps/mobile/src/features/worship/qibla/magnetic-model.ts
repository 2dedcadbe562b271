import type { Coordinates } from '@companion/prayer/geodesy';
import { model } from 'geomagnetism';

export interface ExpectedField {
  /** Degrees to add to a magnetic heading to obtain the true heading. */
  declination: number;
  /** In microtesla. */
  strength: number;
}

/** Evaluates the World Magnetic Model, extrapolating after the bundled edition ends in 2029. */
export function computeExpectedField(
  { latitude, longitude }: Coordinates,
  date: Date,
): ExpectedField {
  const point = model(date, { allowOutOfBoundsModel: true }).point([latitude, longitude]);
  return { declination: point.decl, strength: point.f / 1000 };
}
