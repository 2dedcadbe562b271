import { computeDistanceKm, type Position } from '@companion/prayer/geodesy';
import { z } from 'zod';
import type { City } from './cities';
import { describePosition } from './describe-position';

/** The typical distance between someone in a city and its centre. */
const CITY_ACCURACY_KM = 5;
/** A move shorter than this keeps the previous name, so that the city list need not load. */
const SAME_AREA_RADIUS_KM = 3;

export const savedLocationSchema = z.object({
  source: z.enum(['device', 'city']),
  latitude: z.number(),
  longitude: z.number(),
  accuracyKm: z.number(),
  /** Absent for a device position that is far from every listed city. */
  cityName: z.string().optional(),
  countryCode: z.string(),
  /** An IANA name. A location that version 1.0 saved can lack it; the device's zone then applies. */
  timeZone: z.string().optional(),
  /** The device position for which the name, country and time zone were looked up. */
  lookupCoordinates: z.object({ latitude: z.number(), longitude: z.number() }).optional(),
});
export type SavedLocation = z.infer<typeof savedLocationSchema>;

export function createLocationFromCity(city: City): SavedLocation {
  const { name, latitude, longitude, countryCode, timeZone } = city;
  return {
    source: 'city',
    latitude,
    longitude,
    accuracyKm: CITY_ACCURACY_KM,
    cityName: name,
    countryCode,
    timeZone,
  };
}

export function createLocationFromPosition(
  position: Position,
  previous: SavedLocation | null,
): SavedLocation {
  if (
    previous?.lookupCoordinates &&
    previous.timeZone &&
    computeDistanceKm(previous.lookupCoordinates, position) < SAME_AREA_RADIUS_KM
  ) {
    return { ...previous, ...position };
  }
  return {
    source: 'device',
    ...position,
    ...describePosition(position),
    lookupCoordinates: { latitude: position.latitude, longitude: position.longitude },
  };
}
