import type { Language } from '@companion/contracts/language';
import type { Coordinates } from '../../ports/location';
import cityData from './generated/city-data.cjs';
import { computeDistanceKm } from './geodesy';

export interface City extends Coordinates {
  name: string;
  /** The state or province; empty for most countries. */
  region: string;
  countryCode: string;
  timeZone: string;
  population: number;
}

export function getCity(rowIndex: number): City {
  const row = cityData.loadRows()[rowIndex];
  if (!row) throw new RangeError(`rowIndex must index the city list, received ${rowIndex}`);

  const [name, region, countryCode, latitude, longitude, timeZone, population] = row;
  return { name, region, countryCode, latitude, longitude, timeZone, population };
}

export function findNearestCity(coordinates: Coordinates): City {
  let nearest = { rowIndex: 0, distanceKm: Infinity };
  cityData.loadRows().forEach(([, , , latitude, longitude], rowIndex) => {
    const distanceKm = computeDistanceKm(coordinates, { latitude, longitude });
    if (distanceKm < nearest.distanceKm) nearest = { rowIndex, distanceKm };
  });
  return getCity(nearest.rowIndex);
}

/** Returns "Ontario, Canada" or "Egypt". */
export function formatCityArea({ region, countryCode }: City, language: Language): string {
  const countryName = cityData.loadCountryNames()[language]?.[countryCode] ?? countryCode;
  return region ? `${region}, ${countryName}` : countryName;
}

/** Evaluates the city list ahead of the first search. */
export function preloadCities(): void {
  cityData.loadRows();
}
