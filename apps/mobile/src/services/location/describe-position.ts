import { computeDistanceKm, type Coordinates } from '@companion/prayer/geodesy';
import lookUpTimeZone from '@photostructure/tz-lookup';
import { iso1A2Code } from '@rapideditor/country-coder';
import { findNearestCity, listCountryTimeZones } from './cities';

export interface PositionDescription {
  /** Undefined far from every listed city. */
  cityName: string | undefined;
  countryCode: string;
  timeZone: string;
}

const MAX_NEAREST_CITY_DISTANCE_KM = 50;
/** Within this distance a listed city's own time zone is more reliable than the zone map. */
const CITY_RADIUS_KM = 10;

export function describePosition(coordinates: Coordinates): PositionDescription {
  const { latitude, longitude } = coordinates;
  // The result is null at sea and in some disputed areas.
  const borderCountryCode = iso1A2Code([longitude, latitude], { level: 'territory' });
  const countryTimeZones = listCountryTimeZones(borderCountryCode);
  const isListedCountry = countryTimeZones.length > 0;
  const city = findNearestCity(coordinates, isListedCountry ? borderCountryCode : null);
  const distanceKm = computeDistanceKm(city, coordinates);

  // The zone map is coarse: near a border it can give the neighbouring country's zone.
  const mappedTimeZone = lookUpTimeZone(latitude, longitude);
  const isForeignZone = isListedCountry && !countryTimeZones.includes(mappedTimeZone);
  return {
    cityName: distanceKm <= MAX_NEAREST_CITY_DISTANCE_KM ? city.name : undefined,
    countryCode: city.countryCode,
    timeZone: isForeignZone || distanceKm <= CITY_RADIUS_KM ? city.timeZone : mappedTimeZone,
  };
}
