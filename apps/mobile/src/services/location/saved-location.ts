import { computeDistanceKm, type Position } from '@companion/prayer/geodesy';
import { z } from 'zod';
import { findNearestCity, type City } from './cities';
import { resolveTimeZone } from './resolve-time-zone';

/** The typical distance between someone in a city and its centre. */
const CITY_ACCURACY_KM = 5;
/** A move shorter than this keeps the previous name, so that the city list need not load. */
const SAME_AREA_RADIUS_KM = 3;
const MAX_NEAREST_CITY_DISTANCE_KM = 50;

export const savedLocationSchema = z.object({
  source: z.enum(['device', 'city']),
  latitude: z.number(),
  longitude: z.number(),
  accuracyKm: z.number(),
  /** Absent for a device position that is far from every listed city. */
  cityName: z.string().optional(),
  countryCode: z.string(),
  /** Absent for a device position and for a zone that the device lacks; the device's zone applies. */
  timeZone: z.string().optional(),
  /** The device position for which `cityName` and `countryCode` were looked up. */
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
    timeZone: resolveTimeZone(timeZone),
  };
}

export function createLocationFromPosition(
  position: Position,
  previous: SavedLocation | null,
): SavedLocation {
  if (
    previous?.lookupCoordinates &&
    computeDistanceKm(previous.lookupCoordinates, position) < SAME_AREA_RADIUS_KM
  ) {
    return { ...previous, ...position };
  }
  const city = findNearestCity(position);
  const isNearCity = computeDistanceKm(city, position) <= MAX_NEAREST_CITY_DISTANCE_KM;
  return {
    source: 'device',
    ...position,
    cityName: isNearCity ? city.name : undefined,
    countryCode: city.countryCode,
    lookupCoordinates: { latitude: position.latitude, longitude: position.longitude },
  };
}
